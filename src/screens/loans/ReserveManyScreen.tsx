import type {ReactElement} from 'react';
import {RepeatedBatchForm} from '../../components/loans/RepeatedBatchForm';
import {ReserveManyForm} from '../../components/loans/ReserveManyForm';
import {parseQtyParam} from '../../components/loans/reserveParams';
import type {ScreenProps} from '../../navigation/types';

export default function ReserveManyScreen({
  route,
}: ScreenProps<'ReserveMany'>): ReactElement {
  const {groupId, itemId, repeatReservationId} = route.params;
  return repeatReservationId ? (
    <RepeatedBatchForm groupId={groupId} reservationId={repeatReservationId} />
  ) : (
    <ReserveManyForm
      groupId={groupId}
      initialItems={itemId ? [{itemId, qty: parseQtyParam(route.params)}] : []}
      initialPeriod={route.params}
    />
  );
}
