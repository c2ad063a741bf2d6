import {MAX_LABEL_COPIES, type LabelSheetRequest} from '@lendcrate/domain';
import {and, count, eq, inArray, not, sql, sum, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {itemGroups, items, type ItemRow} from '../items/tables';

interface LabelSelection extends Pick<
  LabelSheetRequest,
  'copyCount' | 'isPerUnit'
> {
  groupId: string;
  itemIds?: string[];
  folderIds?: string[];
}

function buildSelectionCondition({
  groupId,
  itemIds,
  folderIds,
}: LabelSelection): SQL | undefined {
  return and(
    eq(itemGroups.groupId, groupId),
    not(itemGroups.isArchived),
    itemIds && inArray(itemGroups.itemId, itemIds),
    folderIds && inArray(itemGroups.folderId, folderIds),
  );
}

function buildLabelCountSql({
  copyCount,
  isPerUnit,
}: LabelSelection): SQL<number> {
  return isPerUnit
    ? sql`(select least(stock, ${MAX_LABEL_COPIES}) from ${items} where ${eq(items.id, itemGroups.itemId)})`
    : sql`${copyCount}::int`;
}

export async function countSelection(
  db: Database,
  selection: LabelSelection,
): Promise<{itemCount: number; labelCount: number}> {
  const [counts] = await db
    .select({
      itemCount: count(),
      labelCount: sum(buildLabelCountSql(selection)),
    })
    .from(itemGroups)
    .where(buildSelectionCondition(selection));
  return {
    itemCount: counts?.itemCount ?? 0,
    labelCount: Number(counts?.labelCount),
  };
}

/** The items that have labels from startIndex to endIndex (exclusive) in name order, with their labelCount in that range. */
export function selectItemCodes(
  db: Database,
  selection: LabelSelection,
  {startIndex, endIndex}: {startIndex: number; endIndex: number},
): Promise<(Pick<ItemRow, 'name' | 'qrCode'> & {labelCount: number})[]> {
  const labelCount = buildLabelCountSql(selection);
  const ranges = db
    .select({
      itemId: itemGroups.itemId,
      labelCount: sql`${labelCount}`.as('label_count'),
      endIndex:
        sql`sum(${labelCount}) over (order by ${itemGroups.sortName}, ${itemGroups.itemId})`.as(
          'end_index',
        ),
    })
    .from(itemGroups)
    .where(buildSelectionCondition(selection))
    .orderBy(itemGroups.sortName, itemGroups.itemId)
    // Every item has at least one label.
    .limit(endIndex)
    .as('ranges');
  const rangeStart = sql`${ranges.endIndex} - ${ranges.labelCount}`;
  return db
    .select({
      name: items.name,
      qrCode: items.qrCode,
      labelCount:
        sql`least(${ranges.endIndex}, ${endIndex}) - greatest(${rangeStart}, ${startIndex})`.mapWith(
          Number,
        ),
    })
    .from(ranges)
    .innerJoin(items, eq(items.id, ranges.itemId))
    .where(
      sql`${ranges.endIndex} > ${startIndex} and ${rangeStart} < ${endIndex}`,
    )
    .orderBy(ranges.endIndex);
}
