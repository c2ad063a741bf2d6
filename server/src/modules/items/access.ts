import {DomainError, requireFound} from '@lendcrate/domain';
import {
  findMembership,
  hasGroupPermission,
  type Caller,
  type CallerMembership,
} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {lockGroup} from '../groups/groupRowService';
import type {GroupRow} from '../groups/tables';
import {lockItemRow, selectItem, type ItemWithGroups} from './itemQueries';

export type {ItemWithGroups};

export interface ItemAccessOptions {
  /** Accepts only a membership of this group. */
  groupId?: string;
  /** Admits an account that is in none of the item's groups, if allowNonMembers is set. */
  qrCode?: string;
  /** Applies to members only. */
  includeArchived?: boolean;
}

type AccessFields = Pick<
  ItemWithGroups,
  'groupIds' | 'ownerGroupId' | 'allowNonMembers' | 'archivedAt' | 'qrCode'
>;

export interface ItemAccess<Item = ItemWithGroups> {
  item: Item;
  /** The membership's group, or the owner group for a non-member. */
  groupId: string;
  membership: CallerMembership | null;
}

/** Throws 404 unless the caller can see the item. */
export async function requireItemAccess(
  {db}: ServiceContext,
  caller: Caller,
  itemId: string,
  options: ItemAccessOptions = {},
): Promise<ItemAccess> {
  const item = await selectItem(db, itemId);
  return requireFound(
    item && findItemAccess(caller, item, options),
    `itemId ${itemId}`,
  );
}

export function findItemAccess<Item extends AccessFields>(
  caller: Caller,
  item: Item,
  {groupId, qrCode, includeArchived}: ItemAccessOptions,
): ItemAccess<Item> | undefined {
  const [membership] = item.groupIds
    .filter(id => groupId === undefined || id === groupId)
    .flatMap(id => findMembership(caller, id) ?? []);
  if (membership && (includeArchived || !item.archivedAt)) {
    return {item, groupId: membership.groupId, membership};
  }
  if (
    caller.userId &&
    item.allowNonMembers &&
    !item.archivedAt &&
    qrCode === item.qrCode
  ) {
    return {item, groupId: item.ownerGroupId, membership: null};
  }
  return undefined;
}

/** The read is a second statement, because one that waited for a lock keeps its old snapshot. */
export async function lockItem(
  {db}: ServiceContext,
  itemId: string,
): Promise<ItemWithGroups> {
  await lockItemRow(db, itemId);
  return requireFound(await selectItem(db, itemId), `itemId ${itemId}`);
}

/** Throws 403 unless the caller is an admin of one of groupIds. The caller must already have access to the item. */
export function requireItemAdmin(caller: Caller, groupIds: string[]): void {
  if (!hasGroupPermission(caller, groupIds, 'manageItems')) {
    throw new DomainError(
      'forbidden',
      `manageItems requires the admin role in groupId ${groupIds.join(' or ')}`,
    );
  }
}

/** Locks an item for an admin of its owner group, and holds off changes to that group's currency and time zone. */
export async function lockEditableItem(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
): Promise<{item: ItemWithGroups; ownerGroup: GroupRow}> {
  const {item} = await requireItemAccess(context, caller, itemId, {
    includeArchived: true,
  });
  requireItemAdmin(caller, [item.ownerGroupId]);
  const ownerGroup = await lockGroup(context, item.ownerGroupId, 'key share');
  return {item: await lockItem(context, itemId), ownerGroup};
}
