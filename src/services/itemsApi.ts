import type {
  FavouriteItem,
  HashtagUsage,
  Item,
  ItemInput,
  ItemSort,
  ItemSummary,
  ItemUpdate,
  Page,
} from '@lendcrate/domain';
import {hasErrorCode} from '../utils/ApiError';
import {apiClient} from './apiClient';

export interface ItemFilters {
  searchText: string;
  /** Normalised with normalizeHashtag. */
  hashtags: string[];
  folderId: string | null;
  sort: ItemSort;
  isAvailableOnly: boolean;
}

export function fetchItems(
  groupId: string,
  filters: Partial<ItemFilters>,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<ItemSummary>> {
  const params = {
    q: filters.searchText || undefined,
    tag: filters.hashtags,
    folderId: filters.folderId,
    sort: filters.sort,
    available: filters.isAvailableOnly || undefined,
    cursor,
  };
  return apiClient.get(`/groups/${groupId}/items`, {params, signal});
}

export function fetchArchivedItems(
  groupId: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<ItemSummary>> {
  return apiClient.get(`/groups/${groupId}/archived-items`, {
    params: {cursor},
    signal,
  });
}

export function fetchFavouriteItems(
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<FavouriteItem>> {
  return apiClient.get('/me/favourites', {params: {cursor}, signal});
}

/** The group's most used hashtags that start with prefix. */
export async function fetchHashtags(
  groupId: string,
  prefix: string,
  signal?: AbortSignal,
): Promise<string[]> {
  const page = await apiClient.get<Page<HashtagUsage>>(
    `/groups/${groupId}/hashtags`,
    {params: {q: prefix || undefined}, signal},
  );
  return page.data.map(({hashtag}) => hashtag);
}

export function fetchItem(
  itemId: string,
  qrCode?: string,
  signal?: AbortSignal,
): Promise<Item> {
  return apiClient.get(`/items/${encodeURIComponent(itemId)}`, {
    params: {qrCode},
    signal,
  });
}

export function fetchItemByCode(
  qrCode: string,
  signal?: AbortSignal,
): Promise<Item> {
  return apiClient.get(`/items/by-code/${encodeURIComponent(qrCode)}`, {
    signal,
  });
}

/** Null when the group has no copy of the book. */
export async function fetchItemByIsbn(
  groupId: string,
  isbn: string,
  signal?: AbortSignal,
): Promise<Item | null> {
  try {
    return await apiClient.get(`/groups/${groupId}/items/by-isbn/${isbn}`, {
      signal,
    });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

export function createItem(input: ItemInput): Promise<Item> {
  return apiClient.post('/items', input);
}

export function updateItem(itemId: string, update: ItemUpdate): Promise<Item> {
  return apiClient.patch(`/items/${itemId}`, update);
}

export function addItemCopy(itemId: string): Promise<Item> {
  return apiClient.post(`/items/${itemId}/copies`);
}

export function archiveItem(itemId: string): Promise<void> {
  return apiClient.delete(`/items/${itemId}`);
}

export function restoreItem(itemId: string): Promise<Item> {
  return apiClient.post(`/items/${itemId}/restore`);
}

export function setItemFolder(
  itemId: string,
  groupId: string,
  folderId: string | null,
): Promise<void> {
  return apiClient.put(`/items/${itemId}/groups/${groupId}`, {folderId});
}

export function unshareItem(itemId: string, groupId: string): Promise<void> {
  return apiClient.delete(`/items/${itemId}/groups/${groupId}`);
}

export function setItemLiked(itemId: string, isLiked: boolean): Promise<void> {
  const url = `/items/${itemId}/like`;
  return isLiked ? apiClient.put(url) : apiClient.delete(url);
}

export async function fetchGroupToday(
  groupId: string,
  signal?: AbortSignal,
): Promise<string> {
  const {today} = await apiClient.get<Pick<Item, 'today'>>(
    `/groups/${groupId}/today`,
    {signal},
  );
  return today;
}
