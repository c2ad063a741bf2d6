import type {StyleProp, ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layoutStyles, spacing} from '../../theme';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';

export interface ContentLayout {
  /** Uses the wide maximum width, for grids and two-column layouts. */
  wide?: boolean;
  hasFloatingButton?: boolean;
}

/** Returns the centred, padded, safe-area-aware style of a scrolling page's content. */
export function useContentStyle({
  wide,
  hasFloatingButton,
}: ContentLayout): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  return [
    wide ? layoutStyles.wideWidth : layoutStyles.readableWidth,
    {
      flexGrow: 1,
      paddingTop: spacing.md,
      paddingLeft: spacing.md + insets.left,
      paddingRight: spacing.md + insets.right,
      paddingBottom:
        insets.bottom +
        (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.md),
    },
  ];
}
