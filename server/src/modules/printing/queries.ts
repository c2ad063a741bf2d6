import {and, eq, inArray, not, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {itemGroups, items, type ItemRow} from '../items/tables';

export interface ItemSelection {
  groupId: string;
  itemIds?: string[];
  folderIds?: string[];
}

function buildSelectionCondition({
  groupId,
  itemIds,
  folderIds,
}: ItemSelection): SQL | undefined {
  return and(
    eq(itemGroups.groupId, groupId),
    not(itemGroups.isArchived),
    itemIds && inArray(itemGroups.itemId, itemIds),
    folderIds && inArray(itemGroups.folderId, folderIds),
  );
}

export async function countSelectedItems(
  db: Database,
  selection: ItemSelection,
): Promise<number> {
  return db.$count(itemGroups, buildSelectionCondition(selection));
}

export function selectItemCodes(
  db: Database,
  selection: ItemSelection,
  {offset, limit}: {offset: number; limit: number},
): Promise<Pick<ItemRow, 'name' | 'qrCode'>[]> {
  // The offset is applied before the join, so skipped rows are read from the index only.
  const part = db
    .select({itemId: itemGroups.itemId, sortName: itemGroups.sortName})
    .from(itemGroups)
    .where(buildSelectionCondition(selection))
    .orderBy(itemGroups.sortName, itemGroups.itemId)
    .offset(offset)
    .limit(limit)
    .as('part');
  return db
    .select({name: items.name, qrCode: items.qrCode})
    .from(part)
    .innerJoin(items, eq(items.id, part.itemId))
    .orderBy(part.sortName, part.itemId);
}
