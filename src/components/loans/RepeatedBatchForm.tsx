import type {ReactElement} from 'react';
import {useBatchReservations} from '../../hooks/useReservationBatches';
import {useReservation} from '../../hooks/useReservations';
import {PageFallback} from '../common/PageFallback';
import {ReserveManyForm} from './ReserveManyForm';

interface RepeatedBatchFormProps {
  groupId: string;
  reservationId: string;
}

/** Starts with the items of reservationId's batch. */
export function RepeatedBatchForm({
  groupId,
  reservationId,
}: RepeatedBatchFormProps): ReactElement {
  const reservationQuery = useReservation(reservationId);
  const reservation = reservationQuery.data;
  const batchQuery = useBatchReservations(reservation?.batchId);
  if (!reservation) {
    return <PageFallback query={reservationQuery} />;
  }
  const reservations = reservation.batchId ? batchQuery.data : [reservation];
  if (!reservations) {
    return <PageFallback query={batchQuery} />;
  }
  return (
    <ReserveManyForm
      groupId={groupId}
      initialItems={reservations.map(({itemId, qty}) => ({itemId, qty}))}
    />
  );
}
