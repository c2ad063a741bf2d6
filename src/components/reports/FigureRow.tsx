import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {
  createThemedStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';
import {Text} from '../common/Text';

interface FigureRowProps {
  label: string;
  value: number;
  color: ColorName;
  /** From 0 to 1: draws a bar of this length under the text. */
  barFraction?: number;
}

export function FigureRow({
  label,
  value,
  color,
  barFraction = 0,
}: FigureRowProps): ReactElement {
  const {formatNumber} = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.bar, {width: `${barFraction * 100}%`}]} />
      <View style={[layoutStyles.row, styles.content]}>
        <Text numberOfLines={2} style={layoutStyles.fill}>
          {label}
        </Text>
        <Text variant="label" color={color}>
          {formatNumber(value)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    borderRadius: radii.row,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  content: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  bar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 4,
    backgroundColor: colors.primaryFill,
  },
}));
