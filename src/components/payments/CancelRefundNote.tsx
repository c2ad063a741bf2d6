import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useReservationPayment} from '../../hooks/usePayments';
import {Callout} from '../common/Callout';
import {QueryState} from '../common/QueryState';

export function CancelRefundNote({
  reservationId,
}: {
  reservationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const query = useReservationPayment(reservationId);
  return (
    <QueryState query={query} compact>
      {({payment, cancellationRefund}) =>
        payment &&
        cancellationRefund && (
          <Callout
            tone={cancellationRefund === 'automatic' ? 'success' : 'warning'}
            message={t(`payments.cancellation.${cancellationRefund}`, {
              amount: formatMoney(payment.amount, payment.currency),
            })}
          />
        )
      }
    </QueryState>
  );
}
