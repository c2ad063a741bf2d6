import {REMINDER_KINDS} from '@lendcrate/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {reservations} from '../reservations/tables';

/** Rows exist only while their reservation is open. */
export const reminders = pgTable(
  'reminders',
  {
    id: createIdColumn(),
    reservationId: uuid()
      .notNull()
      .references(() => reservations.id),
    kind: text({enum: REMINDER_KINDS}).notNull(),
    sendAt: createInstantColumn().notNull(),
    /** Also true when it was skipped because it no longer applied. */
    sent: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('reminders_reservation').on(table.reservationId, table.kind),
    index('reminders_unsent')
      .on(table.sendAt)
      .where(sql`not sent`),
  ],
);
