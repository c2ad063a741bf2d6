import type {
  PageQuery,
  RefundStatus,
  ReservationStatus,
} from '@lendcrate/domain';
import {and, desc, eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {buildActorNameSql} from '../auth/actorName';
import {items} from '../items/tables';
import {reservations} from '../reservations/tables';
import {payments, refunds, type PaymentRow} from './tables';

export interface PaymentDetails {
  payment: PaymentRow;
  refundStatus: RefundStatus | null;
  reservationStatus: ReservationStatus;
  itemName: string;
  borrowerName: string;
}

export async function insertPayment(
  db: Database,
  row: PaymentRow,
): Promise<void> {
  await db.insert(payments).values(row);
}

/** Newest first. */
export function selectPayments(
  db: Database,
  column: 'id' | 'groupId' | 'reservationId',
  value: string,
  {cursor, limit}: PageQuery = {limit: 1},
): Promise<PaymentDetails[]> {
  return db
    .select({
      payment: payments,
      refundStatus: refunds.status,
      reservationStatus: reservations.status,
      itemName: items.name,
      borrowerName: buildActorNameSql(reservations.borrowerId),
    })
    .from(payments)
    .innerJoin(reservations, eq(reservations.id, payments.reservationId))
    .innerJoin(items, eq(items.id, reservations.itemId))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(
      and(
        eq(payments[column], value),
        buildInstantCursorCondition(
          cursor,
          payments.paidAt,
          payments.id,
          'desc',
        ),
      ),
    )
    .orderBy(desc(payments.paidAt), desc(payments.id))
    .limit(limit + 1);
}
