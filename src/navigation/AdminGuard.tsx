import {hasPermission} from '@lendcrate/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/common/EmptyState';
import {PageContainer} from '../components/common/PageContainer';
import {PageFallback} from '../components/common/PageFallback';
import {useGroup, useGroups} from '../hooks/useGroups';
import {openHome} from './navigationRef';

export function AdminGuard({
  groupId,
  children,
}: PropsWithChildren<{groupId: string}>): ReactNode {
  const {t} = useTranslation();
  const groupsQuery = useGroups();
  const group = useGroup(groupId);

  if (hasPermission(group?.role, 'manageGroup')) {
    return children;
  }
  if (!groupsQuery.data || groupsQuery.isFetching) {
    return <PageFallback query={groupsQuery} />;
  }
  return (
    <PageContainer>
      <EmptyState
        icon="lock"
        title={t('app.adminOnly.title')}
        message={t('app.adminOnly.message')}
        action={{title: t('app.goHome'), onPress: () => openHome()}}
      />
    </PageContainer>
  );
}
