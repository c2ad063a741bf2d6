import {
  DomainError,
  requireFound,
  type Member,
  type Page,
  type PageQuery,
  type RoleUpdate,
} from '@lendcrate/domain';
import {requireGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {buildPage} from '../../database/pagination';
import {lockActiveUser} from '../accounts/userService';
import {revokeActorSessions} from '../auth/sessionService';
import {lockGroup} from './groupRowService';
import {deleteGroupInvitations} from './invitationQueries';
import * as queries from './membershipQueries';
import type {MembershipRow} from './tables';

const REVOKED_VALUES = {
  revoked: true,
  cardTokenHash: null,
  encryptedCardToken: null,
};

function convertMemberRow(row: queries.MemberRow): Member {
  return {...row, createdAt: row.createdAt.toISOString()};
}

export async function listMembers(
  {db}: ServiceContext,
  groupId: string,
  page: PageQuery,
): Promise<Page<Member>> {
  const rows = await queries.selectMembers(db, {groupId}, page);
  return buildPage(
    rows,
    page.limit,
    row => [row.createdAt, row.id],
    convertMemberRow,
  );
}

/** Locks the group and returns how many more memberships it can hold. */
export async function lockMemberCapacity(
  context: ServiceContext,
  groupId: string,
): Promise<number> {
  await lockGroup(context, groupId);
  return Math.max(
    0,
    context.config.memberLimit -
      (await queries.countActiveMemberships(context.db, {groupId})),
  );
}

/** Adds all of entries, or throws member_limit_reached. Members are listed in the order of entries. */
export async function addMemberships(
  context: ServiceContext,
  groupId: string,
  entries: Omit<queries.NewMembership, 'groupId' | 'createdAt'>[],
): Promise<MembershipRow[]> {
  if (entries.length === 0) {
    return [];
  }
  if (entries.length > (await lockMemberCapacity(context, groupId))) {
    throw new DomainError('member_limit_reached', 'Member limit reached', {
      details: {memberLimit: context.config.memberLimit},
    });
  }
  const nowMs = context.clock.now().getTime();
  const rows = await queries.upsertMemberships(
    context.db,
    entries.map((entry, index) => ({
      ...entry,
      groupId,
      createdAt: new Date(nowMs + index),
    })),
  );
  for (const membership of rows) {
    await publishEvent(context, 'membershipChanged', {
      action: membership.role === 'card' ? 'card_issued' : 'joined',
      membership,
    });
  }
  return rows;
}

/** Changes nothing when the user is already a member. */
export async function addUserMembership(
  context: ServiceContext,
  {groupId, userId, role}: RoleUpdate & {groupId: string; userId: string},
): Promise<void> {
  await lockActiveUser(context, userId);
  await lockGroup(context, groupId);
  if (
    (await queries.countActiveMemberships(context.db, {groupId, userId})) === 0
  ) {
    await addMemberships(context, groupId, [{userId, role}]);
  }
}

async function getActiveMembership(
  {db}: ServiceContext,
  id: string,
): Promise<MembershipRow> {
  const [membership] = await queries.selectActiveMemberships(db, {id});
  return requireFound(membership, `membershipId ${id}`);
}

/** Takes the group lock and then reads the admins, so concurrent changes cannot each leave the other as the last. */
async function requireOtherAdmin(
  context: ServiceContext,
  {id, groupId}: MembershipRow,
): Promise<void> {
  const group = await lockGroup(context, groupId);
  const admins = await queries.selectActiveMemberships(context.db, {
    groupId,
    role: 'admin',
  });
  if (admins.every(admin => admin.id === id)) {
    throw new DomainError(
      'last_admin',
      `membershipId ${id} is the last admin of groupId ${groupId}`,
      {details: {groupName: group.name}},
    );
  }
}

export async function changeRole(
  context: ServiceContext,
  caller: Caller,
  id: string,
  {role}: RoleUpdate,
): Promise<Member> {
  const current = await getActiveMembership(context, id);
  requireGroupPermission(caller, current.groupId, 'manageMembers');
  if (current.role === 'card') {
    throw new DomainError(
      'card_role_fixed',
      `membershipId ${id} is a card and cannot have role ${role}`,
    );
  }
  if (role !== 'admin') {
    await requireOtherAdmin(context, current);
  }
  const [membership] = await queries.updateActiveMemberships(
    context.db,
    {id},
    {role},
  );
  if (membership && role !== current.role) {
    await publishEvent(context, 'membershipChanged', {
      action: 'role_changed',
      membership,
    });
  }
  const [member] = await queries.selectMembers(context.db, {id}, {limit: 1});
  return convertMemberRow(requireFound(member, `membershipId ${id}`));
}

async function revokeMembership(
  context: ServiceContext,
  current: MembershipRow,
  action: 'left' | 'removed',
): Promise<void> {
  await requireOtherAdmin(context, current);
  const [membership] = await queries.updateActiveMemberships(
    context.db,
    {id: current.id},
    REVOKED_VALUES,
  );
  if (!membership) {
    return;
  }
  if (membership.role === 'card') {
    await revokeActorSessions(context, [membership.id]);
  } else if (action === 'removed') {
    // The removed user could otherwise rejoin with a link that they still hold.
    await deleteGroupInvitations(context.db, membership.groupId);
  }
  await publishEvent(context, 'membershipChanged', {action, membership});
}

/** Leaves the group, removes a member or revokes a card. */
export async function endMembership(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<void> {
  const membership = await getActiveMembership(context, id);
  const isOwn = caller.memberships.some(own => own.id === id);
  requireGroupPermission(
    caller,
    membership.groupId,
    isOwn ? 'leaveGroup' : 'manageMembers',
  );
  await revokeMembership(context, membership, isOwn ? 'left' : 'removed');
}

export async function leaveAllGroups(
  context: ServiceContext,
  userId: string,
): Promise<void> {
  for (const membership of await queries.selectActiveMemberships(context.db, {
    userId,
  })) {
    await revokeMembership(context, membership, 'left');
  }
}

/** Part of deleting the group, so the last-admin rule does not apply. */
export async function revokeAllMemberships(
  context: ServiceContext,
  groupId: string,
): Promise<void> {
  const rows = await queries.updateActiveMemberships(
    context.db,
    {groupId},
    REVOKED_VALUES,
  );
  await revokeActorSessions(
    context,
    rows.filter(row => row.role === 'card').map(row => row.id),
  );
  await deleteGroupInvitations(context.db, groupId);
}
