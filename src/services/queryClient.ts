import {QueryCache, QueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../utils/ApiError';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60_000;

// networkMode 'always' makes an offline request fail instead of pausing:
// a screen without cached data shows its retry state, and no write is queued.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // Cached data outlives a failed refetch, unless access to it has ended.
      if (hasErrorCode(error, 'forbidden', 'not_found')) {
        query.setState({data: undefined});
      }
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 10_000,
      gcTime: CACHE_MAX_AGE_MS,
    },
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
