import type {Page} from '@lendcrate/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface PagedQueryOptions<Row> {
  queryKey: QueryKey;
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Page<Row>>;
  enabled?: boolean;
  /** Shows the rows of the previous queryKey while the new one loads. */
  keepPreviousRows?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
  meta?: {persist: boolean};
}

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]> & {
  /** The rows of all loaded pages; empty while data is undefined. */
  rows: Row[];
  /** Fetches the next page, if any. Suitable for onEndReached. */
  loadMore: () => void;
};

const NO_ROWS: never[] = [];

function flattenPages<Row>({pages}: InfiniteData<Page<Row>>): Row[] {
  return pages.flatMap(page => page.data);
}

/** Reads a cursor-paginated list. The cache holds InfiniteData<Page<Row>>. */
export function usePagedQuery<Row>({
  fetchPage,
  keepPreviousRows,
  ...options
}: PagedQueryOptions<Row>): PagedQuery<Row> {
  const query = useInfiniteQuery<
    Page<Row>,
    Error,
    Row[],
    QueryKey,
    string | null
  >({
    ...options,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousRows ? keepPreviousData : undefined,
  });

  function loadMore(): void {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isPlaceholderData
    ) {
      void query.fetchNextPage();
    }
  }

  return {...query, rows: query.data ?? NO_ROWS, loadMore};
}
