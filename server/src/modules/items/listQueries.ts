import type {ItemSort, PageQuery} from '@lendcrate/domain';
import {and, desc, eq, isNotNull, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {definePreparedQuery} from '../../database/preparedQuery';
import {buildAvailableQtySql} from '../reservations/availabilitySql';
import {
  buildSubstringPattern,
  hasTrigram,
  listHashtagPairTokens,
  listSearchGrams,
  MAX_PAIRED_HASHTAG_COUNT,
  UNPAIRED_HASHTAGS_TOKEN,
} from './searchKeys';
import {buildCursorSql, buildOrderSql, listSortColumns} from './sortOrders';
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
  /** The values of listSortColumns. */
  sortKeys: unknown[];
}

/** An ItemListRow as one JSON value, which Node decodes faster than Drizzle maps separate columns. */
export function buildListRowSql(sort: ItemSort): SQL<ItemListRow> {
  const fields = {
    ...summaryColumns,
    availableQty: buildAvailableQtySql({now: sql.placeholder('now')}),
    sortKeys: sql`json_build_array${listSortColumns(sort)}`,
  };
  const pairs = Object.entries(fields).map(
    ([key, value]) => sql`'${sql.raw(key)}', ${value}`,
  );
  return sql<ItemListRow>`json_build_object(${sql.join(pairs, sql`, `)})`;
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

const searchTokens = sql`string_to_array(${itemGroups.searchTokens}, ' ')`;

/** Every match of the keywords and hashtags, from the GIN index. */
function buildTextMatchesSql(search: ItemSearch): SQL {
  const {groupId, sort, keywords, hashtags, folderIds} = search;
  const grams = listSearchGrams(
    keywords.filter(keyword => !hasTrigram(keyword)).join(' '),
  );
  const isIndexedMatch = and(
    sql`array[${itemGroups.groupId}, ${itemGroups.folderId}] && ${sql.param(folderIds ?? [groupId])}`,
    not(itemGroups.isArchived),
    ...keywords.map(keyword =>
      // LIKE with no trigram would read the whole trigram index.
      hasTrigram(keyword)
        ? sql`${itemGroups.searchText} like ${buildSubstringPattern(keyword)}`
        : sql`strpos(${itemGroups.searchText}, ${keyword}) > 0`,
    ),
    grams.length > 0 ? sql`${searchTokens} @> ${sql.param(grams)}` : undefined,
    hashtags.length > 0
      ? sql`${itemGroups.hashtags} @> ${sql.param(hashtags)}`
      : undefined,
    ...listHashtagPairTokens(hashtags.slice(0, MAX_PAIRED_HASHTAG_COUNT)).map(
      token =>
        sql`${searchTokens} && ${sql.param([token, UNPAIRED_HASHTAGS_TOKEN])}`,
    ),
  );
  // Each `offset 0` is an optimisation fence. The inner one hides the B-trees from the
  // planner; the outer one defers the availability check until after the sort.
  return sql`
    select item_id from (
      select ${sql.join(listSortColumns(sort), sql`, `)}
      from (select * from ${itemGroups} where ${isIndexedMatch} offset 0) item_groups
      where ${buildPageCondition(search)} order by ${buildOrderSql(sort)}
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

function defineRowSelection(sort: ItemSort) {
  return definePreparedQuery(`select_item_rows_${sort}`, db =>
    db
      .select({row: buildListRowSql(sort)})
      .from(
        sql`unnest((select ${sql.placeholder('itemIds')}::uuid[])) with ordinality match(item_id, match_index),
        lateral (select * from ${itemGroups} where item_id = match.item_id offset 0) item_groups`,
      )
      .innerJoin(items, eq(items.id, itemGroups.itemId))
      .where(eq(itemGroups.groupId, sql.placeholder('groupId')))
      .orderBy(sql`match_index`),
  );
}

const rowSelectionsBySort = {
  newest: defineRowSelection('newest'),
  popular: defineRowSelection('popular'),
  name: defineRowSelection('name'),
};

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
  const itemIds = rows.map(row => row.item_id);
  const results =
    itemIds.length === 0
      ? []
      : await rowSelectionsBySort[search.sort](db, {...search, itemIds});
  return results.map(({row}) => row);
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
