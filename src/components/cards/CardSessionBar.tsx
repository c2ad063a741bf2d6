import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSession} from '../../context/SessionContext';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';

export function CardSessionBar(): ReactElement {
  const {t} = useTranslation();
  const {profile, signOut} = useSession();
  const styles = useStyles();

  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bar}>
      <View
        role="region"
        aria-label={t('cards.session.label')}
        style={[layoutStyles.row, styles.content]}>
        <Icon name="badge" />
        <Text variant="label" numberOfLines={1} style={layoutStyles.fill}>
          {profile?.displayName}
        </Text>
        <Button title={t('common.done')} icon="logout" onPress={signOut} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.primaryTint,
  },
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
}));
