import {randomUUID} from 'node:crypto';
import {
  calculateSettlementFee,
  DomainError,
  type Checkout,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import {getGroupRow} from '../groups/groupRowService';
import {
  getReservationDetails,
  getVisibleReservation,
  lockReservation,
  type ReservationDetails,
} from '../reservations/service';
import {insertCheckout, selectCheckout} from './checkoutQueries';
import {ignoreOutage, requirePaymentGateway} from './processor';

function isPaymentDue(
  {clock}: ServiceContext,
  {reservation}: ReservationDetails,
): boolean {
  return (
    reservation.status === 'pending_payment' &&
    reservation.paymentDeadline !== null &&
    reservation.paymentDeadline > clock.now()
  );
}

async function createCheckout(
  context: ServiceContext,
  {reservation, item}: ReservationDetails,
): Promise<void> {
  const {payoutAccountRef} = await getGroupRow(
    context,
    reservation.ownerGroupId,
  );
  if (!payoutAccountRef) {
    return;
  }
  const returnUrl = `${context.config.publicUrl}/app/reservations/${reservation.id}/pay`;
  const settlementFee = calculateSettlementFee(
    reservation.fee,
    context.config.settlementFeePercent,
  );
  const checkout = await requirePaymentGateway(context).createCheckout({
    // The processor replays a key's first response even when it was an error, so each attempt has its own.
    idempotencyKey: randomUUID(),
    reservationId: reservation.id,
    description: item.name,
    amount: reservation.fee,
    currency: reservation.currency,
    settlementFee,
    payoutAccountRef,
    successUrl: `${returnUrl}?checkout=completed`,
    cancelUrl: `${returnUrl}?checkout=cancelled`,
  });
  await runTransaction(context, async transaction => {
    if (
      isPaymentDue(
        transaction,
        await lockReservation(transaction, reservation.id),
      )
    ) {
      await insertCheckout(transaction.db, {
        ...checkout,
        reservationId: reservation.id,
        settlementFee,
      });
    }
  });
}

/**
 * Returns only the URL of the first checkout that was stored. Any other one,
 * from a concurrent or interrupted attempt, is never disclosed and cannot be paid.
 */
async function openCheckout(
  context: ServiceContext,
  details: ReservationDetails,
): Promise<string | null> {
  if (!isPaymentDue(context, details)) {
    return null;
  }
  const findUrl = async (): Promise<string | null> =>
    (await selectCheckout(context.db, 'reservationId', details.reservation.id))
      ?.checkoutUrl ?? null;
  return (await findUrl()) ?? createCheckout(context, details).then(findUrl);
}

/** Null when no payment is due or the processor is unreachable; the borrower can then use startCheckout. */
export async function getCheckoutUrl(
  context: ServiceContext,
  reservationId: string,
): Promise<string | null> {
  return openCheckout(
    context,
    await getReservationDetails(context, reservationId),
  ).catch(ignoreOutage);
}

export async function startCheckout(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<Checkout> {
  const details = await getVisibleReservation(context, caller, reservationId);
  if (details.reservation.borrowerId !== caller.actorId) {
    throw new DomainError(
      'forbidden',
      `Only the borrower pays for reservationId ${reservationId}`,
    );
  }
  const checkoutUrl = await openCheckout(context, details);
  if (!checkoutUrl) {
    throw new DomainError(
      'payment_not_due',
      `reservationId ${reservationId} is paid, cancelled or past its payment deadline`,
    );
  }
  return {checkoutUrl};
}
