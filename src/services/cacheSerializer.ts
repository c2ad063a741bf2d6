import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

export const MAX_CACHED_QUERIES = 300;
export const MAX_CACHED_PAGES = 10;
/** At 3 bytes per character this stays below Android's 2 MB limit for one stored value. */
export const MAX_CACHE_CHARACTERS = 600_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the data without the last error, and marks it for refetching at its next use. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const {data} = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, MAX_CACHED_PAGES),
            pageParams: data.pageParams.slice(0, MAX_CACHED_PAGES),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function comparePriority(
  left: DehydratedQuery,
  right: DehydratedQuery,
): number {
  return (
    Number(Boolean(right.meta?.isEssential)) -
      Number(Boolean(left.meta?.isEssential)) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

/** Serialises the queries that fit within the limits: essential ones, then the most recently fetched. */
export function serializeCache(client: PersistedClient): string {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort(comparePriority)
    .slice(0, MAX_CACHED_QUERIES)
    .map(trimQuery)
    .filter(query => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) {
        return false;
      }
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}
