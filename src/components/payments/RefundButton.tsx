import type {Payment} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRequestRefund} from '../../hooks/usePayments';
import {Button} from '../common/Button';
import {useConfirm} from '../common/ConfirmProvider';

export function RefundButton({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const refundMutation = useRequestRefund(payment.reservationId);

  function handlePress(): void {
    requestConfirmation({
      title: t('payments.refund.confirmTitle', {
        amount: formatMoney(payment.amount, payment.currency),
      }),
      message: t('payments.refund.confirmMessage'),
      confirmLabel: t('payments.refund.start'),
      destructive: true,
      onConfirm: () => refundMutation.mutateAsync(),
    });
  }

  return (
    <Button
      title={t(
        payment.refundStatus
          ? 'payments.refund.retry'
          : 'payments.refund.start',
      )}
      variant="outlined"
      icon="undo"
      compact
      disabled={!isOnline}
      onPress={handlePress}
    />
  );
}
