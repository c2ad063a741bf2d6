import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables';

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  tokenHash: text().notNull().unique('calendar_feeds_token_hash'),
  encryptedToken: text().notNull(),
});

export type CalendarFeedRow = typeof calendarFeeds.$inferSelect;
