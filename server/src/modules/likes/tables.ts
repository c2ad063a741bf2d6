import {index, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';
import {items} from '../items/tables';

export const likes = pgTable(
  'likes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.itemId]}),
    index('likes_newest').on(table.userId, table.createdAt, table.itemId),
  ],
);
