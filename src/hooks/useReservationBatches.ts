import type {
  Reservation,
  ReservationBatch,
  ReservationBatchInput,
} from '@lendcrate/domain';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  applyBatchTransition,
  checkReservationBatch,
  createReservationBatch,
  fetchReservationBatch,
  type BatchTransition,
} from '../services/reservationBatchesApi';
import {waitForDoubleTapInterval} from '../utils/doubleTap';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {useLiveQuote, type LiveQuote} from './useLiveQuote';
import {loanQueryKeys} from './useReservations';

export function useBatchReservations(
  batchId: string | null | undefined,
): UseQueryResult<Reservation[]> {
  return useQuery({
    queryKey: ['reservations', 'batch', batchId],
    queryFn: batchId
      ? ({signal}) => fetchReservationBatch(batchId, signal)
      : skipToken,
    select: batch => batch.reservations,
    staleTime: 0,
  });
}

export function useBatchCheck(
  input: ReservationBatchInput | null,
): LiveQuote<void> {
  return useLiveQuote(input, checkReservationBatch);
}

export function useCreateReservationBatch(): ApiMutation<
  ReservationBatch,
  ReservationBatchInput
> {
  return useApiMutation({
    mutationFn: createReservationBatch,
    invalidates: loanQueryKeys,
  });
}

export function useBatchTransition(
  batchId: string,
): ApiMutation<ReservationBatch, BatchTransition> {
  return useApiMutation({
    mutationFn: (transition: BatchTransition) =>
      waitForDoubleTapInterval(applyBatchTransition(batchId, transition)),
    invalidates: loanQueryKeys,
  });
}
