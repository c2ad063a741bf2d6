import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {EmptyState} from '../common/EmptyState';
import {PageContainer} from '../common/PageContainer';

export function ScreenFailure({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  // A browser caches a failed import until the page is reloaded.
  const {reloadApp} = usePlatform();
  return (
    <PageContainer>
      <EmptyState
        tone="error"
        icon="error-outline"
        title={t('app.screenFailed.title')}
        message={t('app.screenFailed.message')}
        action={{title: t('common.retry'), onPress: reloadApp ?? onRetry}}
      />
    </PageContainer>
  );
}
