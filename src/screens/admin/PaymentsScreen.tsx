import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {PagedList} from '../../components/common/PagedList';
import {PaymentRow} from '../../components/payments/PaymentRow';
import {useGroupPayments} from '../../hooks/usePayments';
import type {ScreenProps} from '../../navigation/types';

export default function PaymentsScreen({
  route,
}: ScreenProps<'Payments'>): ReactElement {
  const {t} = useTranslation();
  const query = useGroupPayments(route.params.groupId);
  return (
    <PageContainer scrollable={false}>
      <PagedList
        query={query}
        renderRow={payment => <PaymentRow payment={payment} />}
        empty={
          <EmptyState
            icon="receipt-long"
            title={t('payments.emptyTitle')}
            message={t('payments.emptyMessage')}
          />
        }
      />
    </PageContainer>
  );
}
