import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useCheckoutIdleTimeout} from '../../hooks/useCardIdleTimeout';
import {useCheckout} from '../../hooks/usePayments';
import {EmptyState} from '../common/EmptyState';
import {PageContainer} from '../common/PageContainer';
import {QueryState} from '../common/QueryState';

interface CheckoutStepProps {
  reservationId: string;
  onReturn: (checkout: 'completed' | 'cancelled') => void;
}

export function CheckoutStep({
  reservationId,
  onReturn,
}: CheckoutStepProps): ReactElement {
  const {t} = useTranslation();
  const {CheckoutView} = usePlatform();
  const query = useCheckout(reservationId);
  const [hasLoadError, setHasLoadError] = useState(false);
  useCheckoutIdleTimeout();
  const returnPath = `/app/reservations/${reservationId}/pay?checkout=`;

  return (
    <PageContainer scrollable={false}>
      <QueryState query={query}>
        {({checkoutUrl}) =>
          hasLoadError ? (
            <EmptyState
              icon="cloud-off"
              tone="error"
              title={t('payments.loadFailed')}
              action={{
                title: t('common.retry'),
                onPress: () => setHasLoadError(false),
              }}
            />
          ) : (
            <CheckoutView
              checkoutUrl={checkoutUrl}
              isReturnUrl={url => url.includes(returnPath)}
              onReturn={url =>
                onReturn(
                  url.includes(`${returnPath}completed`)
                    ? 'completed'
                    : 'cancelled',
                )
              }
              onLoadError={() => setHasLoadError(true)}
            />
          )
        }
      </QueryState>
    </PageContainer>
  );
}
