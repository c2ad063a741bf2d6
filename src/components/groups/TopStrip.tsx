import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {createThemedStyles, spacing} from '../../theme';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {NotificationsButton} from '../notifications/NotificationsButton';

/** The header of a root screen: children at the left; notifications, account and Support at the right. */
export function TopStrip({
  backButton,
  children,
}: PropsWithChildren<{backButton?: ReactNode}>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.strip}>
      {backButton}
      <View style={[styles.title, !backButton && styles.indented]}>
        {children}
      </View>
      <NotificationsButton />
      <IconButton
        icon="account-circle"
        label={t('account.titles.Account')}
        onPress={() => navigation.navigate('Account')}
      />
      <Button
        variant="text"
        compact
        title={t('community.titles.Support')}
        onPress={() => navigation.navigate('Support')}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  title: {flex: 1, flexDirection: 'row'},
  indented: {paddingLeft: spacing.lg},
}));
