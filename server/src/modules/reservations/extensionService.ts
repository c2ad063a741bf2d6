import {
  canApplyTransition,
  convertToLocalPeriod,
  createTransitionError,
  DomainError,
  getLoanStatus,
  proposeExtendedPeriod,
  resolveExtendedEnd,
  type ExtensionOptions,
  type LoanEnd,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {getReservationAccess} from './access';
import {
  convertToPeriodColumns,
  convertToReservation,
  convertToState,
} from './converters';
import type {ReservationDetails} from './queries';
import {
  getReservableWindow,
  loadSchedule,
  type Schedule,
} from './scheduleService';
import {getVisibleReservation, saveReservationChange} from './service';
import type {ReservationRow} from './tables';

function loadScheduleAfter(
  context: ServiceContext,
  {id, itemId, endAt}: ReservationRow,
): Promise<Schedule> {
  return loadSchedule(
    context,
    itemId,
    {...getReservableWindow(context), start: endAt.getTime()},
    id,
  );
}

export async function getExtensionOptions(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<ExtensionOptions> {
  const details = await getVisibleReservation(context, caller, reservationId);
  const {reservation} = details;
  if (
    !convertToReservation(context, caller, details).actions.includes('extend')
  ) {
    return {longestPeriod: null};
  }
  const period = proposeExtendedPeriod(
    await loadScheduleAfter(context, reservation),
    convertToState(reservation),
  );
  return {longestPeriod: period && convertToLocalPeriod(period)};
}

export async function extendReservation(
  context: ServiceContext,
  caller: Caller,
  locked: ReservationDetails,
  loanEnd: LoanEnd,
): Promise<ReservationDetails> {
  const state = convertToState(locked.reservation);
  if (getReservationAccess(caller, locked).isAccessRevoked) {
    throw new DomainError(
      'forbidden',
      `actorId ${caller.actorId} no longer has access to itemId ${state.itemId}`,
    );
  }
  if (!canApplyTransition('extend', state.status)) {
    throw createTransitionError('extend', state);
  }
  const schedule = await loadScheduleAfter(context, state);
  const end = resolveExtendedEnd(schedule, state, loanEnd);
  if (end === state.end) {
    return locked;
  }
  return saveReservationChange(context, locked, 'extended', {
    ...convertToPeriodColumns({start: state.start, end}, schedule.item),
    status:
      state.status === 'overdue'
        ? getLoanStatus(end, schedule.now)
        : state.status,
  });
}
