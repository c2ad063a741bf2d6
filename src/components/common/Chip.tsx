import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '../../theme';
import {useChipStyles} from './chipStyles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  title: string;
  /** Without onPress the chip is static text. */
  onPress?: () => void;
  /** When defined, the role is checkbox instead of button. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The accessible name; defaults to title. */
  label?: string;
  disabled?: boolean;
}

export function Chip({
  title,
  onPress,
  selected,
  icon,
  trailingIcon,
  label = title,
  disabled,
}: ChipProps): ReactElement {
  const styles = useChipStyles();
  const color = selected ? 'primary' : 'text';
  const leadingIcon = selected ? 'check' : icon;
  const content = (
    <View
      style={[
        styles.outline,
        trailingIcon && styles.withTrailingIcon,
        selected && styles.selected,
      ]}>
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text color={color} numberOfLines={1} style={layoutStyles.shrink}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      {content}
    </Touchable>
  );
}
