import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {groups} from '../groups/tables';
import {items} from '../items/tables';

export const comments = pgTable(
  'comments',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    /** A user id, or the membership id of a card. */
    authorId: uuid().notNull(),
    /** Erased when an admin removes the comment. */
    text: text(),
    /** The user id of the admin who removed it. */
    deletedBy: uuid(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    index('comments_group_item').on(
      table.groupId,
      table.itemId,
      table.createdAt,
      table.id,
    ),
    index('comments_author').on(table.authorId),
  ],
);

export type CommentRow = typeof comments.$inferSelect;
