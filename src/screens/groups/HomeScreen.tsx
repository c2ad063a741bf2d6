import {useEffect, type ReactElement} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {OfflineBanner} from '../../components/app/OfflineBanner';
import {PageFallback} from '../../components/common/PageFallback';
import {GroupTabs} from '../../components/groups/GroupTabs';
import {HomeStrip} from '../../components/groups/HomeStrip';
import {useActiveGroup} from '../../context/ActiveGroupContext';
import {useGroup, useGroups} from '../../hooks/useGroups';
import {Redirect} from '../../navigation/Redirect';
import type {ScreenProps} from '../../navigation/types';
import {layoutStyles} from '../../theme';

export default function HomeScreen({
  navigation,
  route,
}: ScreenProps<'Home'>): ReactElement {
  const groupsQuery = useGroups();
  const {activeGroup, setActiveGroupId} = useActiveGroup();
  const requestedGroupId = route.params?.groupId;
  const {data: groups, isFetching} = groupsQuery;
  const requestedGroup = useGroup(requestedGroupId);
  const selectedGroupId = (requestedGroup ?? activeGroup)?.id;

  useEffect(() => {
    if (selectedGroupId) {
      setActiveGroupId(selectedGroupId);
    }
  }, [selectedGroupId, setActiveGroupId]);

  useEffect(() => {
    // A refetch may still add a requested group that the cached list lacks.
    if (
      selectedGroupId &&
      selectedGroupId !== requestedGroupId &&
      !isFetching
    ) {
      navigation.setParams({groupId: selectedGroupId});
    }
  }, [isFetching, navigation, requestedGroupId, selectedGroupId]);

  function handleSelect(groupId: string): void {
    setActiveGroupId(groupId);
    navigation.setParams({groupId});
  }

  if (groups && selectedGroupId) {
    return (
      <GroupTabs
        groups={groups}
        selectedGroupId={selectedGroupId}
        onSelect={handleSelect}
      />
    );
  }
  if (groups && !isFetching) {
    return <Redirect to="GroupPicker" />;
  }
  return (
    <SafeAreaView edges={['bottom']} style={layoutStyles.fill}>
      <HomeStrip />
      <OfflineBanner />
      <PageFallback query={groupsQuery} />
    </SafeAreaView>
  );
}
