import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {EmptyState} from '../common/EmptyState';

interface FinalResultProps {
  reservation: Reservation;
  onOpenReservation: () => void;
}

/** Shown once the reservation is no longer pending_payment. */
export function FinalResult({
  reservation,
  onOpenReservation,
}: FinalResultProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatPeriod} = useFormatters();
  const {itemName, fee, currency} = reservation;
  const action = {
    title: t('payments.viewReservation'),
    onPress: onOpenReservation,
  };

  return reservation.status === 'cancelled' ? (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={t('payments.results.cancelledTitle')}
      message={t('payments.results.cancelledMessage', {itemName})}
      action={action}
    />
  ) : (
    <EmptyState
      icon="check-circle"
      tone="success"
      title={t('payments.results.paidTitle')}
      message={t('payments.results.paidMessage', {
        itemName,
        amount: formatMoney(fee, currency),
        period: formatPeriod(reservation),
      })}
      action={action}
    />
  );
}
