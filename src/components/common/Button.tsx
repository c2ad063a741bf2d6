import {Button as ElementsButton} from '@rneui/themed';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  layoutStyles,
  opacities,
  radii,
  sizes,
  spacing,
  useColors,
} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const elementsTypes = {
  filled: 'solid',
  outlined: 'outline',
  text: 'clear',
} as const;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof elementsTypes;
  destructive?: boolean;
  /** Smaller text and padding, for buttons inside rows. */
  compact?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** The accessible name; defaults to title. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'filled',
  destructive = false,
  compact = false,
  icon,
  loading = false,
  disabled = false,
  label = title,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const accentColor = destructive ? 'error' : 'primary';
  const contentColor = variant === 'filled' ? 'onPrimary' : accentColor;
  const variantStyle = [
    variant === 'filled' && {backgroundColor: colors[`${accentColor}Fill`]},
    variant === 'outlined' && [
      styles.outlined,
      {borderColor: colors[accentColor]},
    ],
  ];

  return (
    <ElementsButton
      type={elementsTypes[variant]}
      radius={radii.button}
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      containerStyle={[styles.container, disabled && styles.disabled, style]}
      buttonStyle={[styles.button, compact && styles.compact, variantStyle]}
      disabledStyle={variantStyle}>
      {loading ? (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={colors[contentColor]}
        />
      ) : (
        icon && <Icon name={icon} size={20} color={contentColor} />
      )}
      <Text
        variant={compact ? 'body' : 'label'}
        color={contentColor}
        bold
        centered
        style={layoutStyles.shrink}>
        {title}
      </Text>
    </ElementsButton>
  );
}

const styles = StyleSheet.create({
  // The default `hidden` clips the browser's focus ring.
  container: {overflow: 'visible', maxWidth: '100%'},
  button: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  compact: {paddingHorizontal: spacing.md, gap: spacing.xs},
  outlined: {borderWidth: 1},
  disabled: {opacity: opacities.disabled},
});
