import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBatchReservations} from '../../hooks/useReservationBatches';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {BorderedRow} from '../common/BorderedRow';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import {BatchActions} from './BatchActions';
import {useLoanText} from './useLoanText';

interface BatchCardProps {
  batchId: string;
  /** The reservation that the screen shows; the card lists the others. */
  reservationId: string;
}

export function BatchCard({
  batchId,
  reservationId,
}: BatchCardProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatNameWithQty} = useLoanText();
  const query = useBatchReservations(batchId);
  if (query.data?.length === 1) {
    return null;
  }
  return (
    <Card title={t('loans.batch.otherItems')}>
      <QueryState query={query} compact>
        {reservations => (
          <>
            {reservations
              .filter(({id}) => id !== reservationId)
              .map(({id, itemName, qty, status}) => (
                <BorderedRow
                  key={id}
                  title={formatNameWithQty(itemName, qty)}
                  subtitle={t(`loans.statuses.${status}`)}
                  onPress={() =>
                    navigation.replace('Reservation', {reservationId: id})
                  }
                />
              ))}
            <BatchActions batchId={batchId} reservations={reservations} />
          </>
        )}
      </QueryState>
    </Card>
  );
}
