import {requireFound} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {
  selectGroup,
  updateGroupRow,
  type GroupLockStrength,
} from './groupQueries';
import type {GroupRow} from './tables';

/** Throws 404 for a deleted group. */
export async function getGroupRow(
  {db}: ServiceContext,
  groupId: string,
): Promise<GroupRow> {
  return requireFound(await selectGroup(db, groupId), `groupId ${groupId}`);
}

/**
 * `no key update` serialises membership changes. `update` is for changing or
 * deleting the group, and `key share` blocks only those two. Throws 404 for a deleted group.
 */
export async function lockGroup(
  {db}: ServiceContext,
  groupId: string,
  lockStrength: GroupLockStrength = 'no key update',
): Promise<GroupRow> {
  return requireFound(
    await selectGroup(db, groupId, lockStrength),
    `groupId ${groupId}`,
  );
}

export function setPayoutAccount(
  {db}: ServiceContext,
  groupId: string,
  account: Pick<GroupRow, 'payoutAccountRef' | 'isPayoutReady'>,
): Promise<void> {
  return updateGroupRow(db, groupId, account);
}
