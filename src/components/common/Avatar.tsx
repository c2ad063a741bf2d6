import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  /** Replaces the initial of name. */
  icon?: IconName;
  size?: number;
}

export function Avatar({name, icon, size = 40}: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      {icon ? (
        <Icon name={icon} size={size * 0.55} color="onPrimary" />
      ) : (
        <Text
          bold
          color="onPrimary"
          allowFontScaling={false}
          style={{fontSize: size * 0.45, lineHeight: size * 0.6}}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
}));
