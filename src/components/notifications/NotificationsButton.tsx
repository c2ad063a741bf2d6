import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnreadCount} from '../../hooks/useNotifications';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {CountBadge} from '../common/CountBadge';
import {IconButton} from '../common/IconButton';

export function NotificationsButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications"
        color="primary"
        label={
          unreadCount > 0
            ? t('notifications.unreadButton', {unreadCount})
            : t('notifications.titles.Notifications')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <View style={styles.badge} aria-hidden>
        <CountBadge count={unreadCount} urgent />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: 2, right: 0, pointerEvents: 'none'},
});
