import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, sizes, spacing} from '../../theme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

/** Bottom padding that lets the last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  /** The tab bar already covers the bottom safe-area inset. */
  aboveTabBar?: boolean;
}

export function FloatingButton({
  icon = 'add',
  aboveTabBar = false,
  ...buttonProps
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = {
    right: spacing.lg + insets.right,
    bottom: spacing.lg + (aboveTabBar ? 0 : insets.bottom),
  };
  return (
    <IconButton
      {...buttonProps}
      icon={icon}
      color="onPrimary"
      size={28}
      style={[styles.button, position]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.primaryFill,
  },
}));
