import type {AuditCategory, AuditEntry} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useGroup} from '../../hooks/useGroups';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {EventRow} from '../common/EventRow';
import type {IconName} from '../common/Icon';
import {useChangeText} from './useChangeText';

const iconsByCategory: Record<AuditCategory, IconName> = {
  item: 'inventory-2',
  membership: 'person',
  loan: 'swap-horiz',
  group: 'settings',
};

export function AuditEntryRow({
  groupId,
  entry,
}: {
  groupId: string;
  entry: AuditEntry;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatInstant, formatPeriod} = useFormatters();
  const changeText = useChangeText(entry, useGroup(groupId)?.currency);
  const {itemId, itemName, itemCount, reservationId, period} = entry;
  const actorName =
    (entry.actorName ?? t('reports.audit.automatic')) ||
    t('notifications.formerUser');

  function handlePress(): void {
    if (reservationId) {
      navigation.navigate('Reservation', {reservationId});
    } else if (itemId) {
      navigation.navigate('ItemDetail', {itemId, groupId});
    }
  }

  return (
    <EventRow
      icon={iconsByCategory[entry.category]}
      title={t(`reports.audit.actions.${entry.action}`, {
        itemName,
        itemCount,
        name: entry.subjectName || t('notifications.formerUser'),
      })}
      detail={period ? formatPeriod(period) : changeText}
      caption={`${actorName} · ${formatInstant(entry.createdAt)}`}
      onPress={reservationId || itemId ? handlePress : undefined}
    />
  );
}
