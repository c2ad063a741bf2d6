import {
  createFieldError,
  folderPathSchema,
  parseInput,
  requireFound,
  splitFolderPath,
  type Folder,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {lockGroup} from '../groups/groupRowService';
import {FolderTree} from './folderTree';
import * as queries from './queries';
import type {FolderRow} from './tables';

async function loadFolderTree(
  {db}: ServiceContext,
  groupId: string,
): Promise<FolderTree> {
  return new FolderTree(groupId, await queries.selectFolders(db, groupId));
}

/** The group's lock serialises changes to its folders, which rules out cycles and duplicate names. */
export async function lockFolderTree(
  context: ServiceContext,
  groupId: string,
): Promise<FolderTree> {
  await lockGroup(context, groupId);
  return loadFolderTree(context, groupId);
}

/** Every folder of the group, each followed by its descendants. */
export async function listFolders(
  context: ServiceContext,
  groupId: string,
): Promise<Folder[]> {
  const tree = await loadFolderTree(context, groupId);
  return tree.listDescendants(null).map(row => tree.convertRow(row));
}

/** folderId and its descendants. Throws 404 unless it is a folder of groupId. */
export async function listFolderSubtreeIds(
  {db}: ServiceContext,
  groupId: string,
  folderId: string,
): Promise<string[]> {
  const rows = await queries.selectSubtreeIds(db, {groupId, folderId});
  requireFound(rows[0], `folderId ${folderId}`);
  return rows.map(({id}) => id);
}

/** Throws 422 unless folderId is null or a folder of groupId, and holds off its deletion until commit. */
export async function lockFolderReference(
  {db}: ServiceContext,
  groupId: string,
  folderId: string | null,
): Promise<void> {
  if (folderId === null) {
    return;
  }
  const folder = await queries.selectFolder(db, folderId, 'key share');
  if (folder?.groupId !== groupId) {
    throw createFieldError(
      'folderId',
      'unknown_folder',
      `folderId ${folderId} is not a folder of groupId ${groupId}`,
    );
  }
}

/** Adds the missing folders of each path to tree, without writing them. */
function addFolderPaths(
  tree: FolderTree,
  paths: string[],
): {addedRows: FolderRow[]; folderIdsByPath: Map<string, string>} {
  const folderIdsByPath = new Map<string, string>();
  const addedRows: FolderRow[] = [];
  for (const path of new Set(paths)) {
    let parentId: string | null = null;
    for (const name of parseInput(folderPathSchema, splitFolderPath(path))) {
      let row = tree.findChild(parentId, name);
      if (!row) {
        row = tree.addFolder(parentId, name);
        addedRows.push(row);
      }
      parentId = row.id;
      folderIdsByPath.set(path, row.id);
    }
  }
  return {addedRows, folderIdsByPath};
}

/** Throws the error that ensureFolderPaths would, and writes nothing. */
export async function checkFolderPaths(
  context: ServiceContext,
  groupId: string,
  paths: string[],
): Promise<void> {
  addFolderPaths(await loadFolderTree(context, groupId), paths);
}

/** Creates the missing folders of each path. The result is keyed by the path as given, and omits paths without a name. */
export async function ensureFolderPaths(
  context: ServiceContext,
  groupId: string,
  paths: string[],
): Promise<Map<string, string>> {
  const {addedRows, folderIdsByPath} = addFolderPaths(
    await lockFolderTree(context, groupId),
    paths,
  );
  if (addedRows.length > 0) {
    await queries.insertFolders(context.db, addedRows);
  }
  return folderIdsByPath;
}
