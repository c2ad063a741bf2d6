import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useReservationPayment} from '../../hooks/usePayments';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import {Text} from '../common/Text';
import {PaymentBadge} from './PaymentBadge';
import {RefundButton} from './RefundButton';

export function PaymentStatus({
  reservationId,
}: {
  reservationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatInstant} = useFormatters();
  const query = useReservationPayment(reservationId);
  return (
    <QueryState query={query} compact>
      {({payment}) =>
        payment && (
          <Card
            title={t('payments.payment')}
            action={<PaymentBadge payment={payment} />}>
            <Text>
              {t('payments.paidOn', {
                amount: formatMoney(payment.amount, payment.currency),
                time: formatInstant(payment.paidAt),
              })}
            </Text>
            {payment.isCancelled && (
              <Text color="secondaryText">
                {t(`payments.refundNotes.${payment.refundStatus ?? 'none'}`)}
              </Text>
            )}
            {payment.canRefund && <RefundButton payment={payment} />}
          </Card>
        )
      }
    </QueryState>
  );
}
