import {
  CANCEL_REASONS,
  CHECKED_OUT_STATUSES,
  OPEN_STATUSES,
  RESERVATION_STATUSES,
  type ReservationStatus,
} from '@lendcrate/domain';
import {sql, type SQL} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';
import {memberships} from '../groups/tables';
import {items} from '../items/tables';

/** Literals, because a generic plan cannot match bind parameters to a partial index. */
export function formatStatusList(statuses: readonly ReservationStatus[]): SQL {
  return sql.raw(`(${statuses.map(status => `'${status}'`).join(', ')})`);
}

export const reservations = pgTable(
  'reservations',
  {
    id: createIdColumn(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    groupId: uuid().notNull(),
    /** A copy of the item's, which never changes. */
    ownerGroupId: uuid().notNull(),
    /** A user id, or the membership id of a card. */
    borrowerId: uuid().notNull(),
    /** Null for a card. */
    borrowerUserId: uuid().references(() => users.id),
    /** Null for a non-member. */
    borrowerMembershipId: uuid().references(() => memberships.id),
    /** Shared by the reservations of one multi-item request. */
    batchId: uuid(),
    qty: integer().notNull(),
    startAt: createInstantColumn().notNull(),
    /** Exclusive. */
    endAt: createInstantColumn().notNull(),
    /** startAt and endAt widened by the item's grace days, so that SQL converts no time zones. */
    graceStartAt: createInstantColumn().notNull(),
    graceEndAt: createInstantColumn().notNull(),
    isHourly: boolean().notNull(),
    /** The owner group's at creation, so history keeps its local dates. */
    timeZone: text().notNull(),
    status: text({enum: RESERVATION_STATUSES}).notNull(),
    /** Minor units; 0 when free. */
    fee: bigint({mode: 'number'}).notNull(),
    currency: text().notNull(),
    paymentId: text(),
    paymentDeadline: createInstantColumn(),
    paidAt: createInstantColumn(),
    /** Set when a pickup was refused because too few units were in. */
    pickupRefusedAt: createInstantColumn(),
    pickedUpAt: createInstantColumn(),
    /** When the item was handed back, which can precede an admin's confirmation. */
    returnedAt: createInstantColumn(),
    /** When status became returned or cancelled. */
    closedAt: createInstantColumn(),
    cancelReason: text({enum: CANCEL_REASONS}),
    conditionNote: text(),
    repairBlockedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
    /** The list order: startAt until pickup, then endAt, then closedAt. */
    sortAt: createInstantColumn()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(closed_at, case when picked_up_at is null then start_at else end_at end)`,
      ),
  },
  table => [
    index('reservations_open')
      .on(table.itemId, table.endAt)
      .where(sql`status in ${formatStatusList(OPEN_STATUSES)}`),
    index('reservations_started')
      .on(table.itemId, table.graceStartAt)
      .where(sql`status in ${formatStatusList(OPEN_STATUSES)}`),
    index('reservations_checked_out')
      .on(table.itemId)
      .where(sql`status in ${formatStatusList(CHECKED_OUT_STATUSES)}`),
    index('reservations_item_borrower').on(table.itemId, table.borrowerId),
    index('reservations_borrower_created').on(
      table.borrowerId,
      table.createdAt,
      table.id,
    ),
    index('reservations_borrower_status').on(
      table.borrowerId,
      table.status,
      table.sortAt,
      table.id,
    ),
    index('reservations_group_status').on(
      table.groupId,
      table.status,
      table.sortAt,
      table.id,
    ),
    index('reservations_owner_group_status')
      .on(table.ownerGroupId, table.status, table.sortAt, table.id)
      .where(sql`owner_group_id <> group_id`),
    index('reservations_usage')
      .on(
        table.groupId,
        table.pickedUpAt,
        table.itemId,
        table.endAt,
        table.returnedAt,
      )
      .where(sql`picked_up_at is not null`),
    index('reservations_expiry')
      .on(table.status, table.endAt)
      .where(sql`status in ('reserved', 'on_loan')`),
    index('reservations_payment_deadline')
      .on(table.paymentDeadline)
      .where(sql`status = 'pending_payment'`),
    index('reservations_batch')
      .on(table.batchId)
      .where(sql`batch_id is not null`),
    check('reservations_positive_extent', sql`qty > 0 and start_at < end_at`),
  ],
);

export type ReservationRow = typeof reservations.$inferSelect;
export type NewReservationRow = typeof reservations.$inferInsert;
