import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {serializeCache} from './cacheSerializer';
import {CACHE_MAX_AGE_MS, queryClient} from './queryClient';
import {SESSION_KEY_PREFIX} from './storage';

/** Increment when a cached response changes shape incompatibly. */
const CACHE_VERSION = 1;

/**
 * Restores the query cache that actorId stored, then stores every change
 * until signal aborts. A query opts out with `meta: {persist: false}`.
 */
export async function startOfflineCache(
  actorId: string,
  signal: AbortSignal,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: `${SESSION_KEY_PREFIX}queryCache`,
    serialize: serializeCache,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // A throttled write can come due after sign-out.
      setItem: (key, value) =>
        signal.aborted ? undefined : AsyncStorage.setItem(key, value),
    },
  });
  const options = {
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${actorId}`,
  };

  // The library deletes an unreadable cache before it rejects.
  await persistQueryClientRestore({...options, maxAge: CACHE_MAX_AGE_MS}).catch(
    () => undefined,
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
  signal.addEventListener('abort', unsubscribe);
}
