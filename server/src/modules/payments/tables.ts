import {REFUND_STATUSES} from '@lendcrate/domain';
import {sql} from 'drizzle-orm';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';
import {groups} from '../groups/tables';
import {reservations} from '../reservations/tables';

/** A checkout that may still be paid. Its row is deleted once the processor reports it captured or closed. */
export const checkouts = pgTable('checkouts', {
  reservationId: uuid()
    .primaryKey()
    .references(() => reservations.id),
  checkoutRef: text().notNull().unique('checkouts_ref'),
  checkoutUrl: text().notNull(),
  settlementFee: integer().notNull(),
});

export const payments = pgTable(
  'payments',
  {
    id: createIdColumn(),
    reservationId: uuid()
      .notNull()
      .unique('payments_reservation')
      .references(() => reservations.id),
    /** The item's owner group, which receives the money. */
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    paymentRef: text().notNull(),
    amount: integer().notNull(),
    currency: text().notNull(),
    settlementFee: integer().notNull(),
    paidAt: createInstantColumn().notNull(),
  },
  table => [index('payments_group').on(table.groupId, table.paidAt, table.id)],
);

/** The primary key allows one refund per payment. */
export const refunds = pgTable(
  'refunds',
  {
    paymentId: uuid()
      .primaryKey()
      .references(() => payments.id),
    status: text({enum: REFUND_STATUSES}).notNull(),
    /** Null until the processor has accepted the refund. */
    refundRef: text().unique('refunds_ref'),
    failureReason: text(),
    attemptCount: integer().notNull().default(0),
    /** A pending refund is not submitted or polled again before this; null means at once. */
    nextAttemptAt: createInstantColumn(),
  },
  table => [
    index('refunds_unsettled')
      .on(table.status)
      .where(sql`status <> 'succeeded'`),
  ],
);

/** An account that becomes the group's payout account once it is ready. */
export const payoutOnboardings = pgTable('payout_onboardings', {
  groupId: uuid()
    .primaryKey()
    .references(() => groups.id),
  accountRef: text().notNull().unique('payout_onboardings_account'),
  startedBy: uuid()
    .notNull()
    .references(() => users.id),
});

export type CheckoutRow = typeof checkouts.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
export type RefundRow = typeof refunds.$inferSelect;
export type PayoutOnboardingRow = typeof payoutOnboardings.$inferSelect;
