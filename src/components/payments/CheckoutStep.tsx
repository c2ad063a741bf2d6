import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useCheckoutIdleTimeout} from '../../hooks/useCardIdleTimeout';
import {useCheckout} from '../../hooks/usePayments';
import {EmptyState} from '../common/EmptyState';
import {PageContainer} from '../common/PageContainer';
import {PageFallback} from '../common/PageFallback';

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

  if (!query.data) {
    return <PageFallback query={query} />;
  }
  if (hasLoadError) {
    return (
      <PageContainer>
        <EmptyState
          icon="cloud-off"
          tone="error"
          title={t('payments.loadFailed')}
          action={{
            title: t('common.retry'),
            onPress: () => setHasLoadError(false),
          }}
        />
      </PageContainer>
    );
  }
  return (
    <PageContainer scrollable={false}>
      <CheckoutView
        checkoutUrl={query.data.checkoutUrl}
        isReturnUrl={url => url.includes(returnPath)}
        onReturn={url =>
          onReturn(
            url.includes(`${returnPath}completed`) ? 'completed' : 'cancelled',
          )
        }
        onLoadError={() => setHasLoadError(true)}
      />
    </PageContainer>
  );
}
