import {
  DomainError,
  isRefundAutomatic,
  type Page,
  type PageQuery,
  type Payment,
  type ReservationPayment,
} from '@lendcrate/domain';
import {hasGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {buildPage} from '../../database/pagination';
import {getVisibleReservation, requireManager} from '../reservations/service';
import {syncCheckout} from './captureService';
import {
  selectPayment,
  selectPayments,
  type PaymentDetails,
} from './paymentQueries';
import {insertRefund} from './refundQueries';

function convertPayment(
  {
    payment,
    refundStatus,
    reservationStatus,
    itemName,
    borrowerName,
  }: PaymentDetails,
  isManager: boolean,
): Payment {
  const isCancelled = reservationStatus === 'cancelled';
  return {
    id: payment.id,
    reservationId: payment.reservationId,
    itemName,
    borrowerName,
    amount: payment.amount,
    currency: payment.currency,
    settlementFee: payment.settlementFee,
    paidAt: payment.paidAt.toISOString(),
    isCancelled,
    refundStatus,
    canRefund:
      isManager &&
      isCancelled &&
      (refundStatus === null || refundStatus === 'failed'),
  };
}

export async function listPayments(
  {db}: ServiceContext,
  groupId: string,
  page: PageQuery,
): Promise<Page<Payment>> {
  const rows = await selectPayments(db, 'groupId', groupId, page);
  return buildPage(
    rows,
    page.limit,
    ({payment}) => [payment.paidAt, payment.id],
    row => convertPayment(row, true),
  );
}

export async function getReservationPayment(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<ReservationPayment> {
  const {reservation} = await getVisibleReservation(
    context,
    caller,
    reservationId,
  );
  const details = await selectPayment(
    context.db,
    'reservationId',
    reservationId,
  );
  if (!details) {
    return {payment: null, cancellationRefund: null};
  }
  const isAutomatic = isRefundAutomatic({
    isByBorrower: reservation.borrowerId === caller.actorId,
    cancelledAt: context.clock.now().getTime(),
    start: reservation.startAt.getTime(),
    paidAt: details.payment.paidAt.getTime(),
  });
  const cancellationRefund = isAutomatic ? 'automatic' : 'adminDecides';
  return {
    payment: convertPayment(
      details,
      hasGroupPermission(
        caller,
        [reservation.groupId, reservation.ownerGroupId],
        'managePayments',
      ),
    ),
    cancellationRefund:
      reservation.status === 'reserved' ? cancellationRefund : null,
  };
}

export async function syncReservationPayment(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<ReservationPayment> {
  await getVisibleReservation(context, caller, reservationId);
  await syncCheckout(context, reservationId);
  return getReservationPayment(context, caller, reservationId);
}

/** An admin's refund of a cancelled reservation, or the retry of a failed refund. */
export async function requestRefund(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<ReservationPayment> {
  const {reservation, item} = await getVisibleReservation(
    context,
    caller,
    reservationId,
  );
  requireManager(caller, reservation);
  const details = await selectPayment(
    context.db,
    'reservationId',
    reservationId,
  );
  if (!details || reservation.status !== 'cancelled') {
    throw new DomainError(
      'not_refundable',
      `reservationId ${reservationId} is not both paid and cancelled`,
    );
  }
  if (await insertRefund(context.db, details.payment.id)) {
    await publishEvent(context, 'refundRequested', {
      payment: details.payment,
      reservation,
      item,
    });
  }
  return getReservationPayment(context, caller, reservationId);
}
