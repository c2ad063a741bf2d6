import type {Item} from '@lendcrate/domain';
import {and, desc, eq, getTableColumns, isNotNull, not, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {groups} from '../groups/tables';
import {likes} from '../likes/tables';
import {buildAvailableQtySql} from '../reservations/availabilitySql';
import {
  buildRecordset,
  buildSourceAssignments,
  splitIntoBatches,
} from './recordsets';
import {itemGroups, items, type ItemRow} from './tables';

/** An item with its owner group's settings and every group that lists it, the owner first. */
export interface ItemWithGroups extends ItemRow {
  timeZone: string;
  userReturnDefault: boolean;
  groups: Item['groups'];
  groupIds: string[];
}

const selectById = definePreparedQuery('select_item_with_groups', db =>
  db
    .select({
      ...getTableColumns(items),
      timeZone: groups.timeZone,
      userReturnDefault: groups.userReturnDefault,
      groups: sql<Item['groups']>`(
        select json_agg(
          json_build_object('id', listing.id, 'name', listing.name, 'folderId', ${itemGroups.folderId})
          order by listing.id <> ${items.ownerGroupId}, listing.name, listing.id)
        from ${itemGroups} join ${groups} listing on listing.id = ${itemGroups.groupId}
        where ${itemGroups.itemId} = ${items.id})`,
    })
    .from(items)
    .innerJoin(groups, eq(groups.id, items.ownerGroupId))
    .where(eq(items.id, sql.placeholder('itemId'))),
);

export async function selectItem(
  db: Database,
  itemId: string,
): Promise<ItemWithGroups | undefined> {
  const [row] = await selectById(db, {itemId});
  return row && {groupIds: row.groups.map(({id}) => id), ...row};
}

export async function lockItemRow(db: Database, itemId: string): Promise<void> {
  await db
    .select({id: items.id})
    .from(items)
    .where(eq(items.id, itemId))
    .for('no key update');
}

export const selectItemState = definePreparedQuery('select_item_state', db =>
  db
    .select({
      availableQty: buildAvailableQtySql({now: sql.placeholder('now')}),
      isLiked: sql<boolean>`${likes.userId} is not null`,
    })
    .from(items)
    .leftJoin(
      likes,
      and(
        eq(likes.itemId, items.id),
        eq(likes.userId, sql.placeholder('userId')),
      ),
    )
    .where(eq(items.id, sql.placeholder('itemId'))),
);

export async function selectItemIdByCode(
  db: Database,
  qrCode: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({id: items.id})
    .from(items)
    .where(eq(items.qrCode, qrCode));
  return row?.id;
}

/** Prefers an item that groupId owns, then the oldest. */
export async function selectItemIdByIsbn(
  db: Database,
  groupId: string,
  isbn13: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({id: items.id})
    .from(itemGroups)
    .innerJoin(items, eq(items.id, itemGroups.itemId))
    .where(
      and(
        eq(itemGroups.groupId, groupId),
        eq(itemGroups.isbn13, isbn13),
        not(itemGroups.isArchived),
      ),
    )
    .orderBy(desc(eq(items.ownerGroupId, groupId)), items.createdAt, items.id)
    .limit(1);
  return row?.id;
}

export async function hasPricedItems(
  db: Database,
  ownerGroupId: string,
): Promise<boolean> {
  const rows = await db
    .select({id: items.id})
    .from(items)
    .where(and(eq(items.ownerGroupId, ownerGroupId), isNotNull(items.price)))
    .limit(1);
  return rows.length > 0;
}

export async function insertItemRows(
  db: Database,
  rows: readonly ItemRow[],
): Promise<void> {
  const recordset = buildRecordset(items, rows);
  await db.insert(items).select(sql`select * from ${recordset}`);
}

export async function updateItemRows(
  db: Database,
  rows: readonly ItemRow[],
): Promise<void> {
  const assignments = buildSourceAssignments(items, [
    'id',
    'ownerGroupId',
    'qrCode',
    'likeCount',
    'completedLoanCount',
    'createdAt',
    'createdBy',
  ]);
  for (const batch of splitIntoBatches(rows)) {
    const recordset = buildRecordset(items, batch);
    await db
      .update(items)
      .set(assignments)
      .from(recordset)
      .where(sql`${items.id} = source.id`);
  }
}
