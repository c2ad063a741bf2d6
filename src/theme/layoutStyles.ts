import {StyleSheet} from 'react-native';
import {sizes, spacing} from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  column: {gap: spacing.md},
  compactColumn: {gap: spacing.xs},
  readableWidth: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
  },
  wideWidth: {
    width: '100%',
    maxWidth: sizes.wideContentWidth,
    alignSelf: 'center',
  },
});
