import type {ReactElement} from 'react';
import {RepeatedBatchForm} from '../../components/loans/RepeatedBatchForm';
import {ReserveManyForm} from '../../components/loans/ReserveManyForm';
import type {ScreenProps} from '../../navigation/types';

export default function ReserveManyScreen({
  route,
}: ScreenProps<'ReserveMany'>): ReactElement {
  const {groupId, itemId, repeatReservationId, startDate, endDate} =
    route.params;
  return repeatReservationId ? (
    <RepeatedBatchForm groupId={groupId} reservationId={repeatReservationId} />
  ) : (
    <ReserveManyForm
      groupId={groupId}
      initialItems={itemId ? [{itemId, qty: 1}] : []}
      initialDates={{startDate, endDate}}
    />
  );
}
