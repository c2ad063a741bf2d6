import {
  DomainError,
  requireFound,
  type ActionContext,
  type LendingAccess,
} from '@lendcrate/domain';
import {
  findMembership,
  hasGroupPermission,
  type Caller,
} from '../../core/caller';
import type {RateLimitName} from '../../http/rateLimits';
import {findItemAccess} from '../items/access';
import type {ReservationDetails} from './queries';
import type {ScheduleRow} from './scheduleQueries';
import type {ReservationRow} from './tables';

export interface Borrower {
  /** userId, or the membershipId of a card. */
  id: string;
  userId: string | null;
  /** Null for a non-member. */
  membershipId: string | null;
  /** The group that the reservation belongs to. */
  groupId: string;
  name: string;
}

export function createBorrower(caller: Caller, groupId: string): Borrower {
  return {
    id: caller.actorId,
    userId: caller.userId,
    membershipId: findMembership(caller, groupId)?.id ?? null,
    groupId,
    name: caller.displayName,
  };
}

/** The caller as a member of a group that lists the item, or else as a non-member. Throws 404 for neither. */
export function identifyBorrower(
  caller: Caller,
  {item, groupNamesById}: ScheduleRow,
  access: LendingAccess,
): Borrower {
  // The owner group takes precedence. It stops listing the item only when it is deleted.
  const groupIds = [item.ownerGroupId, ...Object.keys(groupNamesById)];
  const itemAccess = findItemAccess(
    caller,
    {...item, groupIds},
    {...access, includeArchived: true},
  );
  return createBorrower(
    caller,
    requireFound(itemAccess, `itemId ${item.id}`).groupId,
  );
}

function canManageReservation(
  caller: Caller,
  reservation: ReservationRow,
): boolean {
  return hasGroupPermission(
    caller,
    [reservation.groupId, reservation.ownerGroupId],
    'manageLoans',
  );
}

export function getReservationAccess(
  caller: Caller,
  {reservation, item}: ReservationDetails,
): ActionContext['access'] {
  const isManager = canManageReservation(caller, reservation);
  return {
    isOwn: reservation.borrowerId === caller.actorId,
    isManager,
    isAccessRevoked:
      !isManager &&
      !findMembership(caller, reservation.groupId) &&
      (reservation.borrowerMembershipId !== null || !item.allowNonMembers),
    canEditItem: hasGroupPermission(
      caller,
      reservation.ownerGroupId,
      'manageItems',
    ),
  };
}

export function canViewReservation(
  caller: Caller,
  reservation: ReservationRow,
): boolean {
  return (
    reservation.borrowerId === caller.actorId ||
    canManageReservation(caller, reservation)
  );
}

/** Throws 404 unless the caller is the borrower or a manager. */
export function requireReservationAccess(
  caller: Caller,
  reservation: ReservationRow,
): void {
  if (!canViewReservation(caller, reservation)) {
    throw new DomainError(
      'not_found',
      `reservationId ${reservation.id} was not found`,
    );
  }
}

export function requireManager(
  caller: Caller,
  reservation: ReservationRow,
): void {
  if (!canManageReservation(caller, reservation)) {
    throw new DomainError(
      'forbidden',
      `actorId ${caller.actorId} does not manage reservationId ${reservation.id}`,
    );
  }
}

/** Counts requests whose qrCode opens no item. */
export function selectFailureLimit({
  qrCode,
}: LendingAccess): RateLimitName | undefined {
  return qrCode === undefined ? undefined : 'typedCodeFailures';
}
