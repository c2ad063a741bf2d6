import type {ItemSort} from '@lendcrate/domain';
import {and, eq, not, or, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {buildAvailableQtySql} from '../reservations/availabilitySql';
import {
  buildListRowSql,
  type ItemListRow,
  type ItemSearch,
} from './listQueries';
import {buildSubstringPattern} from './searchKeys';
import {buildCursorSql, buildOrderSql, listSortColumns} from './sortOrders';
import {itemGroups, items} from './tables';

interface ScanShape {
  sort: ItemSort;
  hasCursor: boolean;
  hasFilters: boolean;
  isAvailableOnly: boolean;
}

type ScanStatement = (
  db: Database,
  parameters: Record<string, unknown>,
) => Promise<{row: ItemListRow; isAtScanLimit: boolean | null}[]>;

/**
 * A parameter whose value the planner cannot see. Every execution then has the same
 * estimate, so PostgreSQL keeps one ordered index scan for small and large groups alike.
 */
function buildOpaqueParameter(name: string, sqlType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}

const availableQty = buildAvailableQtySql({now: sql.placeholder('now')});
const scanLimit = buildOpaqueParameter('maxScannedRows', 'integer');
const folderIds = buildOpaqueParameter('folderIds', 'uuid[]');
const isAtScanLimit = sql<boolean | null>`scan_index = ${scanLimit}`;
const matchesFilters = sql`(
  ${itemGroups.searchText} like all(${buildOpaqueParameter('patterns', 'text[]')}::text[])
  and ${itemGroups.hashtags} @> ${buildOpaqueParameter('hashtags', 'text[]')}
  and (${folderIds} is null or ${itemGroups.folderId} = any(${folderIds}::uuid[])))`;

function defineScanStatement(
  statementName: string,
  {sort, hasCursor, hasFilters, isAvailableOnly}: ScanShape,
): ScanStatement {
  const order = buildOrderSql(sort);
  const cursorKeys = listSortColumns(sort).map((column, index) =>
    buildOpaqueParameter(`cursorKey${index}`, column.getSQLType()),
  );
  const isScanned = and(
    eq(itemGroups.groupId, buildOpaqueParameter('groupId', 'uuid')),
    not(itemGroups.isArchived),
    hasCursor ? buildCursorSql(sort, cursorKeys) : undefined,
  );
  // The filters apply outside the limited subquery, so they never affect the plan.
  // `limit 1` makes the join a primary-key lookup whatever the estimates are.
  const scannedItems = sql`(
      select *, row_number() over (order by ${order} rows unbounded preceding) as scan_index
      from ${itemGroups} where ${isScanned} order by ${order} limit ${scanLimit}
    ) item_groups,
    lateral (select * from ${items} where ${items.id} = ${itemGroups.itemId} limit 1) items`;

  return definePreparedQuery(statementName, db =>
    db
      .select({row: buildListRowSql(sort), isAtScanLimit})
      .from(scannedItems)
      .where(
        and(
          hasFilters ? or(isAtScanLimit, matchesFilters) : undefined,
          isAvailableOnly
            ? or(isAtScanLimit, sql`${availableQty} > 0`)
            : undefined,
        ),
      )
      .orderBy(
        sql`${order} limit ${buildOpaqueParameter('rowLimit', 'integer')}`,
      ),
  );
}

const statementsByName = new Map<string, ScanStatement>();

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
  const shape: ScanShape = {
    sort: search.sort,
    hasCursor: search.cursorKeys.length > 0,
    hasFilters: hasIndexedFilters(search),
    isAvailableOnly: search.isAvailableOnly,
  };
  const statementName = `scan_items_${Object.values(shape).join('_')}`;
  const executeScan =
    statementsByName.get(statementName) ??
    defineScanStatement(statementName, shape);
  statementsByName.set(statementName, executeScan);

  const [cursorKey0, cursorKey1, cursorKey2] = search.cursorKeys;
  const results = await executeScan(db, {
    ...search,
    cursorKey0,
    cursorKey1,
    cursorKey2,
    maxScannedRows,
    patterns: search.keywords.map(buildSubstringPattern),
  });
  // The row at the limit is returned whether it matches or not.
  return {
    rows: results.filter(result => !result.isAtScanLimit).map(({row}) => row),
    isComplete: !results.at(-1)?.isAtScanLimit,
  };
}
