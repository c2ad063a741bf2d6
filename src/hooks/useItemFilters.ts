import {useSyncExternalStore} from 'react';
import {useSession} from '../context/SessionContext';
import type {ItemFilters} from '../services/itemsApi';

export type {ItemFilters};

/** Clears every filter and keeps the sort. */
export const CLEARED_FILTERS: Omit<ItemFilters, 'sort'> = {
  searchText: '',
  hashtags: [],
  folderId: null,
  isAvailableOnly: false,
};
const DEFAULT_FILTERS: ItemFilters = {...CLEARED_FILTERS, sort: 'newest'};

/** Keyed by session and group, so the next user of a shared device starts with none. */
const filtersByKey = new Map<string, ItemFilters>();
const listeners = new Set<() => void>();

function subscribeToFilters(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function hasActiveFilters({
  searchText,
  hashtags,
  folderId,
  isAvailableOnly,
}: ItemFilters): boolean {
  return (
    searchText.trim() !== '' ||
    hashtags.length > 0 ||
    folderId !== null ||
    isAvailableOnly
  );
}

/** The filters of a group's tab, shared by every screen. */
export function useItemFilters(groupId: string): {
  filters: ItemFilters;
  updateFilters: (changes: Partial<ItemFilters>) => void;
} {
  const key = `${useSession().sessionId} ${groupId}`;
  const getFilters = (): ItemFilters =>
    filtersByKey.get(key) ?? DEFAULT_FILTERS;

  function updateFilters(changes: Partial<ItemFilters>): void {
    filtersByKey.set(key, {...getFilters(), ...changes});
    listeners.forEach(listener => listener());
  }

  return {
    filters: useSyncExternalStore(subscribeToFilters, getFilters),
    updateFilters,
  };
}
