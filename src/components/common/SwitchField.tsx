import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {layoutStyles, sizes, useColors} from '../../theme';
import {FieldMessage, type FieldMessageProps} from './FieldMessage';
import {Text} from './Text';

export interface SwitchFieldProps extends FieldMessageProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchField({
  label,
  value,
  onChange,
  disabled,
  error,
  hint,
}: SwitchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={layoutStyles.row}>
      {/* Extends the touch target; assistive technology and the keyboard use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}>
        <Text bold>{label}</Text>
        <FieldMessage error={error} hint={hint} />
      </Pressable>
      <Switch
        // React Native's Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={value ? colors.primaryFill : colors.white}
        trackColor={{false: colors.inputOutline, true: colors.switchTrack}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget},
});
