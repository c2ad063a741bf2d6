import {
  createFieldError,
  DEFAULT_ITEM_SETTINGS,
  itemUpdateSchema,
  parseInput,
  type Item,
  type ItemInput,
  type ItemUpdate,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {lockFolderReference} from '../folders/service';
import {lockGroup} from '../groups/groupRowService';
import type {GroupRow} from '../groups/tables';
import {requireNoOpenReservations} from '../reservations/conflictService';
import {replaceUpload} from '../uploads/service';
import {lockEditableItem, lockItem} from './access';
import {createItems, updateItems, type ItemValues} from './batchService';
import {replaceBlockedRanges} from './blockedRangeService';
import {publishItemChanges} from './changeEvents';
import {getItem} from './detailService';
import {refreshItemGroups} from './itemGroupQueries';
import {updateItemRows} from './itemQueries';
import {replaceItemGroups} from './sharingService';

/** Checks the fields that refer to other records, and converts photoUrl to an upload id. */
async function resolveItemValues(
  context: ServiceContext,
  ownerGroup: GroupRow,
  {photoUrl, currency, ...values}: ItemUpdate,
  currentUploadId: string | null,
): Promise<Partial<ItemValues>> {
  if (currency && currency !== ownerGroup.currency) {
    throw createFieldError(
      'currency',
      'invalid',
      `currency ${currency} differs from the owner group's currency ${ownerGroup.currency}`,
    );
  }
  await lockFolderReference(context, ownerGroup.id, values.folderId ?? null);
  if (photoUrl === undefined) {
    return values;
  }
  const photoUploadId = await replaceUpload(context, {
    currentId: currentUploadId,
    url: photoUrl,
    purpose: 'item',
    field: 'photoUrl',
  });
  return {...values, photoUploadId};
}

/** The caller must be an admin of groupIds[0]. */
export async function createItem(
  context: ServiceContext,
  caller: Caller,
  {groupIds, blockedRanges = [], ...fields}: ItemInput,
): Promise<Item> {
  const ownerGroup = await lockGroup(context, groupIds[0]!, 'key share');
  const values = await resolveItemValues(context, ownerGroup, fields, null);
  const [row] = await createItems(context, ownerGroup, [
    {...DEFAULT_ITEM_SETTINGS, ...values, name: fields.name},
  ]);
  const item = await lockItem(context, row!.id);
  await replaceItemGroups(context, caller, item, groupIds);
  await replaceBlockedRanges(context, item, blockedRanges);
  return getItem(context, caller, item.id);
}

export async function updateItem(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  {groupIds, blockedRanges, confirmConflicts, ...fields}: ItemUpdate,
): Promise<Item> {
  const {item, ownerGroup} = await lockEditableItem(context, caller, itemId);
  const changes = await resolveItemValues(
    context,
    ownerGroup,
    fields,
    item.photoUploadId,
  );
  await replaceItemGroups(context, caller, item, groupIds ?? item.groupIds);
  const otherReductions =
    blockedRanges && (await replaceBlockedRanges(context, item, blockedRanges));
  await updateItems(context, ownerGroup, [{item, changes}], {
    confirmConflicts,
    otherReductions,
  });
  return getItem(context, caller, itemId);
}

/** Raises stock by one under the item's lock, so concurrent additions all count. */
export async function addItemCopy(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
): Promise<Item> {
  const {item} = await lockEditableItem(context, caller, itemId);
  return updateItem(
    context,
    caller,
    itemId,
    parseInput(itemUpdateSchema, {stock: item.stock + 1}),
  );
}

/** Archives or restores; repeating either has no effect. */
export async function setItemArchived(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  isArchived: boolean,
): Promise<void> {
  const {item: currentItem} = await lockEditableItem(context, caller, itemId);
  if (isArchived === (currentItem.archivedAt !== null)) {
    return;
  }
  if (isArchived) {
    await requireNoOpenReservations(context, {itemId});
  }
  const item = {
    ...currentItem,
    archivedAt: isArchived ? context.clock.now() : null,
  };
  await updateItemRows(context.db, [item]);
  await refreshItemGroups(context.db, [{item}]);
  await publishItemChanges(context, item, [
    {action: isArchived ? 'archived' : 'restored'},
  ]);
}
