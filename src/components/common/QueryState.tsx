import type {ReactNode} from 'react';
import {QueryFallback, type QueryStatus} from './QueryFallback';

interface QueryStateProps<Data> {
  query: QueryStatus & {data: Data | undefined};
  /** Uses inline messages, for a section of a page. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders children with the query's data, cached or fresh, and its fallback state otherwise. */
export function QueryState<Data>({
  query,
  compact,
  children,
}: QueryStateProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} compact={compact} />
  ) : (
    children(query.data)
  );
}
