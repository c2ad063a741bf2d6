import {DomainError} from '../common/errors';
import {
  CHECKED_OUT_STATUSES,
  UPCOMING_STATUSES,
  type ReservationStatus,
} from './constants';
import type {ReservationState} from './types';

export type Transition =
  'pay' | 'pickup' | 'return' | 'confirm' | 'reject' | 'cancel' | 'extend';

/** from: where the transition applies. completed: where it has happened, so a repeat has no effect. */
const TRANSITIONS: Record<
  Transition,
  Record<'from' | 'completed', readonly ReservationStatus[]>
> = {
  pay: {
    from: ['pending_payment'],
    completed: ['reserved', ...CHECKED_OUT_STATUSES, 'returned'],
  },
  pickup: {
    from: ['reserved'],
    completed: [...CHECKED_OUT_STATUSES, 'returned'],
  },
  return: {
    from: ['on_loan', 'overdue'],
    completed: ['returned_pending', 'returned'],
  },
  confirm: {from: ['returned_pending'], completed: ['returned']},
  reject: {from: ['returned_pending'], completed: ['on_loan', 'overdue']},
  cancel: {from: UPCOMING_STATUSES, completed: ['cancelled']},
  extend: {from: ['reserved', 'on_loan', 'overdue'], completed: []},
};

export function canApplyTransition(
  transition: Transition,
  status: ReservationStatus,
): boolean {
  return TRANSITIONS[transition].from.includes(status);
}

/** Returns false for a repeat, and throws a 409 for a transition that status does not allow. */
export function shouldApplyTransition(
  transition: Transition,
  {id, status}: Pick<ReservationState, 'id' | 'status'>,
): boolean {
  if (TRANSITIONS[transition].completed.includes(status)) {
    return false;
  }
  if (!canApplyTransition(transition, status)) {
    throw createTransitionError(transition, {id, status});
  }
  return true;
}

export function createTransitionError(
  action: string,
  {id, status}: Pick<ReservationState, 'id' | 'status'>,
): DomainError {
  return new DomainError(
    'invalid_transition',
    `${action} is not allowed in status ${status} for reservationId ${id}`,
    {
      details: {status},
    },
  );
}

interface UserReturnSettings {
  userReturn: boolean | null;
  userReturnDefault: boolean;
}

export function getEffectiveUserReturn({
  userReturn,
  userReturnDefault,
}: UserReturnSettings): boolean {
  return userReturn ?? userReturnDefault;
}

/** isOwn is false when an admin takes the item back for the borrower, which needs no confirmation. */
export function getStatusAfterReturn(
  settings: UserReturnSettings & {isOwn: boolean},
): ReservationStatus {
  return getEffectiveUserReturn(settings) || !settings.isOwn
    ? 'returned'
    : 'returned_pending';
}

/** The status of a loan that the borrower holds. */
export function getLoanStatus(end: number, now: number): ReservationStatus {
  return end <= now ? 'overdue' : 'on_loan';
}
