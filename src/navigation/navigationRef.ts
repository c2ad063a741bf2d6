import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParamList} from './types';

/** For code outside any screen. Screens use their navigation prop. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes every screen and shows Home, on the tab of groupId when given. */
export function openHome(groupId?: string): void {
  navigationRef.resetRoot({
    routes: [{name: 'Home', params: groupId ? {groupId} : undefined}],
  });
}
