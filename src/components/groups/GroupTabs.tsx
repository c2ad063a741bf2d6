import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsWideLayout} from '../../theme';
import {GroupTabBar, type GroupSelection} from './GroupTabBar';
import {GroupTabContent} from './GroupTabContent';

/** Each route is named by its group's id. */
const Tab = createBottomTabNavigator<Record<string, undefined>>();

export function GroupTabs(selection: GroupSelection): ReactElement {
  const isSideBar = useIsWideLayout();

  function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
    return (
      <GroupTabBar {...tabBarProps} {...selection} isSideBar={isSideBar} />
    );
  }

  return (
    <Tab.Navigator
      initialRouteName={selection.selectedGroupId}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isSideBar ? 'left' : 'bottom',
      }}>
      {selection.groups.map(group => (
        <Tab.Screen
          key={group.id}
          name={group.id}
          component={GroupTabContent}
          options={{
            title: group.name,
            sceneStyle: group.id !== selection.selectedGroupId && styles.hidden,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

// A browser would otherwise keep covered tabs in the keyboard order.
const styles = StyleSheet.create({hidden: {display: 'none'}});
