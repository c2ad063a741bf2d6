import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {reservations} from '../reservations/tables';

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    reservationId: uuid()
      .notNull()
      .references(() => reservations.id),
    /** A user id, or the membership id of a card. */
    authorId: uuid().notNull(),
    text: text().notNull(),
    uploadIds: uuid().array().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    index('messages_thread').on(table.reservationId, table.createdAt, table.id),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
