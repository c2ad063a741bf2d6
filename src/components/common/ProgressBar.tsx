import {LinearProgress} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {toneColors, useColors, type Tone} from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to max. The bar is indeterminate when value is undefined. */
  value?: number;
  max?: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max = 100,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <LinearProgress
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value === undefined ? undefined : Math.round(value)}
      value={value === undefined ? undefined : value / max}
      animation={value === undefined}
      color={colors[toneColors[tone].foreground]}
      trackColor={colors.divider}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({bar: {height: 8, borderRadius: 4}});
