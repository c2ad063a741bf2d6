import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {profile} = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  if (isOnline || !isFocused) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      style={[layoutStyles.wrappingRow, styles.banner]}>
      <Icon name="cloud-off" size={18} color="onOfflineBanner" />
      <Text bold color="onOfflineBanner">
        {t('app.offline')}
      </Text>
      {profile && <Text color="onOfflineBanner">{t('app.offlineDetail')}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.offlineBanner,
  },
}));
