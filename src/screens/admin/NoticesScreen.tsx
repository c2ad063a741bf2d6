import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {FloatingButton} from '../../components/common/FloatingButton';
import {PageContainer} from '../../components/common/PageContainer';
import {PagedList} from '../../components/common/PagedList';
import {NoticeRow} from '../../components/community/NoticeRow';
import {useNotices} from '../../hooks/useNotices';
import type {ScreenProps} from '../../navigation/types';

export default function NoticesScreen({
  navigation,
  route,
}: ScreenProps<'Notices'>): ReactElement {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const query = useNotices(groupId);

  function openNewNotice(): void {
    navigation.navigate('NoticeEditor', {groupId});
  }

  return (
    <PageContainer scrollable={false}>
      <PagedList
        query={query}
        hasFloatingButton
        renderRow={notice => (
          <NoticeRow
            notice={notice}
            onEdit={() =>
              navigation.navigate('NoticeEditor', {
                groupId,
                noticeId: notice.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="campaign"
            title={t('community.notices.emptyTitle')}
            message={t('community.notices.emptyMessage')}
            action={{title: t('community.notices.add'), onPress: openNewNotice}}
          />
        }
      />
      {query.rows.length > 0 && (
        <FloatingButton
          label={t('community.notices.add')}
          onPress={openNewNotice}
        />
      )}
    </PageContainer>
  );
}
