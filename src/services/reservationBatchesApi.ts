import type {ReservationBatch, ReservationBatchInput} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export type BatchTransition = 'pickup' | 'return';

export function fetchReservationBatch(
  batchId: string,
  signal: AbortSignal,
): Promise<ReservationBatch> {
  return apiClient.get(`/reservation-batches/${batchId}`, {signal});
}

/** Rejects with the error that createReservationBatch would give. */
export function checkReservationBatch(
  input: ReservationBatchInput,
  signal: AbortSignal,
): Promise<void> {
  return apiClient.post('/reservation-batches/quote', input, {
    isReadOnly: true,
    signal,
  });
}

export function createReservationBatch(
  input: ReservationBatchInput,
): Promise<ReservationBatch> {
  return apiClient.post('/reservation-batches', input);
}

export function applyBatchTransition(
  batchId: string,
  transition: BatchTransition,
): Promise<ReservationBatch> {
  return apiClient.post(`/reservation-batches/${batchId}/${transition}`);
}
