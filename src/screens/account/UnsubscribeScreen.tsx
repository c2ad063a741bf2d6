import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {InlineError} from '../../components/common/InlineError';
import {PageContainer} from '../../components/common/PageContainer';
import {useUnsubscribe} from '../../hooks/useEmailSettings';
import type {ScreenProps} from '../../navigation/types';

/** Requires a press, because mail scanners open the links in an email. */
export default function UnsubscribeScreen({
  route,
}: ScreenProps<'Unsubscribe'>): ReactElement {
  const {t} = useTranslation();
  const mutation = useUnsubscribe();
  return (
    <PageContainer centered>
      {mutation.data ? (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('notifications.unsubscribe.doneTitle')}
          message={t('notifications.unsubscribe.doneMessage', {
            category: t(`notifications.categories.${mutation.data.category}`),
          })}
        />
      ) : (
        <EmptyState
          icon="unsubscribe"
          title={t('notifications.unsubscribe.title')}
          message={t('notifications.unsubscribe.message')}
          action={{
            title: t('notifications.unsubscribe.action'),
            loading: mutation.isPending,
            onPress: () => mutation.mutate(route.params?.token),
          }}>
          <InlineError error={mutation.error} />
        </EmptyState>
      )}
    </PageContainer>
  );
}
