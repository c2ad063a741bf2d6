import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import type {ReservationDetails} from './queries';
import {listExpiredIds} from './statusQueries';
import {
  cancelLockedReservation,
  lockReservation,
  saveReservationChange,
} from './service';

/** One transaction per reservation, so a lock is held briefly and a failure delays no other reservation. */
async function expireReservations(
  context: ServiceContext,
  status: 'reserved' | 'on_loan',
  applyChange: (
    context: ServiceContext,
    locked: ReservationDetails,
  ) => Promise<unknown>,
): Promise<void> {
  const now = context.clock.now();
  for (const reservationId of await listExpiredIds(context.db, status, now)) {
    await runTransaction(context, async transactionContext => {
      const locked = await lockReservation(transactionContext, reservationId);
      // A request or another process can have changed it since it was listed.
      if (
        locked.reservation.status === status &&
        locked.reservation.endAt <= now
      ) {
        await applyChange(transactionContext, locked);
      }
    }).catch((err: unknown) =>
      context.logger.error(
        {err, reservationId, status},
        'Reservation expiry failed',
      ),
    );
  }
}

export function markOverdueLoans(context: ServiceContext): Promise<void> {
  return expireReservations(context, 'on_loan', (transactionContext, locked) =>
    saveReservationChange(transactionContext, locked, 'markedOverdue', {
      status: 'overdue',
    }),
  );
}

export function cancelNoShowReservations(
  context: ServiceContext,
): Promise<void> {
  return expireReservations(context, 'reserved', (transactionContext, locked) =>
    cancelLockedReservation(
      transactionContext,
      locked,
      locked.reservation.pickupRefusedAt ? 'unavailable' : 'no_show',
    ),
  );
}
