import type {ExportedItem} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {listFolders} from '../folders/service';
import type {ImportTarget} from './planService';
import {
  lockOwnedItems,
  selectOwnedItemsById,
  type OwnedItemRow,
} from './queries';

export type OwnedItem = OwnedItemRow & ExportedItem;

/** Returns a function that adds its folder's path to a row of the group. */
export async function loadFolderPathResolver(
  context: ServiceContext,
  groupId: string,
): Promise<(row: OwnedItemRow) => OwnedItem> {
  const pathsById = new Map<string | null, string>(
    (await listFolders(context, groupId)).map(({id, path}) => [id, path]),
  );
  return row => ({folder: pathsById.get(row.folderId) ?? null, ...row});
}

/** Loads those of ids that the group owns and has not archived. Unless dryRun is set, it locks them first. */
export async function loadOwnedItems(
  context: ServiceContext,
  {groupId, dryRun}: ImportTarget,
  ids: string[],
): Promise<OwnedItem[]> {
  if (ids.length === 0) {
    return [];
  }
  if (!dryRun) {
    await lockOwnedItems(context.db, groupId, ids);
  }
  const rows = await selectOwnedItemsById(context.db, groupId, ids);
  return rows.map(await loadFolderPathResolver(context, groupId));
}
