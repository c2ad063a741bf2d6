import type {ItemSort, PageQuery} from '@lendcrate/domain';
import {and, desc, eq, isNotNull, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {definePreparedQuery} from '../../database/preparedQuery';
import {buildAvailableQtySql} from '../reservations/availabilitySql';
import {buildSubstringPattern, hasTrigram, listSearchGrams} from './searchKeys';
import {
  buildCursorSql,
  buildOrderSql,
  listSortColumns,
  sortOrders,
} from './sortOrders';
import {summaryColumns, type ItemSummaryRow} from './summaries';
import {itemGroups, items} from './tables';

export interface ItemSearch {
  groupId: string;
  sort: ItemSort;
  /** Empty on the first page. */
  cursorKeys: unknown[];
  keywords: string[];
  hashtags: string[];
  folderIds: string[] | null;
  isAvailableOnly: boolean;
  now: Date;
  rowLimit: number;
}

export interface ItemListRow extends ItemSummaryRow {
  sortKeys: Record<string, unknown>;
}

function buildPageCondition({sort, cursorKeys}: ItemSearch): SQL | undefined {
  return and(
    not(itemGroups.isArchived),
    cursorKeys.length > 0 ? buildCursorSql(sort, cursorKeys) : undefined,
  );
}

function buildAvailabilityCondition({isAvailableOnly, now}: ItemSearch): SQL {
  return isAvailableOnly
    ? sql`(select ${buildAvailableQtySql({now})} > 0 from ${items} where ${items.id} = ${itemGroups.itemId})`
    : sql`true`;
}

/** Every match of the keywords and hashtags, from the GIN index. */
function buildTextMatchesSql(search: ItemSearch): SQL {
  const {groupId, sort, keywords, hashtags, folderIds} = search;
  const grams = listSearchGrams(
    keywords.filter(keyword => !hasTrigram(keyword)).join(' '),
  );
  const isIndexedMatch = and(
    sql`array[${itemGroups.groupId}] @> array[${groupId}::uuid]`,
    not(itemGroups.isArchived),
    ...keywords.map(keyword =>
      // LIKE with no trigram would read the whole trigram index.
      hasTrigram(keyword)
        ? sql`${itemGroups.searchText} like ${buildSubstringPattern(keyword)}`
        : sql`strpos(${itemGroups.searchText}, ${keyword}) > 0`,
    ),
    grams.length > 0
      ? sql`string_to_array(${itemGroups.searchGrams}, ' ') @> ${sql.param(grams)}`
      : undefined,
    hashtags.length > 0
      ? sql`${itemGroups.hashtags} @> ${sql.param(hashtags)}`
      : undefined,
  );
  const isOnPage = and(
    buildPageCondition(search),
    folderIds
      ? sql`${itemGroups.folderId} = any(${sql.param(folderIds)})`
      : undefined,
  );
  // Each `offset 0` is an optimisation fence. The inner one hides the B-trees from the
  // planner; the outer one defers the availability check until after the sort.
  return sql`
    select item_id from (
      select ${sql.join(listSortColumns(sort), sql`, `)}
      from (select * from ${itemGroups} where ${isIndexedMatch} offset 0) item_groups
      where ${isOnPage} order by ${buildOrderSql(sort)}
      ${search.isAvailableOnly ? sql`offset 0` : sql`limit ${search.rowLimit}`}) item_groups
    where ${buildAvailabilityCondition(search)}`;
}

/** The first page of each folder, from its B-tree. */
function buildFolderMatchesSql(search: ItemSearch): SQL {
  return sql`
    select item_id from unnest(${sql.param(search.folderIds)}::uuid[]) folder(id), lateral (
      select * from ${itemGroups}
      where ${itemGroups.folderId} = folder.id and ${buildPageCondition(search)} and ${buildAvailabilityCondition(search)}
      order by ${buildOrderSql(search.sort)} limit ${search.rowLimit}) item_groups`;
}

const selectRowsByIds = definePreparedQuery('select_item_list_rows', db =>
  db
    .select({
      ...summaryColumns,
      availableQty: buildAvailableQtySql({now: sql.placeholder('now')}),
      sortKeys: {
        ...sortOrders.newest.keyColumns,
        ...sortOrders.popular.keyColumns,
        ...sortOrders.name.keyColumns,
      },
    })
    .from(
      sql`unnest((select ${sql.placeholder('itemIds')}::uuid[])) with ordinality match(item_id, match_index)`,
    )
    .innerJoin(items, sql`${items.id} = match.item_id`)
    .innerJoin(
      itemGroups,
      sql`${itemGroups.itemId} = match.item_id and ${itemGroups.groupId} = (select ${sql.placeholder('groupId')}::uuid)`,
    )
    .orderBy(sql`match_index`),
);

/**
 * Finds a page through the indexes of the filters; search must have a keyword, hashtag or
 * folder. The statement is not prepared, because its conditions depend on the keywords.
 */
export async function lookUpItemRows(
  db: Database,
  search: ItemSearch,
): Promise<ItemListRow[]> {
  const hasTextFilter = search.keywords.length + search.hashtags.length > 0;
  const matches = hasTextFilter
    ? buildTextMatchesSql(search)
    : buildFolderMatchesSql(search);
  const {rows} = await db.execute<{item_id: string}>(
    sql`${matches} order by ${buildOrderSql(search.sort)} limit ${search.rowLimit}`,
  );
  return rows.length === 0
    ? []
    : selectRowsByIds(db, {...search, itemIds: rows.map(row => row.item_id)});
}

/** Most recently archived first; `limit + 1` rows. */
export function selectArchivedRows(
  db: Database,
  ownerGroupId: string,
  {cursor, limit}: PageQuery,
): Promise<(ItemSummaryRow & {archivedAt: Date | null})[]> {
  return db
    .select({
      ...summaryColumns,
      availableQty: sql<number>`0`,
      archivedAt: items.archivedAt,
    })
    .from(items)
    .where(
      and(
        eq(items.ownerGroupId, ownerGroupId),
        isNotNull(items.archivedAt),
        buildInstantCursorCondition(cursor, items.archivedAt, items.id, 'desc'),
      ),
    )
    .orderBy(desc(items.archivedAt), desc(items.id))
    .limit(limit + 1);
}
