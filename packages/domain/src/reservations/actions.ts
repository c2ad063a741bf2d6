import {DAY_MS} from '../time/calendarDates';
import {RESERVATION_ACTIONS, type ReservationAction} from './constants';
import {isFreeReservation} from './fees';
import {canApplyTransition} from './transitions';
import type {ReservationState} from './types';

/** How long after a return its condition can be reported. */
const CONDITION_REPORT_WINDOW_MS = DAY_MS;

export interface ActionContext {
  reservation: ReservationState & {
    returnedAt: Date | null;
    conditionNote: string | null;
    repairBlockedAt: Date | null;
  };
  item: {price: number | null; isArchived: boolean};
  /** The caller is the borrower, a manager, or both. */
  access: {
    isOwn: boolean;
    isManager: boolean;
    canEditItem: boolean;
    /** The borrower's membership has ended, or the item no longer admits non-members. They can still return the loan. */
    isAccessRevoked: boolean;
  };
  now: number;
}

/** The actions that the status and the caller's role allow. Availability is checked when one is taken. */
export function listReservationActions({
  reservation,
  item,
  access,
  now,
}: ActionContext): ReservationAction[] {
  const {status, returnedAt, conditionNote} = reservation;
  const canReserve =
    access.isOwn && !access.isAccessRevoked && !item.isArchived;
  const isExtensible = canApplyTransition('extend', status);
  const isFree = isFreeReservation(reservation, item);
  // Starting early would add paid days, or stretch an hourly loan over midnight.
  const isTooEarly = reservation.isHourly
    ? now < reservation.start - DAY_MS
    : reservation.fee > 0 && now < reservation.start;
  const isAllowed: Record<ReservationAction, boolean> = {
    pay: access.isOwn && canApplyTransition('pay', status),
    pickup:
      canApplyTransition('pickup', status) &&
      !isTooEarly &&
      now < reservation.end,
    return: canApplyTransition('return', status),
    confirm: access.isManager && canApplyTransition('confirm', status),
    reject: access.isManager && canApplyTransition('reject', status),
    cancel: canApplyTransition('cancel', status),
    extend: isExtensible && isFree && !access.isAccessRevoked,
    reserveFollowOn: canReserve && isExtensible && !isFree,
    reserveAgain:
      canReserve && (status === 'returned' || status === 'cancelled'),
    reportCondition:
      conditionNote === null &&
      returnedAt !== null &&
      now < returnedAt.getTime() + CONDITION_REPORT_WINDOW_MS,
    blockForRepair:
      access.canEditItem &&
      !item.isArchived &&
      conditionNote !== null &&
      reservation.repairBlockedAt === null,
  };
  return RESERVATION_ACTIONS.filter(action => isAllowed[action]);
}
