import {
  DomainError,
  hasPermission,
  type GroupAction,
  type Locale,
  type Role,
} from '@lendcrate/domain';

export interface CallerMembership {
  id: string;
  groupId: string;
  role: Role;
}

/** Resolved from the access token on every request. */
export interface Caller {
  /** userId, or the membership id of a card. */
  actorId: string;
  userId: string | null;
  displayName: string;
  email: string | null;
  locale: Locale;
  /** Every membership that is not revoked. A card has exactly one. */
  memberships: CallerMembership[];
}

export interface AccountCaller extends Caller {
  userId: string;
  email: string;
}

export function findMembership(
  caller: Caller,
  groupId: string,
): CallerMembership | undefined {
  return caller.memberships.find(membership => membership.groupId === groupId);
}

export function hasGroupPermission(
  caller: Caller,
  groupIds: string | readonly string[],
  action: GroupAction,
): boolean {
  return [groupIds]
    .flat()
    .some(groupId =>
      hasPermission(findMembership(caller, groupId)?.role, action),
    );
}

/**
 * Returns the caller's first membership in groupIds that permits action.
 * Throws 404 when the caller is in none of them, and 403 when no role suffices.
 */
export function requireGroupPermission(
  caller: Caller,
  groupIds: string | readonly string[],
  action: GroupAction,
): CallerMembership {
  const memberships = [groupIds]
    .flat()
    .flatMap(groupId => findMembership(caller, groupId) ?? []);
  const permitted = memberships.find(({role}) => hasPermission(role, action));
  if (permitted) {
    return permitted;
  }
  const [membership] = memberships;
  throw membership
    ? new DomainError(
        'forbidden',
        `role ${membership.role} does not permit ${action} in groupId ${membership.groupId}`,
      )
    : new DomainError('not_found', 'The resource was not found');
}
