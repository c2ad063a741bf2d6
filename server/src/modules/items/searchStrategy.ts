import {NIL as NIL_UUID} from 'uuid';
import type {Database} from '../../database/connection';
import type {ItemListRow, ItemSearch} from './listSql';
import {lookUpFolderRows, lookUpTextRows} from './lookupQueries';
import {
  hasIndexedFilters,
  sampleMatchingNames,
  scanItemRows,
} from './scanQueries';
import {MAX_NAME_PREFIX_LENGTH} from './tables';

const SHORT_SCAN_ROW_COUNT = 300;
const LONG_SCAN_ROW_COUNT = 3000;

/** Whether matchCount matches in a short scan predict a full page within a long one. */
function isMatchFrequent(search: ItemSearch, matchCount: number): boolean {
  const matchRate = matchCount / SHORT_SCAN_ROW_COUNT;
  return matchRate * LONG_SCAN_ROW_COUNT >= search.rowLimit;
}

/** Null when a long scan does not complete the page. */
async function scanFullPage(
  db: Database,
  search: ItemSearch,
): Promise<ItemListRow[] | null> {
  const {rows, isComplete} = await scanItemRows(
    db,
    search,
    LONG_SCAN_ROW_COUNT,
  );
  return isComplete ? rows : null;
}

/**
 * Similar items are adjacent in name order, so a match that is rare in the first rows can
 * be frequent in the group. Returns a prefix after the cursor that the middle half of a
 * sample of the matching names shares, or null.
 */
async function findClusterPrefix(
  db: Database,
  search: ItemSearch,
): Promise<string | null> {
  const names = await sampleMatchingNames(db, search, SHORT_SCAN_ROW_COUNT);
  if (!isMatchFrequent(search, names.length)) {
    return null;
  }
  const quartileIndex = Math.floor(names.length / 4);
  const characters = [...names[quartileIndex]!].slice(
    0,
    MAX_NAME_PREFIX_LENGTH,
  );
  while (!names.at(-1 - quartileIndex)!.startsWith(characters.join(''))) {
    characters.pop();
  }
  const prefix = characters.join('');
  // The sampled names follow the cursor, so a cursor without their prefix precedes it.
  return String(search.cursorKeys[0] ?? '').startsWith(prefix) ? null : prefix;
}

/** Scans from the start of a cluster, so the index has to return only the matches before it. Null when that yields no page. */
async function scanNameCluster(
  db: Database,
  search: ItemSearch,
): Promise<ItemListRow[] | null> {
  const prefix =
    search.sort === 'name' && (await findClusterPrefix(db, search));
  if (!prefix) {
    return null;
  }
  const [precedingRows, rows] = await Promise.all([
    lookUpTextRows(db, search, prefix),
    scanFullPage(db, {...search, cursorKeys: [prefix, NIL_UUID]}),
  ]);
  return rows && [...precedingRows, ...rows].slice(0, search.rowLimit);
}

/** Completes a page for which the short scan found matchCount rows. Every branch returns the same rows. */
async function findRemainingRows(
  db: Database,
  search: ItemSearch,
  matchCount: number,
): Promise<ItemListRow[]> {
  if (search.keywords.length + search.hashtags.length === 0) {
    return lookUpFolderRows(db, search);
  }
  const scannedRows = isMatchFrequent(search, matchCount)
    ? await scanFullPage(db, search)
    : await scanNameCluster(db, search);
  return scannedRows ?? lookUpTextRows(db, search);
}

/**
 * A frequent match fills a page soonest by reading in sort order, and a rare one through
 * its index. The planner misjudges which applies to substrings and to combined hashtags,
 * so a short scan measures the frequency. It also answers small groups outright.
 */
export async function findItemRows(
  db: Database,
  search: ItemSearch,
): Promise<ItemListRow[]> {
  const {rows, isComplete} = await scanItemRows(
    db,
    search,
    hasIndexedFilters(search) ? SHORT_SCAN_ROW_COUNT : null,
  );
  if (isComplete) {
    return rows;
  }
  const remainingSearch = {
    ...search,
    cursorKeys: rows.at(-1)?.sortKeys ?? search.cursorKeys,
    rowLimit: search.rowLimit - rows.length,
  };
  return [
    ...rows,
    ...(await findRemainingRows(db, remainingSearch, rows.length)),
  ];
}
