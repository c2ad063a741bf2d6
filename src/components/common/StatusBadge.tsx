import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  layoutStyles,
  radii,
  spacing,
  toneColors,
  useColors,
  type Tone,
} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface StatusBadgeProps {
  title: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({
  title,
  tone = 'neutral',
  icon,
}: StatusBadgeProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, {backgroundColor: colors[background]}]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text
          variant="caption"
          color={foreground}
          bold
          style={layoutStyles.shrink}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', maxWidth: '100%'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
});
