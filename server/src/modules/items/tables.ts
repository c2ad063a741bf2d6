import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';
import {folders} from '../folders/tables';
import {groups} from '../groups/tables';

/** Text compared by code point, whatever the database's locale. */
const createKeyColumn = customType<{data: string}>({
  dataType: () => 'text COLLATE "C"',
});

export const items = pgTable(
  'items',
  {
    id: createIdColumn(),
    ownerGroupId: uuid()
      .notNull()
      .references(() => groups.id),
    name: text().notNull(),
    description: text().notNull(),
    photoUploadId: uuid(),
    hashtags: text().array().notNull(),
    /** As entered, without separators. */
    isbn: text(),
    author: text(),
    publisher: text(),
    maxDays: integer().notNull(),
    graceBefore: integer().notNull(),
    graceAfter: integer().notNull(),
    stock: integer().notNull(),
    hourly: boolean().notNull(),
    allowNonMembers: boolean().notNull(),
    /** Minor units per day. price and currency are both null for a free item. */
    price: integer(),
    currency: text(),
    userReturn: boolean(),
    qrCode: text().notNull().unique('items_qr_code'),
    likeCount: integer().notNull().default(0),
    completedLoanCount: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    archivedAt: createInstantColumn(),
  },
  table => [
    index('items_owner').on(table.ownerGroupId, table.createdAt, table.id),
    index('items_archived')
      .on(table.ownerGroupId, table.archivedAt, table.id)
      .where(sql`archived_at is not null`),
    index('items_priced')
      .on(table.ownerGroupId)
      .where(sql`price is not null`),
    check('items_stock_is_positive', sql`stock >= 1`),
    check(
      'items_price_has_currency',
      sql`(price is null and currency is null) or (price is not null and price > 0 and currency is not null)`,
    ),
  ],
);

const isListed = sql`not is_archived`;
const hasFolder = sql`folder_id is not null`;

export const MAX_NAME_PREFIX_LENGTH = 6;
const namePrefixLexemes = Array.from(
  {length: MAX_NAME_PREFIX_LENGTH},
  (_, lastIndex) => `'^' || left(sort_name, ${lastIndex + 1})`,
);

/**
 * The group and the prefixes of the name. A tsvector, because only a tsquery
 * can exclude rows within a GIN index.
 */
export const namePrefixVector = sql.raw(
  `array_to_tsvector(array[group_id::text, ${namePrefixLexemes.join(', ')}])`,
);
export const searchTokenArray = sql`string_to_array(search_tokens, ' ')`;
/** An array, so that a search's condition matches no B-tree. */
export const scopeIdArray = sql`(array[group_id, folder_id])`;

/**
 * One row for each group that lists an item, the owner group included. The
 * columns after folderId are copies that let one index serve a group's page.
 * Only itemGroupQueries.ts writes this table.
 */
export const itemGroups = pgTable(
  'item_groups',
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    folderId: uuid().references(() => folders.id),
    isArchived: boolean().notNull(),
    createdAt: createInstantColumn().notNull(),
    likeCount: integer().notNull(),
    completedLoanCount: integer().notNull(),
    sortName: createKeyColumn().notNull(),
    isbn13: text('isbn13'),
    /** Normalised with normalizeHashtag. */
    hashtags: text().array().notNull(),
    searchText: text().notNull(),
    /** Space-separated: listSearchGrams of searchText and listHashtagPairTokens of hashtags. */
    searchTokens: createKeyColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.itemId, table.groupId]}),
    index('item_groups_newest')
      .on(table.groupId, table.createdAt, table.itemId)
      .where(isListed),
    index('item_groups_popular')
      .on(
        table.groupId,
        table.likeCount,
        table.completedLoanCount,
        table.itemId,
      )
      .where(isListed),
    index('item_groups_name')
      .on(table.groupId, table.sortName, table.itemId)
      .where(isListed),
    index('item_groups_folder_newest')
      .on(table.folderId, table.createdAt, table.itemId)
      .where(hasFolder),
    index('item_groups_folder_popular')
      .on(
        table.folderId,
        table.likeCount,
        table.completedLoanCount,
        table.itemId,
      )
      .where(hasFolder),
    index('item_groups_folder_name')
      .on(table.folderId, table.sortName, table.itemId)
      .where(hasFolder),
    index('item_groups_isbn')
      .on(table.groupId, table.isbn13)
      .where(sql`isbn13 is not null`),
    index('item_groups_archived')
      .on(table.groupId)
      .where(sql`is_archived`),
    index('item_groups_search')
      .using(
        'gin',
        // GIN tests its columns in order, and an absent token ends the scan soonest.
        searchTokenArray,
        table.hashtags,
        table.searchText.op('gin_trgm_ops'),
        scopeIdArray,
        namePrefixVector,
      )
      // Every search reads the whole pending list, whose default limit is 4096 kB.
      .with({gin_pending_list_limit: 512})
      .where(isListed),
  ],
);

/** The number of listed items with each hashtag, so that suggestions never aggregate items. */
export const groupHashtags = pgTable(
  'group_hashtags',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    /** Normalised with normalizeHashtag. */
    hashtag: createKeyColumn().notNull(),
    itemCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.groupId, table.hashtag]}),
    index('group_hashtags_most_used').on(
      table.groupId,
      sql`(-item_count)`,
      table.hashtag,
    ),
  ],
);

export const blockedRanges = pgTable(
  'blocked_ranges',
  {
    id: createIdColumn(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    startAt: createInstantColumn().notNull(),
    /** Exclusive. */
    endAt: createInstantColumn().notNull(),
  },
  table => [
    index('blocked_ranges_item').on(table.itemId, table.endAt),
    check('blocked_ranges_start_before_end', sql`start_at < end_at`),
  ],
);

export type ItemRow = typeof items.$inferSelect;
export type ItemGroupRow = typeof itemGroups.$inferSelect;
export type BlockedRangeRow = typeof blockedRanges.$inferSelect;
