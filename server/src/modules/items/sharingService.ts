import {
  createFieldError,
  ITEM_LIMITS,
  type ItemGroupInput,
} from '@lendcrate/domain';
import {requireGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {lockFolderReference} from '../folders/service';
import {lockGroup} from '../groups/groupRowService';
import {requireNoOpenReservations} from '../reservations/conflictService';
import {
  lockItem,
  requireItemAccess,
  requireItemAdmin,
  type ItemWithGroups,
} from './access';
import {publishItemChanges} from './changeEvents';
import {
  deleteItemGroup,
  insertItemGroups,
  updateItemFolder,
} from './itemGroupQueries';

async function addGroup(
  context: ServiceContext,
  caller: Caller,
  item: ItemWithGroups,
  groupId: string,
): Promise<void> {
  requireItemAdmin(caller, [item.ownerGroupId]);
  requireGroupPermission(caller, groupId, 'manageItems');
  await lockGroup(context, groupId, 'key share');
  await insertItemGroups(context.db, [{item, groupId, folderId: null}]);
  await publishItemChanges(context, item, [
    {action: 'shared', targetGroupId: groupId},
  ]);
}

async function removeGroup(
  context: ServiceContext,
  item: ItemWithGroups,
  groupId: string,
): Promise<void> {
  if (groupId === item.ownerGroupId) {
    throw createFieldError(
      'groupIds',
      'owner_group_required',
      `groupIds must include ownerGroupId ${groupId}`,
    );
  }
  await requireNoOpenReservations(context, {itemId: item.id, groupId});
  await deleteItemGroup(context.db, item.id, groupId);
  await publishItemChanges(context, item, [
    {action: 'unshared', targetGroupId: groupId},
  ]);
}

/** Makes groupIds the groups that list item. Call with item locked, for an admin of its owner group. */
export async function replaceItemGroups(
  context: ServiceContext,
  caller: Caller,
  item: ItemWithGroups,
  groupIds: string[],
): Promise<void> {
  for (const groupId of item.groupIds.filter(id => !groupIds.includes(id))) {
    await removeGroup(context, item, groupId);
  }
  for (const groupId of groupIds.filter(id => !item.groupIds.includes(id))) {
    await addGroup(context, caller, item, groupId);
  }
}

async function lockVisibleItem(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
): Promise<ItemWithGroups> {
  await requireItemAccess(context, caller, itemId, {includeArchived: true});
  return lockItem(context, itemId);
}

/** For an admin of groupId: lists the item in that group if it is not yet, and sets its folder there. */
export async function shareItem(
  context: ServiceContext,
  caller: Caller,
  {
    itemId,
    groupId,
    folderId,
  }: ItemGroupInput & {itemId: string; groupId: string},
): Promise<void> {
  const item = await lockVisibleItem(context, caller, itemId);
  if (!item.groupIds.includes(groupId)) {
    const maximum = ITEM_LIMITS.groupCount;
    if (item.groupIds.length >= maximum) {
      throw createFieldError(
        'groupIds',
        'too_many',
        `itemId ${itemId} is already in ${maximum} groups`,
        {maximum},
      );
    }
    await addGroup(context, caller, item, groupId);
  }
  if (folderId !== undefined) {
    await lockFolderReference(context, groupId, folderId);
    await updateItemFolder(context.db, {item, groupId, folderId});
  }
}

export async function unshareItem(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  groupId: string,
): Promise<void> {
  const item = await lockVisibleItem(context, caller, itemId);
  requireItemAdmin(caller, [item.ownerGroupId, groupId]);
  if (item.groupIds.includes(groupId)) {
    await removeGroup(context, item, groupId);
  }
}
