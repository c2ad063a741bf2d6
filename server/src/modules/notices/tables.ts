import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {groups} from '../groups/tables';

export const notices = pgTable(
  'notices',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    title: text().notNull(),
    body: text().notNull(),
    pinned: boolean().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    index('notices_group').on(
      table.groupId,
      table.pinned,
      table.createdAt,
      table.id,
    ),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;
