import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';
import {groups} from '../groups/tables';
import {items} from '../items/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: createIdColumn(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    /** The group in which the review was last saved. */
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    rating: integer(),
    text: text(),
    /** Removed by an admin, which erases rating and text. */
    deleted: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    uniqueIndex('reviews_author_item').on(table.authorId, table.itemId),
    index('reviews_group_item').on(
      table.groupId,
      table.itemId,
      table.createdAt,
      table.id,
    ),
    check('reviews_rating_range', sql`rating between 1 and 5`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
export type NewReviewRow = typeof reviews.$inferInsert;
