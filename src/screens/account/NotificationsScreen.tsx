import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {PagedList} from '../../components/common/PagedList';
import {NotificationRow} from '../../components/notifications/NotificationRow';
import {useNotifications} from '../../hooks/useNotifications';

export default function NotificationsScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useNotifications();
  return (
    <PageContainer scrollable={false}>
      <PagedList
        query={query}
        renderRow={notification => (
          <NotificationRow notification={notification} />
        )}
        empty={
          <EmptyState
            icon="notifications-none"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </PageContainer>
  );
}
