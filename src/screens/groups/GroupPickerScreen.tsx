import {useNavigationState} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components/app/OfflineBanner';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {Text} from '../../components/common/Text';
import {GroupChoices} from '../../components/groups/GroupChoices';
import {HomeShortcuts} from '../../components/groups/HomeShortcuts';
import {TopStrip} from '../../components/groups/TopStrip';
import {useGroups} from '../../hooks/useGroups';
import {BackButton} from '../../navigation/BackButton';
import type {ScreenProps} from '../../navigation/types';
import {layoutStyles} from '../../theme';

export default function GroupPickerScreen({
  route,
}: ScreenProps<'GroupPicker'>): ReactElement {
  const {t} = useTranslation();
  const groupsQuery = useGroups();
  const isRoot = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  return (
    <>
      <TopStrip backButton={!isRoot && <BackButton color="primary" />}>
        <Text
          variant="title"
          color="primary"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          style={layoutStyles.shrink}>
          {t('groups.titles.GroupPicker')}
        </Text>
      </TopStrip>
      <OfflineBanner />
      <PageContainer onRefresh={groupsQuery.refetch}>
        <HomeShortcuts />
        <QueryState query={groupsQuery}>
          {groups => <GroupChoices groups={groups} />}
        </QueryState>
      </PageContainer>
    </>
  );
}
