import type {ReactElement} from 'react';
import {PageFallback} from '../../components/common/PageFallback';
import {ConditionForm} from '../../components/loans/ConditionForm';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';

export default function ReturnConditionScreen({
  route,
}: ScreenProps<'ReturnCondition'>): ReactElement {
  const query = useReservation(route.params.reservationId);
  return query.data ? (
    <ConditionForm key={query.data.id} reservation={query.data} />
  ) : (
    <PageFallback query={query} />
  );
}
