import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useIsOnline} from '../../hooks/useIsOnline';
import {openHome} from '../../navigation/navigationRef';
import {hasErrorCode} from '../../utils/ApiError';
import {Callout} from './Callout';
import {EmptyState} from './EmptyState';
import {InlineError} from './InlineError';
import {LoadingIndicator} from './LoadingIndicator';

export interface QueryStatus extends Pick<
  UseQueryResult<unknown, unknown>,
  'error' | 'isFetching'
> {
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  /** Uses inline messages, for a section of a page. */
  compact?: boolean;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({
  query,
  compact = false,
}: QueryFallbackProps): ReactElement {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const retryAction = {
    title: t('common.retry'),
    onPress: () => query.refetch(),
  };

  if (query.isFetching || (isOnline && !query.error)) {
    return <LoadingIndicator compact={compact} />;
  }
  if (compact) {
    return isOnline ? (
      <InlineError error={query.error} onRetry={retryAction.onPress} />
    ) : (
      <Callout
        tone="warning"
        icon="cloud-off"
        message={t('common.notCachedMessage')}
      />
    );
  }
  if (hasErrorCode(query.error, 'not_found', 'forbidden')) {
    return (
      <EmptyState
        icon="search-off"
        title={t('common.notAvailableTitle')}
        message={getErrorText(query.error)}
        action={{title: t('app.goHome'), onPress: () => openHome()}}
      />
    );
  }
  return isOnline ? (
    <EmptyState
      tone="error"
      icon="error-outline"
      title={t('common.loadFailed')}
      message={getErrorText(query.error)}
      action={retryAction}
    />
  ) : (
    <EmptyState
      tone="warning"
      icon="cloud-off"
      title={t('common.notCachedTitle')}
      message={t('common.notCachedMessage')}
      action={retryAction}
    />
  );
}
