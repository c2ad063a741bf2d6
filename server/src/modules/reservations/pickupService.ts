import {
  DomainError,
  resolvePickupStart,
  shouldApplyTransition,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import {convertToPeriodColumns, convertToState} from './converters';
import type {ReservationDetails} from './queries';
import {getReservableWindow, loadSchedule} from './scheduleService';
import {lockReservation, saveReservationChange} from './service';
import type {NewReservationRow} from './tables';
import {updateReservation} from './writeQueries';

interface PickupPlan {
  locked: ReservationDetails;
  /** Undefined for a repeat and for a refusal. */
  changes?: Partial<NewReservationRow>;
  refusal?: DomainError;
}

async function planPickup(
  context: ServiceContext,
  reservationId: string,
): Promise<PickupPlan> {
  const locked = await lockReservation(context, reservationId);
  const state = convertToState(locked.reservation);
  if (!shouldApplyTransition('pickup', state)) {
    return {locked};
  }
  const window = {...getReservableWindow(context), end: state.end};
  const schedule = await loadSchedule(
    context,
    state.itemId,
    window,
    reservationId,
  );
  const now = new Date(schedule.now);
  try {
    const interval = {
      start: resolvePickupStart(schedule, state),
      end: state.end,
    };
    return {
      locked,
      changes: {
        ...convertToPeriodColumns(interval, schedule.item),
        status: 'on_loan',
        pickedUpAt: now,
      },
    };
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    if (error.code === 'units_checked_out' && state.start <= schedule.now) {
      await updateReservation(context.db, reservationId, {
        pickupRefusedAt: now,
      });
    }
    return {locked, refusal: error};
  }
}

/**
 * Picks up all of reservationIds, which are in item id order, or none. It runs
 * its own transaction, because pickupRefusedAt is committed although the request fails.
 */
export async function pickUpReservations(
  context: ServiceContext,
  reservationIds: string[],
): Promise<void> {
  const refusal = await runTransaction(context, async transactionContext => {
    const plans: PickupPlan[] = [];
    for (const reservationId of reservationIds) {
      plans.push(await planPickup(transactionContext, reservationId));
    }
    const firstRefusal = plans.find(plan => plan.refusal)?.refusal;
    for (const {locked, changes} of plans) {
      if (changes && !firstRefusal) {
        await saveReservationChange(
          transactionContext,
          locked,
          'pickedUp',
          changes,
        );
      }
    }
    return firstRefusal;
  });
  if (refusal) {
    throw refusal;
  }
}
