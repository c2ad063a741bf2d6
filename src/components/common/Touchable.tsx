import type {ReactElement, Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type NativeSyntheticEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {opacities, sizes} from '../../theme';

type KeyEvent = NativeSyntheticEvent<{key: string}>;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => void;
  onKeyDown?: (event: KeyEvent) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A Pressable with the button role, the minimum touch target, and pressed and disabled feedback. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const {role = 'button', disabled, onPress} = pressableProps;

  // In a browser, Pressable handles Space for the button role only.
  function handleKeyDown(event: KeyEvent): void {
    if (event.nativeEvent.key === ' ' && !disabled) {
      event.preventDefault();
      onPress?.();
    }
  }

  return (
    <Pressable
      role={role}
      {...(role !== 'button' && {onKeyDown: handleKeyDown})}
      {...pressableProps}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
