import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, sizes, spacing} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The current setting, shown at the right. */
  value?: string;
  /** Must not be a control when onPress is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  destructive = false,
  disabled,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={destructive ? 'error' : 'primary'} />
      <View style={layoutStyles.fill}>
        <Text
          variant="label"
          color={destructive ? 'error' : 'text'}
          style={styles.title}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text color="secondaryText" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
      {!destructive && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: {fontWeight: 'normal'},
  value: {maxWidth: '50%', textAlign: 'right'},
});
