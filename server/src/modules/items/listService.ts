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
import {buildPage, decodeCursor} from '../../database/pagination';
import {listFolderSubtreeIds} from '../folders/service';
import {selectArchivedRows} from './archiveQueries';
import {selectHashtags} from './hashtagQueries';
import {splitKeywords} from './searchKeys';
import {findItemRows} from './searchStrategy';
import {countKeySchema, sortOrders, textKeySchema} from './sortOrders';
import {convertItemSummary} from './summaries';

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
