import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {ExtendForm} from '../../components/loans/ExtendForm';
import {FollowOnOffer} from '../../components/loans/FollowOnOffer';
import {LoanOverview} from '../../components/loans/LoanOverview';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';

export default function ExtendScreen({
  route,
}: ScreenProps<'Extend'>): ReactElement {
  const {t} = useTranslation();
  const query = useReservation(route.params.reservationId);

  function renderOptions(reservation: Reservation): ReactElement {
    if (reservation.actions.includes('extend')) {
      return <ExtendForm reservation={reservation} />;
    }
    if (reservation.actions.includes('reserveFollowOn')) {
      return <FollowOnOffer reservation={reservation} />;
    }
    return (
      <EmptyState
        icon="event-busy"
        tone="warning"
        title={t('loans.extend.unavailableTitle')}
        message={t('loans.extend.closed')}
      />
    );
  }

  return (
    <PageContainer>
      <QueryState query={query}>
        {reservation => (
          <>
            <Card>
              <LoanOverview
                reservation={reservation}
                showsBorrower={!reservation.isOwn}
              />
            </Card>
            {renderOptions(reservation)}
          </>
        )}
      </QueryState>
    </PageContainer>
  );
}
