import type {AuditCategory, AuditEntry} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useGroup} from '../../hooks/useGroups';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {BorderedRow} from '../common/BorderedRow';
import type {IconName} from '../common/Icon';
import {Text} from '../common/Text';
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
  const listChanges = useChangeText(useGroup(groupId)?.currency);
  const {itemId, itemName, itemCount, reservationId, period} = entry;
  const actorName =
    (entry.actorName ?? t('reports.audit.automatic')) ||
    t('notifications.formerUser');
  const detailLines = period ? [formatPeriod(period)] : listChanges(entry);

  function handlePress(): void {
    if (reservationId) {
      navigation.navigate('Reservation', {reservationId});
    } else if (itemId) {
      navigation.navigate('ItemDetail', {itemId, groupId});
    }
  }

  return (
    <BorderedRow
      icon={iconsByCategory[entry.category]}
      title={t(`reports.audit.actions.${entry.action}`, {
        itemName,
        itemCount,
        name: entry.subjectName || t('notifications.formerUser'),
      })}
      subtitle={`${actorName} · ${formatInstant(entry.createdAt)}`}
      onPress={reservationId || itemId ? handlePress : undefined}>
      {detailLines.length > 0 && (
        <Text variant="caption">{detailLines.join('\n')}</Text>
      )}
    </BorderedRow>
  );
}
