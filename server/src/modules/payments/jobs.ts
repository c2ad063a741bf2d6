import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import {
  cancelUnpaidReservation,
  listUnpaidReservationIds,
  lockReservation,
} from '../reservations/service';
import {closeCheckout} from './captureService';
import {selectCancelledReservationIds} from './checkoutQueries';
import {ignoreOutage} from './processor';
import {selectDuePaymentIds} from './refundQueries';
import {processRefund} from './refundService';

const CONCURRENCY = 4;

/** An id that fails does not stop the others; the next run selects it again. */
async function processIds(
  {logger}: ServiceContext,
  ids: string[],
  processId: (id: string) => Promise<unknown>,
): Promise<void> {
  const remainingIds = ids.values();
  await Promise.all(
    Array.from({length: CONCURRENCY}, async () => {
      for (const id of remainingIds) {
        await processId(id)
          .catch(ignoreOutage)
          .catch((err: unknown) =>
            logger.error({err, id}, 'Payment job failed'),
          );
      }
    }),
  );
}

/** Cancels also when the processor is unreachable; closeCancelledCheckouts then settles the checkout. */
export async function cancelUnpaidReservations(
  context: ServiceContext,
): Promise<void> {
  await processIds(
    context,
    await listUnpaidReservationIds(context),
    async reservationId => {
      await closeCheckout(context, reservationId).catch(ignoreOutage);
      await runTransaction(context, async transaction =>
        cancelUnpaidReservation(
          transaction,
          await lockReservation(transaction, reservationId),
        ),
      );
    },
  );
}

export async function closeCancelledCheckouts(
  context: ServiceContext,
): Promise<void> {
  await processIds(
    context,
    await selectCancelledReservationIds(context.db),
    reservationId => closeCheckout(context, reservationId),
  );
}

export async function processPendingRefunds(
  context: ServiceContext,
): Promise<void> {
  await processIds(
    context,
    await selectDuePaymentIds(context.db, context.clock.now()),
    paymentId => processRefund(context, paymentId),
  );
}
