import {addDays, type Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {EmptyState} from '../common/EmptyState';
import {getItemReference} from './itemReferences';

/** Offers a paid loan's borrower the day or slot after its end, or today when that has passed. */
export function FollowOnOffer({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {endDate, endTime, today, qty} = reservation;

  function getFollowOnStart(): {startDate: string; startTime?: string} {
    if (endDate < today) {
      return {startDate: today};
    }
    return endTime && endTime !== '24:00'
      ? {startDate: endDate, startTime: endTime}
      : {startDate: addDays(endDate, 1)};
  }

  return (
    <EmptyState
      icon="event-repeat"
      title={t('loans.extend.paidTitle')}
      message={t('loans.extend.paidMessage')}
      action={{
        title: t('loans.extend.reserveFollowOn'),
        onPress: () =>
          navigation.replace('Reserve', {
            ...getItemReference(reservation),
            ...getFollowOnStart(),
            qty,
          }),
      }}
    />
  );
}
