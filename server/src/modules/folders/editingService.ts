import {
  createFieldError,
  FOLDER_LIMITS,
  FOLDER_PATH_SEPARATOR,
  normalizeSearchText,
  requireFound,
  type Folder,
  type FolderInput,
  type FolderUpdate,
} from '@lendcrate/domain';
import {requireGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {moveFolderItems} from '../items/itemGroupService';
import type {FolderTree} from './folderTree';
import * as queries from './queries';
import {lockFolderTree} from './service';
import type {FolderRow} from './tables';

/** Throws 422 unless the folder can have this parent and name. id is absent for a new folder. */
function validateFolder(
  tree: FolderTree,
  {id, parentId, name}: {id?: string; parentId: string | null; name: string},
): void {
  if (parentId !== null && !tree.findFolder(parentId)) {
    throw createFieldError(
      'parentId',
      'unknown_folder',
      `parentId ${parentId} is not a folder of this group`,
    );
  }
  if (
    id &&
    (parentId === id ||
      tree.listDescendants(id).some(row => row.id === parentId))
  ) {
    throw createFieldError(
      'parentId',
      'folder_cycle',
      `parentId ${parentId} is folderId ${id} or its descendant`,
    );
  }
  const depth =
    tree.listPathNames(parentId).length + (id ? tree.getHeight(id) : 1);
  const maximum = FOLDER_LIMITS.depth;
  if (depth > maximum) {
    throw createFieldError(
      'parentId',
      'folder_too_deep',
      `depth ${depth} exceeds ${maximum}`,
      {maximum},
    );
  }
  const sibling = tree.findChild(parentId, name);
  if (sibling && sibling.id !== id) {
    throw createFieldError(
      'name',
      'folder_name_taken',
      `folderId ${sibling.id} has the same name and parentId`,
    );
  }
}

async function lockEditableFolder(
  context: ServiceContext,
  caller: Caller,
  folderId: string,
): Promise<{tree: FolderTree; folder: FolderRow}> {
  const description = `folderId ${folderId}`;
  const {groupId} = requireFound(
    await queries.selectFolder(context.db, folderId),
    description,
  );
  requireGroupPermission(caller, groupId, 'manageItems');
  const tree = await lockFolderTree(context, groupId);
  return {tree, folder: requireFound(tree.findFolder(folderId), description)};
}

export async function createFolder(
  context: ServiceContext,
  groupId: string,
  {name, parentId = null}: FolderInput,
): Promise<Folder> {
  const tree = await lockFolderTree(context, groupId);
  validateFolder(tree, {parentId, name});
  const row = tree.addFolder(parentId, name);
  await queries.insertFolders(context.db, [row]);
  return tree.convertRow(row);
}

export async function updateFolder(
  context: ServiceContext,
  caller: Caller,
  folderId: string,
  update: FolderUpdate,
): Promise<Folder> {
  const {tree, folder} = await lockEditableFolder(context, caller, folderId);
  const {name = folder.name, parentId = folder.parentId} = update;
  const row = {
    ...folder,
    name,
    parentId,
    normalizedName: normalizeSearchText(name),
  };
  validateFolder(tree, row);
  await queries.updateFolderRow(context.db, row);
  return tree.convertRow(row);
}

/** Moves source's items and subfolders into targetId and deletes source. Subfolders with the same name merge. */
async function mergeFolder(
  context: ServiceContext,
  tree: FolderTree,
  source: FolderRow,
  targetId: string | null,
): Promise<void> {
  const {db} = context;
  // Waits for the transactions that are moving an item into source.
  await queries.selectFolder(db, source.id, 'update');
  // Frees source's name for a subfolder. No valid name contains the separator.
  await queries.updateFolderRow(db, {
    ...source,
    normalizedName: FOLDER_PATH_SEPARATOR + source.id,
  });
  await moveFolderItems(context, source.id, targetId);
  for (const child of tree.listChildren(source.id)) {
    const duplicate = tree.findChild(targetId, child.name);
    if (duplicate && duplicate.id !== source.id) {
      await mergeFolder(context, tree, child, duplicate.id);
    } else {
      await queries.updateFolderRow(db, {...child, parentId: targetId});
    }
  }
  await queries.deleteFolderRow(db, source.id);
}

export async function deleteFolder(
  context: ServiceContext,
  caller: Caller,
  folderId: string,
): Promise<void> {
  const {tree, folder} = await lockEditableFolder(context, caller, folderId);
  await mergeFolder(context, tree, folder, folder.parentId);
}
