import {randomUUID} from 'node:crypto';
import {
  getLocalDate,
  requireFound,
  type Group,
  type GroupInput,
  type GroupUpdate,
  type Page,
  type PageQuery,
} from '@lendcrate/domain';
import type {AccountCaller, Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {buildPage} from '../../database/pagination';
import * as queries from './groupQueries';
import {getGroupRow, lockGroup} from './groupRowService';
import {addUserMembership, revokeAllMemberships} from './membershipService';

function convertGroupRow(
  {config}: ServiceContext,
  {group, membership, memberCount}: queries.JoinedGroupRow,
): Group {
  return {
    id: group.id,
    name: group.name,
    timeZone: group.timeZone,
    currency: group.currency,
    userReturnDefault: group.userReturnDefault,
    role: membership.role,
    membershipId: membership.id,
    memberCount,
    memberLimit: config.memberLimit,
  };
}

export async function listGroups(
  context: ServiceContext,
  caller: Caller,
  page: PageQuery,
): Promise<Page<Group>> {
  const rows = await queries.selectJoinedGroups(
    context.db,
    caller.actorId,
    page,
  );
  return buildPage(
    rows,
    page.limit,
    ({membership}) => [membership.createdAt, membership.id],
    row => convertGroupRow(context, row),
  );
}

export async function getGroup(
  context: ServiceContext,
  caller: Caller,
  groupId: string,
): Promise<Group> {
  const [row] = await queries.selectJoinedGroups(context.db, caller.actorId, {
    groupId,
    limit: 1,
  });
  return convertGroupRow(context, requireFound(row, `groupId ${groupId}`));
}

export async function createGroup(
  context: ServiceContext,
  caller: AccountCaller,
  input: GroupInput,
): Promise<Group> {
  const groupId = randomUUID();
  await queries.insertGroup(context.db, {
    ...input,
    id: groupId,
    createdAt: context.clock.now(),
  });
  await addUserMembership(context, {
    groupId,
    userId: caller.userId,
    role: 'admin',
  });
  return getGroup(context, caller, groupId);
}

export async function updateGroup(
  context: ServiceContext,
  caller: Caller,
  groupId: string,
  update: GroupUpdate,
): Promise<Group> {
  const group = await lockGroup(context, groupId, 'update');
  const changedEntries = Object.entries(update).filter(
    ([field, value]) => group[field as keyof GroupUpdate] !== value,
  );
  if (changedEntries.length > 0) {
    const changes: GroupUpdate = Object.fromEntries(changedEntries);
    await publishEvent(context, 'groupUpdating', {group, changes});
    await queries.updateGroupRow(context.db, groupId, changes);
  }
  return getGroup(context, caller, groupId);
}

/** The row stays, because loan and payment records refer to it. */
export async function deleteGroup(
  context: ServiceContext,
  groupId: string,
): Promise<void> {
  const group = await lockGroup(context, groupId, 'update');
  await publishEvent(context, 'groupDeleting', {group});
  await revokeAllMemberships(context, groupId);
  await queries.updateGroupRow(context.db, groupId, {
    deletedAt: context.clock.now(),
  });
}

/** The current date in the timeZone of groupId. */
export async function getGroupToday(
  context: ServiceContext,
  groupId: string,
): Promise<string> {
  const {timeZone} = await getGroupRow(context, groupId);
  return getLocalDate(context.clock.now().getTime(), timeZone);
}
