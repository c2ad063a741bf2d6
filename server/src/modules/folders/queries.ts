import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {folders, type FolderRow} from './tables';

export function selectFolders(
  db: Database,
  groupId: string,
): Promise<FolderRow[]> {
  return db.select().from(folders).where(eq(folders.groupId, groupId));
}

export async function selectFolder(
  db: Database,
  folderId: string,
  lockStrength?: 'key share' | 'update',
): Promise<FolderRow | undefined> {
  const query = db.select().from(folders).where(eq(folders.id, folderId));
  const [row] = await (lockStrength ? query.for(lockStrength) : query);
  return row;
}

export const selectSubtreeIds = definePreparedQuery(
  'select_folder_subtree',
  db =>
    db.select({id: sql<string>`id`}).from(sql`(
    with recursive subtree as (
      select id from ${folders} where ${and(eq(folders.id, sql.placeholder('folderId')), eq(folders.groupId, sql.placeholder('groupId')))}
      union select ${folders.id} from ${folders} join subtree on ${folders.parentId} = subtree.id)
    select id from subtree) subtree`),
);

/** FOLDER_LIMITS.countPerGroup keeps rows within the bind parameter limit. */
export async function insertFolders(
  db: Database,
  rows: FolderRow[],
): Promise<void> {
  await db.insert(folders).values(rows);
}

export async function updateFolderRow(
  db: Database,
  {id, parentId, name, normalizedName}: FolderRow,
): Promise<void> {
  await db
    .update(folders)
    .set({parentId, name, normalizedName})
    .where(eq(folders.id, id));
}

export async function deleteFolderRow(
  db: Database,
  folderId: string,
): Promise<void> {
  await db.delete(folders).where(eq(folders.id, folderId));
}
