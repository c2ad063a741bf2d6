import {useRef, type ComponentRef, type ReactElement} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {CountBadge} from './CountBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TabOption<Value> {
  value: Value;
  label: string;
  count?: number;
  /** Shows count in red. */
  urgent?: boolean;
}

interface TabsProps<Value> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function centerTab({nativeEvent: {layout}}: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: layout.x + (layout.width - windowWidth) / 2,
      animated: false,
    });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={layoutStyles.readableWidth}
        contentContainerStyle={styles.list}>
        <View role="tablist" aria-label={label} style={styles.list}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onLayout={event => isSelected && centerTab(event)}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && styles.selected]}>
                <Text bold color={isSelected ? 'primary' : 'secondaryText'}>
                  {option.label}
                </Text>
                <CountBadge count={option.count ?? 0} urgent={option.urgent} />
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  list: {flexGrow: 1, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 48,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  selected: {borderBottomColor: colors.primary},
}));
