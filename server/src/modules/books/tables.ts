import {pgTable, text} from 'drizzle-orm/pg-core';

/** Filled by `npm run books:load`. */
export const books = pgTable('books', {
  isbn13: text('isbn13').primaryKey(),
  title: text().notNull(),
  author: text(),
  publisher: text(),
});

export type BookRow = typeof books.$inferSelect;
