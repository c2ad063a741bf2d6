import type {ReactElement} from 'react';
import {PageContainer} from './PageContainer';
import {QueryFallback, type QueryStatus} from './QueryFallback';

/** The whole page while query has no data. */
export function PageFallback({query}: {query: QueryStatus}): ReactElement {
  return (
    <PageContainer>
      <QueryFallback query={query} />
    </PageContainer>
  );
}
