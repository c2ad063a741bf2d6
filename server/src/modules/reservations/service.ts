import {
  requireFound,
  shouldApplyTransition,
  type CancelReason,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {requireReservationAccess} from './access';
import type {ReservationChangeAction} from './events';
import {lockReservedItem} from './lockQueries';
import {findReservationDetails, type ReservationDetails} from './queries';
import {listExpiredIds} from './statusQueries';
import type {NewReservationRow} from './tables';
import {updateReservation} from './writeQueries';

export {requireManager} from './access';
export {getLocalPeriod} from './converters';
export type {ReservationDetails};

/** Reads without a lock and without a permission check. */
export async function getReservationDetails(
  context: ServiceContext,
  reservationId: string,
): Promise<ReservationDetails> {
  return requireFound(
    await findReservationDetails(context.db, reservationId),
    `reservationId ${reservationId}`,
  );
}

/** Reads without a lock. Throws 404 unless the caller is the borrower or a manager. */
export async function getVisibleReservation(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<ReservationDetails> {
  const details = await getReservationDetails(context, reservationId);
  requireReservationAccess(caller, details.reservation);
  return details;
}

/** Locks the reservation's item until the transaction of context ends. Every change starts here. */
export async function lockReservation(
  context: ServiceContext,
  reservationId: string,
): Promise<ReservationDetails> {
  await lockReservedItem(context.db, reservationId);
  return getReservationDetails(context, reservationId);
}

/** Writes changes to a locked reservation and publishes reservationChanged. */
export async function saveReservationChange(
  context: ServiceContext,
  locked: ReservationDetails,
  action: ReservationChangeAction,
  changes: Partial<NewReservationRow>,
): Promise<ReservationDetails> {
  const reservation = await updateReservation(
    context.db,
    locked.reservation.id,
    changes,
  );
  await publishEvent(context, 'reservationChanged', {
    action,
    reservation,
    previous: locked.reservation,
    item: locked.item,
  });
  return {...locked, reservation};
}

/** Has no effect on a cancelled reservation, and throws a 409 for one that was picked up. */
export async function cancelLockedReservation(
  context: ServiceContext,
  locked: ReservationDetails,
  cancelReason: CancelReason,
): Promise<ReservationDetails> {
  if (!shouldApplyTransition('cancel', locked.reservation)) {
    return locked;
  }
  return saveReservationChange(context, locked, 'cancelled', {
    status: 'cancelled',
    cancelReason,
    closedAt: context.clock.now(),
  });
}

/** Has no effect on a paid reservation, and throws a 409 for a cancelled one. */
export async function markReservationPaid(
  context: ServiceContext,
  locked: ReservationDetails,
  {paymentId, paidAt}: {paymentId: string; paidAt: Date},
): Promise<ReservationDetails> {
  if (!shouldApplyTransition('pay', locked.reservation)) {
    return locked;
  }
  return saveReservationChange(context, locked, 'paid', {
    status: 'reserved',
    paymentId,
    paidAt,
  });
}

/** Has no effect unless status is pending_payment. */
export async function cancelUnpaidReservation(
  context: ServiceContext,
  locked: ReservationDetails,
): Promise<ReservationDetails> {
  return locked.reservation.status === 'pending_payment'
    ? cancelLockedReservation(context, locked, 'unpaid')
    : locked;
}

/** The pending_payment reservations whose paymentDeadline has passed, oldest first. */
export function listUnpaidReservationIds({
  db,
  clock,
}: ServiceContext): Promise<string[]> {
  return listExpiredIds(db, 'pending_payment', clock.now());
}
