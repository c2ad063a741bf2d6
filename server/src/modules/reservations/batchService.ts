import {randomUUID} from 'node:crypto';
import {
  createTransitionError,
  parsePeriod,
  requireFound,
  requireFreeItem,
  type ReservationBatch,
  type ReservationBatchInput,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {canViewReservation, createBorrower} from './access';
import {convertToReservation} from './converters';
import {evaluateRequest, reserveLockedItem} from './creationService';
import {pickUpReservations} from './pickupService';
import {listBatchDetails} from './queries';
import {returnLoan} from './returnService';
import {
  getPeriodWindow,
  loadVisibleSchedule,
  lockSchedule,
} from './scheduleService';
import {lockReservation} from './service';

/** An owner group's admin sees only the reservations of that group's items. */
export async function getBatch(
  context: ServiceContext,
  caller: Caller,
  batchId: string,
): Promise<ReservationBatch> {
  const reservations = (await listBatchDetails(context.db, batchId))
    .filter(({reservation}) => canViewReservation(caller, reservation))
    .map(details => convertToReservation(context, caller, details));
  requireFound(reservations[0], `batchId ${batchId}`);
  return {id: batchId, reservations};
}

export async function checkBatch(
  context: ServiceContext,
  caller: Caller,
  input: ReservationBatchInput,
): Promise<void> {
  const period = parsePeriod(input);
  for (const {itemId, qty} of input.items) {
    const schedule = await loadVisibleSchedule(
      context,
      caller,
      {itemId, groupId: input.groupId},
      getPeriodWindow(period),
    );
    requireFreeItem(schedule.item);
    await evaluateRequest(context, schedule, {period, qty});
  }
}

/** Items are locked in id order, so concurrent batches cannot deadlock. A refusal rolls all of them back. */
export async function createBatch(
  context: ServiceContext,
  caller: Caller,
  input: ReservationBatchInput,
): Promise<ReservationBatch> {
  const period = parsePeriod(input);
  const borrower = createBorrower(caller, input.groupId);
  const batchId = randomUUID();
  for (const {itemId, qty} of input.items.toSorted((left, right) =>
    left.itemId < right.itemId ? -1 : 1,
  )) {
    const schedule = await lockSchedule(
      context,
      borrower,
      itemId,
      getPeriodWindow(period),
    );
    requireFreeItem(schedule.item);
    await reserveLockedItem(context, schedule, {period, qty, batchId});
  }
  return getBatch(context, caller, batchId);
}

/** Skips reservations that were cancelled or, for a return, never picked up. Throws a 409 when none remains. */
function selectReservationIds(
  {id, reservations}: ReservationBatch,
  transition: 'pickup' | 'return',
): string[] {
  const selected = reservations.filter(({status, pickedUpAt}) =>
    transition === 'pickup' ? status !== 'cancelled' : pickedUpAt !== null,
  );
  if (selected.length === 0) {
    throw createTransitionError(
      transition,
      requireFound(reservations[0], `batchId ${id}`),
    );
  }
  return selected.map(reservation => reservation.id);
}

export async function pickUpBatch(
  context: ServiceContext,
  caller: Caller,
  batchId: string,
): Promise<ReservationBatch> {
  const batch = await getBatch(context, caller, batchId);
  await pickUpReservations(context, selectReservationIds(batch, 'pickup'));
  return getBatch(context, caller, batchId);
}

export async function returnBatch(
  context: ServiceContext,
  caller: Caller,
  batchId: string,
): Promise<ReservationBatch> {
  const batch = await getBatch(context, caller, batchId);
  for (const reservationId of selectReservationIds(batch, 'return')) {
    await returnLoan(context, await lockReservation(context, reservationId));
  }
  return getBatch(context, caller, batchId);
}
