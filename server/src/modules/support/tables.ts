import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: createIdColumn(),
    /** A user id, or the membership id of a card. */
    authorId: uuid().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    uploadId: uuid(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [index('support_tickets_author').on(table.authorId)],
);

export type SupportTicketRow = typeof supportTickets.$inferSelect;
