import {
  addDays,
  createRefusal,
  createTransitionError,
  DEFAULT_REPAIR_DAYS,
  getLocalDate,
  type MessageContent,
  type RepairInput,
  type ReservationAction,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {requireItemAdmin} from '../items/access';
import {addBlockedRange} from '../items/blockedRangeService';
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

/** Blocks the item of a condition report from today. Repeating it has no effect. */
export async function blockForRepair(
  context: ServiceContext,
  caller: Caller,
  locked: ReservationDetails,
  input: RepairInput,
): Promise<ReservationDetails> {
  const {item} = locked;
  requireItemAdmin(caller, [item.ownerGroupId]);
  if (locked.reservation.repairBlockedAt) {
    return locked;
  }
  requireAction(context, caller, locked, 'blockForRepair');
  const now = context.clock.now();
  const startDate = getLocalDate(now.getTime(), item.timeZone);
  const endDate = input.endDate ?? addDays(startDate, DEFAULT_REPAIR_DAYS - 1);
  if (endDate < startDate) {
    throw createRefusal(
      item,
      'end_not_later',
      `endDate ${endDate} precedes ${startDate}`,
      {field: 'endDate'},
    );
  }
  await addBlockedRange(context, item.id, {...input, startDate, endDate});
  const reservation = await updateReservation(
    context.db,
    locked.reservation.id,
    {repairBlockedAt: now},
  );
  return {...locked, reservation};
}
