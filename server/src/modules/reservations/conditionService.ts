import {
  createTransitionError,
  type MessageContent,
  type ReservationAction,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {convertToReservation} from './converters';
import type {ReservationDetails} from './queries';
import {updateReservation} from './writeQueries';

function requireAction(
  context: ServiceContext,
  caller: Caller,
  locked: ReservationDetails,
  action: ReservationAction,
): void {
  if (!convertToReservation(context, caller, locked).actions.includes(action)) {
    throw createTransitionError(action, locked.reservation);
  }
}

/** A reservation takes one report. Repeating it has no effect, and a different one is a 409. */
export async function reportCondition(
  context: ServiceContext,
  caller: Caller,
  locked: ReservationDetails,
  message: MessageContent,
): Promise<ReservationDetails> {
  if (locked.reservation.conditionNote === message.text) {
    return locked;
  }
  requireAction(context, caller, locked, 'reportCondition');
  const reservation = await updateReservation(
    context.db,
    locked.reservation.id,
    {conditionNote: message.text},
  );
  await publishEvent(context, 'conditionReported', {
    reservation,
    item: locked.item,
    message,
  });
  return {...locked, reservation};
}
