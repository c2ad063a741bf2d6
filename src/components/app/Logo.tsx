import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import logoImage from '../../assets/logo.png';
import {layoutStyles, spacing} from '../../theme';
import {Text} from '../common/Text';

interface LogoProps {
  /** Puts a large mark above the name instead of a small one beside it. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Logo({large = false, style}: LogoProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[large ? styles.stacked : layoutStyles.row, style]}>
      <Image
        aria-hidden
        source={logoImage}
        style={large ? styles.largeMark : styles.smallMark}
      />
      <Text
        variant={large ? 'heading' : 'title'}
        color="primary"
        numberOfLines={1}
        style={layoutStyles.shrink}>
        {t('app.name')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: {alignItems: 'center', gap: spacing.sm},
  largeMark: {width: 72, height: 72},
  smallMark: {width: 32, height: 32},
});
