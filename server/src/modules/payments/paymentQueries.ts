import type {
  PageQuery,
  RefundStatus,
  ReservationStatus,
} from '@lendcrate/domain';
import {eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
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
  page: PageQuery,
): Promise<PaymentDetails[]> {
  const query = db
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
    .leftJoin(refunds, eq(refunds.paymentId, payments.id));
  return selectInstantPage(query, eq(payments[column], value), page, [
    payments.paidAt,
    payments.id,
    'desc',
  ]);
}

export async function selectPayment(
  db: Database,
  column: 'id' | 'reservationId',
  value: string,
): Promise<PaymentDetails | undefined> {
  const [details] = await selectPayments(db, column, value, {limit: 1});
  return details;
}
