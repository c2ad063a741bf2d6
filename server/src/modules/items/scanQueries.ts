import type {ItemSort} from '@lendcrate/domain';
import {and, eq, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {
  buildOpaqueParameter,
  definePreparedQuery,
  definePreparedVariants,
} from '../../database/preparedQuery';
import {
  buildAfterCursorSql,
  buildListRowSql,
  buildPageOrderSql,
  buildSearchParameters,
  hasHashtags,
  hasKeywords,
  isAvailable,
  isInFolders,
  lateralItem,
  type ItemListRow,
  type ItemSearch,
} from './listSql';
import {buildOrderSql} from './sortOrders';
import {itemGroups} from './tables';

interface ScanVariant {
  sort: ItemSort;
  hasCursor: boolean;
  hasFilters: boolean;
  isAvailableOnly: boolean;
}

const scanLimit = buildOpaqueParameter('maxScannedRows', 'integer');
const matchesFilters = and(hasKeywords, hasHashtags, isInFolders);

/** The FROM, WHERE and ORDER BY clauses of a scan. Filters apply outside it, so they never affect its plan. */
function buildScanClauses(sort: ItemSort, hasCursor: boolean): SQL {
  const isScanned = and(
    eq(itemGroups.groupId, buildOpaqueParameter('groupId', 'uuid')),
    not(itemGroups.isArchived),
    hasCursor ? buildAfterCursorSql(sort) : undefined,
  );
  return sql`from ${itemGroups} where ${isScanned} order by ${buildOrderSql(sort)}`;
}

const selectScannedRows = definePreparedVariants(
  'scan_items',
  (db, {sort, hasCursor, hasFilters, isAvailableOnly}: ScanVariant) => {
    const scanClauses = buildScanClauses(sort, hasCursor);
    const row: SQL<ItemListRow | null> = buildListRowSql(sort);
    const matches = db
      .select({row})
      .from(
        sql`(select * ${scanClauses} limit ${scanLimit}) item_groups, ${lateralItem}`,
      )
      .where(
        and(
          hasFilters ? matchesFilters : undefined,
          isAvailableOnly ? isAvailable : undefined,
        ),
      )
      .orderBy(buildPageOrderSql(sort));
    // One null row if any row is left unscanned. A full page ends the statement before this runs.
    const remainder = db
      .select({row: sql<ItemListRow | null>`null`})
      .from(sql`(select ${scanClauses} offset ${scanLimit} limit 1) unscanned`);
    return hasFilters
      ? matches.unionAll(remainder).limit(sql.placeholder('rowLimit'))
      : matches;
  },
);

export function hasIndexedFilters(search: ItemSearch): boolean {
  return (
    search.keywords.length > 0 ||
    search.hashtags.length > 0 ||
    search.folderIds !== null
  );
}

/**
 * Reads the group's items in sort order and keeps the matches. isComplete is false when
 * maxScannedRows was reached before the page was full; null sets no limit.
 */
export async function scanItemRows(
  db: Database,
  search: ItemSearch,
  maxScannedRows: number | null,
): Promise<{rows: ItemListRow[]; isComplete: boolean}> {
  const results = await selectScannedRows(
    db,
    {
      sort: search.sort,
      hasCursor: search.cursorKeys.length > 0,
      hasFilters: hasIndexedFilters(search),
      isAvailableOnly: search.isAvailableOnly,
    },
    {maxScannedRows, ...buildSearchParameters(search)},
  );
  const rows = results.map(({row}) => row).filter(row => row !== null);
  return {rows, isComplete: rows.length === results.length};
}

const selectSampledNames = definePreparedQuery('sample_item_names', db =>
  db
    .select({sortName: sql<string>`sort_name`})
    .from(
      sql`(select * ${buildScanClauses('popular', false)} limit ${scanLimit}) item_groups`,
    )
    .where(
      and(matchesFilters, sql`(${buildAfterCursorSql('name')}) is not false`),
    )
    .orderBy(itemGroups.sortName),
);

/** For a search in name order: the ordered sort names of its matches among the maxScannedRows most popular items. */
export async function sampleMatchingNames(
  db: Database,
  search: ItemSearch,
  maxScannedRows: number,
): Promise<string[]> {
  const rows = await selectSampledNames(db, {
    maxScannedRows,
    ...buildSearchParameters(search),
  });
  return rows.map(({sortName}) => sortName);
}
