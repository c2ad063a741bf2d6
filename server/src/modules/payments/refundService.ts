import {HOUR_MS, MINUTE_MS, requireFound} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {runTransaction} from '../../database/transaction';
import type {RefundOutcome} from '../../gateways/PaymentGateway';
import {getReservationDetails} from '../reservations/service';
import {selectPayment} from './paymentQueries';
import {requirePaymentGateway} from './processor';
import * as queries from './refundQueries';
import type {PaymentRow, RefundRow} from './tables';

const LEASE_MS = MINUTE_MS;
const POLL_INTERVAL_MS = HOUR_MS;

async function getPayment(
  {db}: ServiceContext,
  paymentId: string,
): Promise<PaymentRow> {
  const details = await selectPayment(db, 'id', paymentId);
  return requireFound(details, `paymentId ${paymentId}`).payment;
}

/** requested is the row as it was before the processor was called. A refund can fail after it succeeded, but never the reverse. */
function saveOutcome(
  context: ServiceContext,
  requested: RefundRow,
  outcome: RefundOutcome,
): Promise<void> {
  const {paymentId} = requested;
  return runTransaction(context, async transaction => {
    const current = await queries.lockRefund(transaction.db, paymentId);
    const isProgress =
      current?.status === 'pending' ||
      (current?.status === 'succeeded' && outcome.status === 'failed');
    if (!isProgress || current.refundRef !== requested.refundRef) {
      return;
    }
    await queries.updateRefund(transaction.db, paymentId, {
      ...outcome,
      nextAttemptAt: new Date(context.clock.now().getTime() + POLL_INTERVAL_MS),
    });
    if (outcome.status !== 'pending') {
      const payment = await getPayment(transaction, paymentId);
      const {reservation, item} = await getReservationDetails(
        transaction,
        payment.reservationId,
      );
      await publishEvent(transaction, 'refundChanged', {
        status: outcome.status,
        payment,
        reservation,
        item,
      });
    }
  });
}

/** Submits a due refund, or polls one that the processor has accepted, in case its webhook is lost. */
export async function processRefund(
  context: ServiceContext,
  paymentId: string,
): Promise<void> {
  const gateway = requirePaymentGateway(context);
  const now = context.clock.now();
  const refund = await queries.claimRefund(
    context.db,
    paymentId,
    now,
    new Date(now.getTime() + LEASE_MS),
  );
  if (!refund) {
    return;
  }
  const outcome = refund.refundRef
    ? await gateway.getRefund(refund.refundRef)
    : await gateway.refundPayment({
        ...(await getPayment(context, paymentId)),
        idempotencyKey: `refund-${paymentId}-${refund.attemptCount}`,
      });
  await saveOutcome(context, refund, outcome);
}

/** Reads the refund's current state, because webhooks arrive out of order. */
export async function syncRefund(
  context: ServiceContext,
  refundRef: string,
): Promise<void> {
  const refund = await queries.selectRefundByRef(context.db, refundRef);
  if (refund) {
    await saveOutcome(
      context,
      refund,
      await requirePaymentGateway(context).getRefund(refundRef),
    );
  }
}
