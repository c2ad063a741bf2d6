import type {Group} from '@lendcrate/domain';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {TabActions} from '@react-navigation/native';
import {useEffect, useRef, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, spacing} from '../../theme';
import {Logo} from '../app/Logo';
import {GroupTabButton} from './GroupTabButton';

const MAX_FIXED_TAB_COUNT = 4;
/** The partly visible tab shows that the bar scrolls. */
const SCROLLING_TABS_PER_WIDTH = 4.5;
const SIDE_BAR_WIDTH = 248;

export interface GroupSelection {
  groups: Group[];
  selectedGroupId: string;
  onSelect: (groupId: string) => void;
}

type GroupTabBarProps = BottomTabBarProps &
  GroupSelection & {isSideBar: boolean};

/** The tab navigator follows selectedGroupId, which Home keeps in its route. */
export function GroupTabBar({
  state,
  navigation,
  groups,
  selectedGroupId,
  onSelect,
  isSideBar,
}: GroupTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // Unlike SafeAreaView, the hook reads the zero bottom inset that a card session provides.
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const isScrolling = !isSideBar && groups.length > MAX_FIXED_TAB_COUNT;
  const tabWidth = isScrolling ? width / SCROLLING_TABS_PER_WIDTH : undefined;
  const selectedIndex = groups.findIndex(group => group.id === selectedGroupId);
  const focusedGroupId = state.routes[state.index]?.name;

  useEffect(() => {
    if (focusedGroupId !== selectedGroupId) {
      navigation.dispatch(TabActions.jumpTo(selectedGroupId));
    }
  }, [focusedGroupId, navigation, selectedGroupId]);

  function handleTabPress(groupId: string): void {
    // Saves the second render that the effect above would cause.
    navigation.dispatch(TabActions.jumpTo(groupId));
    onSelect(groupId);
  }

  function centerSelectedTab(): void {
    if (tabWidth) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, (selectedIndex + 0.5) * tabWidth - width / 2),
      });
    }
  }
  useEffect(centerSelectedTab, [selectedIndex, tabWidth, width]);

  const tabList = (
    <View
      role="tablist"
      aria-label={t('groups.titles.GroupPicker')}
      style={isSideBar ? styles.sideTabs : styles.bottomTabs}>
      {groups.map(group => (
        <GroupTabButton
          key={group.id}
          name={group.name}
          isSelected={group.id === selectedGroupId}
          isSideBar={isSideBar}
          width={tabWidth}
          onPress={() => handleTabPress(group.id)}
        />
      ))}
    </View>
  );

  if (isSideBar) {
    return (
      <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.sideBar}>
        <Logo style={styles.logo} />
        <ScrollView>{tabList}</ScrollView>
      </SafeAreaView>
    );
  }
  return (
    <View
      style={[
        styles.bottomBar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {isScrolling ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={centerSelectedTab}>
          {tabList}
        </ScrollView>
      ) : (
        tabList
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bottomBar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  bottomTabs: {flexDirection: 'row'},
  sideBar: {
    width: SIDE_BAR_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  sideTabs: {gap: spacing.xs, padding: spacing.sm},
  logo: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
