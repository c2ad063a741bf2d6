import type {Folder, FolderInput} from '@lendcrate/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createFolder,
  deleteFolder,
  fetchFolders,
  updateFolder,
} from '../services/foldersApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {itemsQueryKey} from './useItems';

/** Every folder of the group, each followed by its descendants. */
export function useFolders(groupId: string): UseQueryResult<Folder[]> {
  return useQuery({
    queryKey: [...itemsQueryKey, 'folders', groupId],
    queryFn: ({signal}) => fetchFolders(groupId, signal),
  });
}

/** Updates folderId, or creates a folder when it is undefined. */
export function useSaveFolder(
  groupId: string,
  folderId?: string,
): ApiMutation<Folder, FolderInput> {
  return useApiMutation({
    mutationFn: (input: FolderInput) =>
      folderId ? updateFolder(folderId, input) : createFolder(groupId, input),
    invalidates: [itemsQueryKey],
  });
}

export function useDeleteFolder(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: deleteFolder,
    invalidates: [itemsQueryKey],
  });
}
