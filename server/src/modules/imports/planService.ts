import type {ItemImportPlan, ItemSettings, ItemValues} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {ensureFolderPaths} from '../folders/service';
import {getGroupRow, lockGroup} from '../groups/groupRowService';
import type {GroupRow} from '../groups/tables';
import {createItems, updateItems} from '../items/batchService';
import type {ItemRow} from '../items/tables';
import {extendStatementTimeout} from './queries';

export interface ImportTarget {
  groupId: string;
  dryRun: boolean;
}

/** A writing import locks the group, so it sees the items of the import before it and the currency cannot change. */
export function loadImportGroup(
  context: ServiceContext,
  {groupId, dryRun}: ImportTarget,
): Promise<GroupRow> {
  return dryRun ? getGroupRow(context, groupId) : lockGroup(context, groupId);
}

type WritePlan = Pick<ItemImportPlan, 'creates' | 'updates'>;

export function listFolderPaths({creates, updates}: WritePlan): string[] {
  return [
    ...updates.flatMap(({item}) => item.folder ?? []),
    ...creates.flatMap(({values}) => values.folder ?? []),
  ];
}

/** Writes a plan. lockedItems must hold every item that it updates. */
export async function applyPlan(
  context: ServiceContext,
  group: GroupRow,
  {creates, updates}: WritePlan,
  {
    lockedItems,
    confirmConflicts,
  }: {lockedItems: ItemRow[]; confirmConflicts?: boolean},
): Promise<void> {
  const changesById = new Map<string, Partial<ItemValues>>(
    updates.map(({item, changes}) => [
      item.id,
      Object.fromEntries(changes.map(({field, to}) => [field, to])),
    ]),
  );
  const folderIdsByPath = await ensureFolderPaths(
    context,
    group.id,
    listFolderPaths({creates, updates}),
  );
  const resolveFolder = <Values extends Partial<ItemValues>>({
    folder,
    ...settings
  }: Values) => ({
    // null clears the folder, and undefined keeps it.
    folderId: folder && folderIdsByPath.get(folder),
    ...settings,
  });

  function* generateNewValues(): Generator<ItemSettings> {
    for (const {values} of creates) {
      yield resolveFolder(values);
    }
  }

  await extendStatementTimeout(context.db);
  if (updates.length > 0) {
    await updateItems(
      context,
      group,
      lockedItems.flatMap(item => {
        const changes = changesById.get(item.id);
        return changes ? {item, changes: resolveFolder(changes)} : [];
      }),
      {confirmConflicts},
    );
  }
  await createItems(context, group, generateNewValues());
}
