import type {Payment} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBadge} from '../common/StatusBadge';

const tonesByStatus = {
  paid: 'success',
  pending: 'warning',
  succeeded: 'neutral',
  failed: 'error',
} as const;

export function PaymentBadge({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const status = payment.refundStatus ?? 'paid';
  return (
    <StatusBadge
      title={t(`payments.statuses.${status}`)}
      tone={tonesByStatus[status]}
    />
  );
}
