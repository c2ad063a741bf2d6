import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {memberships} from '../groups/tables';
import {items} from '../items/tables';

/** A refused request. It holds no stock, and is deleted when its borrower is notified. */
export const waitlistEntries = pgTable(
  'waitlist_entries',
  {
    id: createIdColumn(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    groupId: uuid().notNull(),
    /** A user id, or the membership id of a card. */
    borrowerId: uuid().notNull(),
    /** Null for a non-member. */
    borrowerMembershipId: uuid().references(() => memberships.id),
    qty: integer().notNull(),
    startAt: createInstantColumn().notNull(),
    endAt: createInstantColumn().notNull(),
    isHourly: boolean().notNull(),
    timeZone: text().notNull(),
    /** The end of the first day or slot, after which the period can no longer be reserved. */
    expiresAt: createInstantColumn().notNull(),
  },
  table => [
    uniqueIndex('waitlist_entries_request').on(
      table.borrowerId,
      table.itemId,
      table.startAt,
      table.endAt,
    ),
    index('waitlist_entries_item').on(table.itemId),
    index('waitlist_entries_group').on(table.groupId),
    index('waitlist_entries_expiry').on(table.expiresAt),
  ],
);

export type WaitlistEntryRow = typeof waitlistEntries.$inferSelect;
