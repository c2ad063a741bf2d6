import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useColors} from '../../theme';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  urgent?: boolean;
}

/** Renders nothing when count is 0. */
export function CountBadge({
  count,
  urgent = false,
}: CountBadgeProps): ReactElement | null {
  const colors = useColors();
  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.badge,
        {backgroundColor: urgent ? colors.errorFill : colors.primaryFill},
      ]}>
      <Text variant="caption" color="onPrimary" bold centered>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
  },
});
