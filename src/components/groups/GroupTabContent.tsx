import type {ReactElement} from 'react';
import {View} from 'react-native';
import {OfflineBanner} from '../app/OfflineBanner';
import {NoticeBoard} from '../community/NoticeBoard';
import {ItemList} from '../items/ItemList';
import {layoutStyles} from '../../theme';
import {HomeShortcuts} from './HomeShortcuts';
import {HomeStrip} from './HomeStrip';

export function GroupTabContent({
  route,
}: {
  route: {name: string};
}): ReactElement {
  const groupId = route.name;
  return (
    <>
      <HomeStrip groupId={groupId} />
      <OfflineBanner />
      <ItemList
        groupId={groupId}
        header={
          <View style={layoutStyles.compactColumn}>
            <HomeShortcuts groupId={groupId} />
            <NoticeBoard groupId={groupId} />
          </View>
        }
      />
    </>
  );
}
