import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

interface GroupTabButtonProps {
  name: string;
  isSelected: boolean;
  isSideBar: boolean;
  /** Undefined shares the bar's width equally. */
  width?: number;
  onPress: () => void;
}

export function GroupTabButton({
  name,
  isSelected,
  isSideBar,
  width,
  onPress,
}: GroupTabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondaryText';
  const selectedStyle = isSelected && styles.selected;
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={
        isSideBar
          ? [styles.sideTab, selectedStyle]
          : [styles.bottomTab, width ? {width} : layoutStyles.fill]
      }>
      <View style={!isSideBar && [styles.bottomIcon, selectedStyle]}>
        <Icon name="groups" color={color} />
      </View>
      <Text
        variant={isSideBar ? 'body' : 'caption'}
        color={color}
        bold={isSelected}
        numberOfLines={isSideBar ? 2 : 1}
        style={layoutStyles.shrink}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bottomTab: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
  },
  bottomIcon: {
    paddingVertical: 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.chip,
  },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  selected: {backgroundColor: colors.primaryTint},
}));
