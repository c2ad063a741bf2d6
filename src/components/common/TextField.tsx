import {
  useId,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {layoutStyles, useColors} from '../../theme';
import {FieldMessage, type FieldMessageProps} from './FieldMessage';
import {useFieldStyles} from './fieldStyles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  /** Keeps label as the accessible name only, as for a search field. */
  hideLabel?: boolean;
  icon?: IconName;
  /** Usually an IconButton. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel = false,
  icon,
  trailing,
  error,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);

  return (
    <View style={[layoutStyles.compactColumn, containerStyle]}>
      {!hideLabel && (
        <Text bold aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={error || hint ? messageId : undefined}
          placeholderTextColor={colors.secondaryText}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
}
