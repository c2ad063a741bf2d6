import type {ItemSort} from '@lendcrate/domain';
import {sql, type SQL} from 'drizzle-orm';
import {buildJsonRowSql} from '../../database/jsonRow';
import {buildOpaqueParameter} from '../../database/preparedQuery';
import {buildAvailableQtySql} from '../reservations/availabilitySql';
import {buildSubstringPattern} from './searchKeys';
import {buildCursorSql, buildOrderSql, listSortColumns} from './sortOrders';
import {summaryColumns, type ItemSummaryRow} from './summaries';
import {itemGroups, items} from './tables';

// The SQL and the parameters that scanQueries.ts and lookupQueries.ts share.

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

export function buildSearchParameters(
  search: ItemSearch,
): Record<string, unknown> {
  const [cursorKey0, cursorKey1, cursorKey2] = search.cursorKeys;
  return {
    cursorKey0,
    cursorKey1,
    cursorKey2,
    patterns: search.keywords.map(buildSubstringPattern),
    ...search,
  };
}

const availableQty = buildAvailableQtySql({now: sql.placeholder('now')});

export const rowLimit = buildOpaqueParameter('rowLimit', 'integer');
export const folderIds = buildOpaqueParameter('folderIds', 'uuid[]');
export const isAvailable = sql`${availableQty} > 0`;
export const hasKeywords = sql`${itemGroups.searchText} like all(${buildOpaqueParameter('patterns', 'text[]')}::text[])`;
export const hasHashtags = sql`${itemGroups.hashtags} @> ${buildOpaqueParameter('hashtags', 'text[]')}`;
export const isInFolders = sql`(${folderIds} is null or ${itemGroups.folderId} = any(${folderIds}::uuid[]))`;
/** `limit 1` makes the join a primary-key lookup whatever the estimates are. */
export const lateralItem = sql`lateral (select * from ${items} where ${items.id} = ${itemGroups.itemId} limit 1) items`;

export function buildListRowSql(sort: ItemSort): SQL<ItemListRow> {
  return buildJsonRowSql({
    ...summaryColumns,
    availableQty,
    sortKeys: sql<unknown[]>`json_build_array${listSortColumns(sort)}`,
  });
}

/** Null when the search has no cursor. */
export function buildAfterCursorSql(sort: ItemSort): SQL {
  return buildCursorSql(
    sort,
    listSortColumns(sort).map((column, index) =>
      buildOpaqueParameter(`cursorKey${index}`, column.getSQLType()),
    ),
  );
}

/** The ORDER BY list and the LIMIT of a page. */
export function buildPageOrderSql(sort: ItemSort): SQL {
  return sql`${buildOrderSql(sort)} limit ${rowLimit}`;
}
