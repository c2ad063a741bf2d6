import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, type ColorName} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
});
