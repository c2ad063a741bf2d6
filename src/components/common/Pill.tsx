import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '../../theme';
import {useChipStyles} from './chipStyles';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PillProps {
  title: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces icon while it is above 0, so that the pill keeps its width. */
  count?: number;
  /** Shows count in red. */
  urgent?: boolean;
  /** The accessible name; defaults to the visible text. */
  label?: string;
  disabled?: boolean;
}

/** An outlined shortcut button. */
export function Pill({
  title,
  onPress,
  icon,
  trailingIcon,
  count = 0,
  urgent,
  label,
  disabled,
}: PillProps): ReactElement {
  const styles = useChipStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={styles.outline}>
        <CountBadge count={count} urgent={urgent} />
        {icon && count === 0 && <Icon name={icon} size={18} />}
        <Text color="primary" numberOfLines={1} style={layoutStyles.shrink}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} />}
      </View>
    </Touchable>
  );
}
