import {
  EMAIL_CATEGORIES_BY_KIND,
  type EmailCategory,
  type Notification,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {EventRow} from '../common/EventRow';
import type {IconName} from '../common/Icon';
import {StatusBadge} from '../common/StatusBadge';
import {getWaitlistReserveParams} from '../loans/reserveParams';

const iconsByCategory: Record<EmailCategory, IconName> = {
  reminders: 'alarm',
  messages: 'chat',
  changes: 'event-note',
  payments: 'payments',
  newReservations: 'event-available',
  adminTasks: 'assignment-late',
};

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatInstant, formatPeriod} = useFormatters();
  const {
    kind,
    reservationId,
    groupId,
    waitlistEntry,
    period,
    messageText,
    isRead,
  } = notification;

  function handlePress(): void {
    if (reservationId) {
      navigation.navigate(kind === 'message' ? 'Messages' : 'Reservation', {
        reservationId,
      });
    } else if (waitlistEntry) {
      navigation.navigate('Reserve', getWaitlistReserveParams(waitlistEntry));
    } else if (groupId) {
      navigation.navigate('GroupSettings', {groupId});
    }
  }

  return (
    <EventRow
      icon={iconsByCategory[EMAIL_CATEGORIES_BY_KIND[kind]]}
      title={t(`notifications.kinds.${kind}`, {
        itemName: notification.itemName,
        groupName: notification.groupName,
        actorName: notification.actorName || t('notifications.formerUser'),
        borrowerName:
          notification.borrowerName || t('notifications.formerUser'),
      })}
      detail={messageText || (period && formatPeriod(period))}
      caption={formatInstant(notification.createdAt)}
      badge={
        !isRead && <StatusBadge title={t('notifications.new')} tone="primary" />
      }
      onPress={handlePress}
    />
  );
}
