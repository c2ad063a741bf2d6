import {randomUUID} from 'node:crypto';
import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import type {Capture} from '../../gateways/PaymentGateway';
import {
  cancelUnpaidReservation,
  lockReservation,
  markReservationPaid,
} from '../reservations/service';
import {deleteCheckout, selectCheckout} from './checkoutQueries';
import {insertPayment} from './paymentQueries';
import {insertRefund} from './refundQueries';

/**
 * In one transaction, a capture either confirms its reservation or gets a refund.
 * A repeat, and a checkout that this server did not create, find no checkout row.
 */
export async function recordCapture(
  context: ServiceContext,
  {checkoutRef, ...capture}: Capture,
): Promise<void> {
  const checkout = await selectCheckout(context.db, 'checkoutRef', checkoutRef);
  if (!checkout) {
    return;
  }
  const {reservationId, settlementFee} = checkout;
  // The processor is the actor, whoever caused it to be asked.
  await runTransaction({...context, actorId: null}, async transaction => {
    const locked = await lockReservation(transaction, reservationId);
    if (!(await deleteCheckout(transaction.db, reservationId))) {
      return;
    }
    const {status, endAt, fee, currency, ownerGroupId} = locked.reservation;
    const paymentId = randomUUID();
    const paidAt = context.clock.now();
    await insertPayment(transaction.db, {
      ...capture,
      id: paymentId,
      reservationId,
      groupId: ownerGroupId,
      settlementFee,
      paidAt,
    });
    if (
      status === 'pending_payment' &&
      paidAt < endAt &&
      capture.amount === fee &&
      capture.currency === currency
    ) {
      await markReservationPaid(transaction, locked, {paymentId, paidAt});
    } else {
      await cancelUnpaidReservation(transaction, locked);
      await insertRefund(transaction.db, paymentId);
    }
  });
}

/** Asks the processor for a capture whose webhook has not arrived. */
export async function syncCheckout(
  context: ServiceContext,
  reservationId: string,
): Promise<void> {
  const checkout = await selectCheckout(
    context.db,
    'reservationId',
    reservationId,
  );
  const capture =
    checkout &&
    (await context.paymentGateway?.findCapture(checkout.checkoutRef));
  if (capture) {
    await recordCapture(context, capture);
  }
}

/** Ends the checkout at the processor, and records its capture if it was paid. */
export async function closeCheckout(
  context: ServiceContext,
  reservationId: string,
): Promise<void> {
  const checkout = await selectCheckout(
    context.db,
    'reservationId',
    reservationId,
  );
  if (!checkout || !context.paymentGateway) {
    return;
  }
  const capture = await context.paymentGateway.closeCheckout(
    checkout.checkoutRef,
  );
  await (capture
    ? recordCapture(context, capture)
    : deleteCheckout(context.db, reservationId));
}
