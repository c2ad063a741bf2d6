import type {ReactElement} from 'react';
import {Card} from '../../components/common/Card';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {BatchCard} from '../../components/loans/BatchCard';
import {ConditionCard} from '../../components/loans/ConditionCard';
import {LoanActionButtons} from '../../components/loans/LoanActionButtons';
import {LoanFacts} from '../../components/loans/LoanFacts';
import {LoanOverview} from '../../components/loans/LoanOverview';
import {OfflineNote} from '../../components/loans/OfflineNote';
import {TimeZoneNote} from '../../components/loans/TimeZoneNote';
import {PaymentStatus} from '../../components/payments/PaymentStatus';
import {useRefetchActiveQueries} from '../../hooks/useRefetchActiveQueries';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';

export default function ReservationScreen({
  route,
}: ScreenProps<'Reservation'>): ReactElement {
  const {reservationId} = route.params;
  const query = useReservation(reservationId);
  const refetchActiveQueries = useRefetchActiveQueries();
  return (
    <PageContainer key={reservationId} onRefresh={refetchActiveQueries}>
      <QueryState query={query}>
        {reservation => (
          <>
            <Card>
              <LoanOverview
                reservation={reservation}
                showsBorrower={!reservation.isOwn}
              />
              {reservation.endTime !== null && (
                <TimeZoneNote timeZone={reservation.timeZone} />
              )}
              <LoanActionButtons reservation={reservation} />
              <OfflineNote />
            </Card>
            {reservation.conditionNote !== null && (
              <ConditionCard reservation={reservation} />
            )}
            {reservation.fee > 0 && (
              <PaymentStatus reservationId={reservationId} />
            )}
            {reservation.batchId !== null && (
              <BatchCard
                batchId={reservation.batchId}
                reservationId={reservationId}
              />
            )}
            <LoanFacts reservation={reservation} />
          </>
        )}
      </QueryState>
    </PageContainer>
  );
}
