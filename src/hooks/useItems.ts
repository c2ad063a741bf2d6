import type {FavouriteItem, Item, ItemSummary} from '@lendcrate/domain';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchArchivedItems,
  fetchFavouriteItems,
  fetchGroupToday,
  fetchHashtags,
  fetchItem,
  fetchItemByIsbn,
  fetchItems,
  type ItemFilters,
} from '../services/itemsApi';
import {useDebouncedText} from './useDebouncedText';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

export const itemsQueryKey = ['items'] as const;

export function getItemQueryKey(itemId: string, qrCode?: string): QueryKey {
  return [...itemsQueryKey, 'detail', itemId, ...(qrCode ? [qrCode] : [])];
}

/** qrCode gives a non-member access. Disabled while itemId is undefined. */
export function useItem(
  itemId: string | undefined,
  qrCode?: string,
): UseQueryResult<Item> {
  return useQuery({
    queryKey: getItemQueryKey(itemId ?? '', qrCode),
    queryFn: ({signal}) => fetchItem(itemId ?? '', qrCode, signal),
    enabled: itemId !== undefined,
  });
}

/** The data is null when the group has no copy. Disabled while isbn is null. */
export function useItemByIsbn(
  groupId: string,
  isbn: string | null,
): UseQueryResult<Item | null> {
  return useQuery({
    queryKey: [...itemsQueryKey, 'isbn', groupId, isbn],
    queryFn: isbn
      ? ({signal}) => fetchItemByIsbn(groupId, isbn, signal)
      : skipToken,
    meta: {persist: false},
  });
}

/** filters.searchText is debounced. */
export function useItemList(
  groupId: string,
  filters: Partial<ItemFilters> = {},
): PagedQuery<ItemSummary> {
  const searchText = useDebouncedText(filters.searchText?.trim() ?? '');
  const appliedFilters = {...filters, searchText};
  return usePagedQuery({
    queryKey: [...itemsQueryKey, 'list', groupId, appliedFilters],
    fetchPage: (cursor, signal) =>
      fetchItems(groupId, appliedFilters, cursor, signal),
    keepPreviousRows: true,
    meta: {persist: searchText === ''},
  });
}

export function useArchivedItems(groupId: string): PagedQuery<ItemSummary> {
  return usePagedQuery({
    queryKey: [...itemsQueryKey, 'archived', groupId],
    fetchPage: (cursor, signal) => fetchArchivedItems(groupId, cursor, signal),
  });
}

export function useFavouriteItems(): PagedQuery<FavouriteItem> {
  return usePagedQuery({
    queryKey: [...itemsQueryKey, 'list', 'favourites'],
    fetchPage: fetchFavouriteItems,
  });
}

/** The group's most used hashtags. prefix is debounced. */
export function useHashtags(
  groupId: string,
  prefix = '',
): UseQueryResult<string[]> {
  const appliedPrefix = useDebouncedText(prefix);
  return useQuery({
    queryKey: [...itemsQueryKey, 'hashtags', groupId, appliedPrefix],
    queryFn: ({signal}) => fetchHashtags(groupId, appliedPrefix, signal),
    placeholderData: keepPreviousData,
    meta: {persist: appliedPrefix === ''},
  });
}

/** The current date in the group's time zone, which Hermes cannot compute reliably. */
export function useGroupToday(groupId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: [...itemsQueryKey, 'today', groupId],
    queryFn: ({signal}) => fetchGroupToday(groupId, signal),
    meta: {persist: false},
  });
}
