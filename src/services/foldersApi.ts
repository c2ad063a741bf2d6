import type {Folder, FolderInput, Page} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export async function fetchFolders(
  groupId: string,
  signal?: AbortSignal,
): Promise<Folder[]> {
  const page = await apiClient.get<Page<Folder>>(`/groups/${groupId}/folders`, {
    signal,
  });
  return page.data;
}

export function createFolder(
  groupId: string,
  input: FolderInput,
): Promise<Folder> {
  return apiClient.post(`/groups/${groupId}/folders`, input);
}

export function updateFolder(
  folderId: string,
  input: FolderInput,
): Promise<Folder> {
  return apiClient.patch(`/folders/${folderId}`, input);
}

export function deleteFolder(folderId: string): Promise<void> {
  return apiClient.delete(`/folders/${folderId}`);
}
