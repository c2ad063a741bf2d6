import {
  and,
  eq,
  getTableColumns,
  isNull,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {itemGroups, items, type ItemRow} from '../items/tables';

export interface OwnedItemRow extends ItemRow {
  /** The folder in the owner group. */
  folderId: string | null;
}

/** The group's unarchived items that satisfy condition, oldest first. */
function selectOwnedItems(
  db: Database,
  groupId: string,
  condition?: SQL,
  limit?: number,
): Promise<OwnedItemRow[]> {
  const query = db
    .select({...getTableColumns(items), folderId: itemGroups.folderId})
    .from(items)
    .innerJoin(
      itemGroups,
      and(eq(itemGroups.itemId, items.id), eq(itemGroups.groupId, groupId)),
    )
    .where(
      and(eq(items.ownerGroupId, groupId), isNull(items.archivedAt), condition),
    )
    .orderBy(items.createdAt, items.id);
  return limit === undefined ? query : query.limit(limit);
}

export function selectOwnedItemsById(
  db: Database,
  groupId: string,
  ids: string[],
): Promise<OwnedItemRow[]> {
  return selectOwnedItems(
    db,
    groupId,
    sql`${items.id} = any(${sql.param(ids)})`,
  );
}

export function selectOwnedItemsByIsbn13(
  db: Database,
  groupId: string,
  isbn13s: string[],
): Promise<OwnedItemRow[]> {
  return selectOwnedItems(
    db,
    groupId,
    sql`${itemGroups.isbn13} = any(${sql.param(isbn13s)})`,
  );
}

export function selectOwnedItemsAfter(
  db: Database,
  groupId: string,
  previousRow: ItemRow | undefined,
  limit: number,
): Promise<OwnedItemRow[]> {
  const condition =
    previousRow &&
    sql`(${items.createdAt}, ${items.id}) > (${previousRow.createdAt.toISOString()}::timestamptz, ${previousRow.id}::uuid)`;
  return selectOwnedItems(db, groupId, condition, limit);
}

/** Returns those of keys that an item in the group's list has in keyColumn. */
export async function selectListedKeys(
  db: Database,
  groupId: string,
  keyColumn: 'sortName' | 'isbn13',
  keys: string[],
): Promise<Set<string | null>> {
  const rows = await db
    .selectDistinct({key: itemGroups[keyColumn]})
    .from(itemGroups)
    .where(
      and(
        eq(itemGroups.groupId, groupId),
        not(itemGroups.isArchived),
        sql`${itemGroups[keyColumn]} = any(${sql.param(keys)})`,
      ),
    );
  return new Set(rows.map(({key}) => key));
}
