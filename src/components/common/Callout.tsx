import type {ReactElement, ReactNode} from 'react';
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

const iconsByTone: Record<Tone, IconName> = {
  neutral: 'info-outline',
  primary: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  error: 'error-outline',
};

interface CalloutProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown at the right of message. */
  action?: ReactNode;
  /** Rendered under message. */
  children?: ReactNode;
}

/** A tinted inline message. The error tone has the alert role. */
export function Callout({
  message,
  tone = 'primary',
  icon = iconsByTone[tone],
  action,
  children,
}: CalloutProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.callout, {backgroundColor: colors[background]}]}>
      <View style={layoutStyles.row}>
        <Icon name={icon} size={20} color={foreground} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          color={foreground}
          style={layoutStyles.fill}>
          {message}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {gap: spacing.sm, padding: spacing.md, borderRadius: radii.row},
  action: {marginVertical: -spacing.sm, marginRight: -spacing.sm},
});
