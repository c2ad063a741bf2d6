interface FolderNode {
  id: string;
  parentId: string | null;
}

/** folderId and the ids of its descendants. */
export function listSubtreeIds(
  folders: readonly FolderNode[],
  folderId: string,
): string[] {
  const subtreeIds = new Set([folderId]);
  for (let previousSize = 0; previousSize < subtreeIds.size;) {
    previousSize = subtreeIds.size;
    for (const {id, parentId} of folders) {
      if (parentId !== null && subtreeIds.has(parentId)) {
        subtreeIds.add(id);
      }
    }
  }
  return [...subtreeIds];
}
