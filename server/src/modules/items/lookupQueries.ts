import type {ItemSort} from '@lendcrate/domain';
import {and, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {
  buildOpaqueParameter,
  definePreparedVariants,
} from '../../database/preparedQuery';
import {
  buildAfterCursorSql,
  buildListRowSql,
  buildPageOrderSql,
  buildSearchParameters,
  folderIds,
  hasHashtags,
  hasKeywords,
  isAvailable,
  isInFolders,
  lateralItem,
  rowLimit,
  type ItemListRow,
  type ItemSearch,
} from './listSql';
import {
  buildSubstringPattern,
  hasTrigram,
  listHashtagPairTokens,
  listSearchGrams,
  UNPAIRED_HASHTAGS_TOKEN,
} from './searchKeys';
import {buildOrderSql} from './sortOrders';
import {
  itemGroups,
  namePrefixVector,
  scopeIdArray,
  searchTokenArray,
} from './tables';

// Further keywords and hashtags are matched too, but do not add an index condition each.
const MAX_TRIGRAM_KEYWORD_COUNT = 3;
const MAX_PAIRED_SEARCH_HASHTAG_COUNT = 3;

interface TextLookupVariant {
  sort: ItemSort;
  trigramPatternCount: number;
  pairTokenCount: number;
  hasGrams: boolean;
  hasHashtagFilter: boolean;
  hasEndPrefix: boolean;
}

const isAvailableOnly = buildOpaqueParameter('isAvailableOnly', 'boolean');
const matchesAvailability = sql`(not ${isAvailableOnly} or ${isAvailable})`;

function listElementSql(arrayName: string, elementCount: number): SQL[] {
  return Array.from(
    {length: elementCount},
    (_, index) =>
      sql`${buildOpaqueParameter(arrayName, 'text[]')}[${sql.raw(String(index + 1))}]`,
  );
}

function buildIndexCondition(variant: TextLookupVariant): SQL | undefined {
  return and(
    variant.hasEndPrefix
      ? sql`${namePrefixVector} @@ ${buildOpaqueParameter('prefixExclusion', 'tsquery')} and ${isInFolders}`
      : sql`${scopeIdArray} && ${buildOpaqueParameter('scopeIds', 'uuid[]')}`,
    not(itemGroups.isArchived),
    ...listElementSql('trigramPatterns', variant.trigramPatternCount).map(
      pattern => sql`${itemGroups.searchText} like ${pattern}`,
    ),
    ...listElementSql('pairTokens', variant.pairTokenCount).map(
      token =>
        sql`${searchTokenArray} && array[${token}, ${UNPAIRED_HASHTAGS_TOKEN}]`,
    ),
    variant.hasGrams
      ? sql`${searchTokenArray} @> ${buildOpaqueParameter('grams', 'text[]')}`
      : undefined,
    variant.hasHashtagFilter ? hasHashtags : undefined,
  );
}

const selectTextMatches = definePreparedVariants(
  'look_up_items',
  (db, variant: TextLookupVariant) => {
    const {sort, hasEndPrefix} = variant;
    const isOnPage = and(
      hasKeywords,
      sql`(${buildAfterCursorSql(sort)}) is not false`,
      hasEndPrefix
        ? sql`${itemGroups.sortName} < ${buildOpaqueParameter('endPrefix', 'text')}`
        : undefined,
    );
    // `offset 0` hides the B-trees from the planner. Availability is checked after the
    // sort, until the page is full, so that filter needs the matches without a limit.
    const sortedMatches = sql`
      select * from (select * from ${itemGroups} where ${buildIndexCondition(variant)} offset 0) item_groups
      where ${isOnPage}
      order by ${buildOrderSql(sort)} limit case when not ${isAvailableOnly} then ${rowLimit} end`;
    return db
      .select({row: buildListRowSql(sort)})
      .from(sql`(${sortedMatches}) item_groups, ${lateralItem}`)
      .where(matchesAvailability)
      .orderBy(buildPageOrderSql(sort));
  },
);

/** The tsquery on namePrefixVector for the names in groupId that do not start with prefix. */
function buildPrefixExclusion(groupId: string, prefix: string): string {
  return `'${groupId}' & !'^${prefix.replace(/['\\]/g, '\\$&')}':*`;
}

/**
 * Reads and sorts every match of the keywords and hashtags in the GIN index. With
 * endPrefix, only the names that sort before it match, and those that start with it are not read.
 */
export async function lookUpTextRows(
  db: Database,
  search: ItemSearch,
  endPrefix?: string,
): Promise<ItemListRow[]> {
  const {keywords, hashtags} = search;
  // LIKE with no trigram would read the whole trigram index.
  const trigramKeywords = keywords
    .filter(hasTrigram)
    .slice(0, MAX_TRIGRAM_KEYWORD_COUNT);
  const otherKeywords = keywords.filter(
    keyword => !trigramKeywords.includes(keyword),
  );
  const grams = listSearchGrams(otherKeywords.join(' '));
  const pairTokens = listHashtagPairTokens(
    hashtags.slice(0, MAX_PAIRED_SEARCH_HASHTAG_COUNT),
  );
  const results = await selectTextMatches(
    db,
    {
      sort: search.sort,
      trigramPatternCount: trigramKeywords.length,
      pairTokenCount: pairTokens.length,
      hasGrams: grams.length > 0,
      hasHashtagFilter: hashtags.length > 0,
      hasEndPrefix: endPrefix !== undefined,
    },
    {
      scopeIds: search.folderIds ?? [search.groupId],
      trigramPatterns: trigramKeywords.map(buildSubstringPattern),
      pairTokens,
      grams,
      endPrefix,
      prefixExclusion:
        endPrefix && buildPrefixExclusion(search.groupId, endPrefix),
      ...buildSearchParameters({...search, keywords: otherKeywords}),
    },
  );
  return results.map(({row}) => row);
}

const selectFolderMatches = definePreparedVariants(
  'look_up_folder_items',
  (db, {sort, hasCursor}: {sort: ItemSort; hasCursor: boolean}) => {
    const isOnPage = and(
      sql`${itemGroups.folderId} = folder.id`,
      not(itemGroups.isArchived),
      hasCursor ? buildAfterCursorSql(sort) : undefined,
      sql`(not ${isAvailableOnly} or (select ${isAvailable} from ${lateralItem}))`,
    );
    const pageOrder = buildPageOrderSql(sort);
    const sortedMatches = sql`
      select item_groups.* from unnest(${folderIds}) folder(id),
        lateral (select * from ${itemGroups} where ${isOnPage} order by ${pageOrder}) item_groups
      order by ${pageOrder}`;
    return db
      .select({row: buildListRowSql(sort)})
      .from(sql`(${sortedMatches}) item_groups, ${lateralItem}`)
      .orderBy(pageOrder);
  },
);

/** Merges the first page of each folder's B-tree; search must have no keyword or hashtag. */
export async function lookUpFolderRows(
  db: Database,
  search: ItemSearch,
): Promise<ItemListRow[]> {
  const results = await selectFolderMatches(
    db,
    {sort: search.sort, hasCursor: search.cursorKeys.length > 0},
    buildSearchParameters(search),
  );
  return results.map(({row}) => row);
}
