import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {Button} from '../common/Button';
import {InlineError} from '../common/InlineError';

interface ShowMoreButtonProps {
  query: PagedQuery<unknown>;
  title?: string;
}

/** Loads the next page of a list that does not scroll on its own. */
export function ShowMoreButton({
  query,
  title,
}: ShowMoreButtonProps): ReactElement | null {
  const {t} = useTranslation();
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    return <InlineError error={query.error} onRetry={query.loadMore} />;
  }
  return query.hasNextPage ? (
    <Button
      variant="text"
      compact
      title={title ?? t('common.showMore')}
      loading={query.isFetchingNextPage}
      onPress={query.loadMore}
    />
  ) : null;
}
