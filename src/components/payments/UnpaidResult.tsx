import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCheckoutResult} from '../../hooks/usePayments';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';
import {EmptyState} from '../common/EmptyState';
import {InlineError} from '../common/InlineError';
import {LoadingIndicator} from '../common/LoadingIndicator';

interface UnpaidResultProps {
  reservation: Reservation;
  onPay: () => void;
  onOpenReservation: () => void;
}

/** Shown after the checkout while the server has no payment for the reservation. */
export function UnpaidResult({
  reservation,
  onPay,
  onOpenReservation,
}: UnpaidResultProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isOnline = useIsOnline();
  const query = useCheckoutResult(reservation.id);

  if (query.isLoading) {
    return <LoadingIndicator />;
  }
  return (
    <EmptyState
      icon="hourglass-top"
      tone="warning"
      title={t('payments.results.unpaidTitle')}
      message={t('payments.results.unpaidMessage', {
        itemName: reservation.itemName,
        amount: formatMoney(reservation.fee, reservation.currency),
        count: Math.ceil((reservation.paymentSecondsLeft ?? 0) / 60),
      })}
      action={{
        title: t('payments.payNow'),
        disabled: !isOnline,
        onPress: onPay,
      }}>
      {isOnline ? (
        <InlineError error={query.error} onRetry={query.refetch} />
      ) : (
        <Callout tone="warning" message={t('payments.offline')} />
      )}
      <Button
        title={t('payments.viewReservation')}
        variant="outlined"
        onPress={onOpenReservation}
      />
    </EmptyState>
  );
}
