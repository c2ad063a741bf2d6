import {
  normalizeHashtag,
  type HashtagQuery,
  type HashtagUsage,
  type ItemListQuery,
  type ItemSummary,
  type Page,
  type PageQuery,
} from '@lendcrate/domain';
import * as z from 'zod';
import type {ServiceContext} from '../../core/context';
import type {Database} from '../../database/connection';
import {buildPage, decodeCursor} from '../../database/pagination';
import {listFolderSubtreeIds} from '../folders/service';
import {selectHashtags} from './hashtagQueries';
import {
  lookUpItemRows,
  selectArchivedRows,
  type ItemListRow,
  type ItemSearch,
} from './listQueries';
import {hasIndexedFilters, scanItemRows} from './scanQueries';
import {splitKeywords} from './searchKeys';
import {countKeySchema, sortOrders, textKeySchema} from './sortOrders';
import {convertItemSummary} from './summaries';

const SHORT_SCAN_ROW_COUNT = 300;
const LONG_SCAN_ROW_COUNT = 3000;

/**
 * A frequent match fills a page soonest by reading in sort order, and a rare one through
 * its index. The planner misjudges which applies to substrings and to combined hashtags,
 * so a short scan measures the frequency. It also answers small groups outright.
 */
async function findItemRows(
  db: Database,
  search: ItemSearch,
): Promise<ItemListRow[]> {
  const shortScan = await scanItemRows(
    db,
    search,
    hasIndexedFilters(search) ? SHORT_SCAN_ROW_COUNT : null,
  );
  if (shortScan.isComplete) {
    return shortScan.rows;
  }
  const expectedMatchCount =
    (shortScan.rows.length / SHORT_SCAN_ROW_COUNT) * LONG_SCAN_ROW_COUNT;
  if (expectedMatchCount >= search.rowLimit) {
    const longScan = await scanItemRows(
      db,
      {
        ...search,
        cursorKeys: shortScan.rows.at(-1)!.sortKeys,
        rowLimit: search.rowLimit - shortScan.rows.length,
      },
      LONG_SCAN_ROW_COUNT,
    );
    if (longScan.isComplete) {
      return [...shortScan.rows, ...longScan.rows];
    }
  }
  return lookUpItemRows(db, search);
}

export async function listItems(
  context: ServiceContext,
  groupId: string,
  {q = '', tag = [], folderId, sort, available, cursor, limit}: ItemListQuery,
): Promise<Page<ItemSummary>> {
  const rows = await findItemRows(context.db, {
    groupId,
    sort,
    cursorKeys: cursor
      ? decodeCursor(cursor, sortOrders[sort].cursorSchema).slice(1)
      : [],
    keywords: splitKeywords(q),
    hashtags: [tag].flat().map(normalizeHashtag).filter(Boolean),
    folderIds: folderId
      ? await listFolderSubtreeIds(context, groupId, folderId)
      : null,
    isAvailableOnly: available,
    now: context.clock.now(),
    rowLimit: limit + 1,
  });
  return buildPage(
    rows,
    limit,
    row => [sort, ...row.sortKeys],
    row => convertItemSummary(context.config, row),
  );
}

export async function listArchivedItems(
  {db, config}: ServiceContext,
  groupId: string,
  page: PageQuery,
): Promise<Page<ItemSummary>> {
  return buildPage(
    await selectArchivedRows(db, groupId, page),
    page.limit,
    row => [row.archivedAt, row.id],
    row => convertItemSummary(config, row),
  );
}

const hashtagCursorSchema = z.tuple([countKeySchema, textKeySchema]);

export async function listHashtags(
  {db}: ServiceContext,
  groupId: string,
  {q = '', cursor, limit}: HashtagQuery,
): Promise<Page<HashtagUsage>> {
  const rows = await selectHashtags(db, {
    groupId,
    prefix: normalizeHashtag(q),
    cursorKeys: cursor ? decodeCursor(cursor, hashtagCursorSchema) : undefined,
    limit,
  });
  return buildPage(
    rows,
    limit,
    row => [row.itemCount, row.hashtag],
    row => row,
  );
}
