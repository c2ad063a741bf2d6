import {countDays, type Item, type Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useItem} from '../../hooks/useItems';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {EmptyState} from '../common/EmptyState';
import {getItemReference} from './itemReferences';

export function ExtensionRefusal({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reference = getItemReference(reservation);
  const item = useItem(reference.itemId, reference.qrCode).data;
  const {startDate, endDate, endTime, qty, isOwn} = reservation;

  function describeReason({hourly, maxDays}: Item): string {
    const isAtLimit = endTime
      ? endTime === '24:00' || !hourly || endDate < reservation.today
      : Math.max(
          countDays(startDate, endDate) + 1,
          countDays(startDate, reservation.today),
        ) > maxDays;
    return isAtLimit
      ? t('loans.extend.limitReached')
      : t('loans.extend.periodTaken');
  }

  return (
    <EmptyState
      icon="event-busy"
      tone="warning"
      title={t('loans.extend.unavailableTitle')}
      message={item && describeReason(item)}
      action={
        isOwn
          ? {
              title: t('loans.extend.reserveOtherDates'),
              onPress: () => navigation.replace('Reserve', {...reference, qty}),
            }
          : undefined
      }
    />
  );
}
