import type {ExportedItem} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {listFolders} from '../folders/service';
import {lockItems} from '../items/access';
import type {OwnedItemRow} from './queries';

export type OwnedItem = OwnedItemRow & ExportedItem;

/** Returns a function that adds its folder's path to a row of the group. */
export async function loadFolderPathResolver(
  context: ServiceContext,
  groupId: string,
): Promise<(row: OwnedItemRow) => OwnedItem> {
  const pathsById = new Map<string | null, string>(
    (await listFolders(context, groupId)).map(({id, path}) => [id, path]),
  );
  return row => ({...row, folder: pathsById.get(row.folderId) ?? null});
}

/**
 * Loads the items that an import may update. Unless dryRun is set, it locks them and reads
 * them again. Selecting first keeps an id from another group from being locked.
 */
export async function loadOwnedItems(
  context: ServiceContext,
  {groupId, dryRun}: {groupId: string; dryRun: boolean},
  selectRows: () => Promise<OwnedItemRow[]>,
): Promise<OwnedItem[]> {
  let rows = await selectRows();
  if (rows.length === 0) {
    return [];
  }
  if (!dryRun) {
    const lockedIds = new Set(rows.map(({id}) => id));
    await lockItems(context, [...lockedIds]);
    rows = (await selectRows()).filter(({id}) => lockedIds.has(id));
  }
  return rows.map(await loadFolderPathResolver(context, groupId));
}
