import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';
import {useColors, type ColorName} from '../../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text supplies the accessible name. */
export function Icon({
  name,
  size = 24,
  color = 'primary',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
