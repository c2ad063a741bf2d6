import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {NoticeForm} from '../../components/community/NoticeForm';
import {useNotice} from '../../hooks/useNotices';
import type {ScreenProps} from '../../navigation/types';
import {useScreenTitle} from '../../navigation/useScreenTitle';

export default function NoticeEditorScreen({
  navigation,
  route,
}: ScreenProps<'NoticeEditor'>): ReactElement {
  const {t} = useTranslation();
  const {groupId, noticeId} = route.params;
  const noticeQuery = useNotice(noticeId);
  useScreenTitle(
    t(noticeId ? 'community.notices.editTitle' : 'community.notices.newTitle'),
  );

  function returnToNotices(): void {
    navigation.popTo('Notices', {groupId});
  }

  return (
    <PageContainer>
      {noticeId ? (
        <QueryState query={noticeQuery}>
          {notice => (
            <NoticeForm
              key={notice.id}
              groupId={groupId}
              notice={notice}
              onClose={returnToNotices}
            />
          )}
        </QueryState>
      ) : (
        <NoticeForm groupId={groupId} onClose={returnToNotices} />
      )}
    </PageContainer>
  );
}
