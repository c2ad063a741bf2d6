import type {ReactElement} from 'react';
import {QueryState} from '../../components/common/QueryState';
import {ConditionForm} from '../../components/loans/ConditionForm';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';

export default function ReturnConditionScreen({
  route,
}: ScreenProps<'ReturnCondition'>): ReactElement {
  const query = useReservation(route.params.reservationId);
  return (
    <QueryState query={query}>
      {reservation => (
        <ConditionForm key={reservation.id} reservation={reservation} />
      )}
    </QueryState>
  );
}
