import type {
  BorrowNowInput,
  CreatedReservation,
  ExtensionOptions,
  LoanEnd,
  LoanSummary,
  MessageContent,
  Page,
  Quote,
  QuoteInput,
  RepairInput,
  Reservation,
  ReservationInput,
  ReservationListQuery,
  Transition,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export interface TransitionRequest {
  reservationId: string;
  transition: Exclude<Transition, 'pay' | 'extend'>;
  /** Accepted with the return transition only. */
  condition?: MessageContent;
}

export function fetchOwnReservations(
  params: Partial<ReservationListQuery>,
  signal: AbortSignal,
): Promise<Page<Reservation>> {
  return apiClient.get('/reservations', {params, signal});
}

export function fetchOwnLoanSummary(signal: AbortSignal): Promise<LoanSummary> {
  return apiClient.get('/reservations/summary', {signal});
}

export function fetchReservation(
  reservationId: string,
  signal: AbortSignal,
): Promise<Reservation> {
  return apiClient.get(`/reservations/${reservationId}`, {signal});
}

export function fetchQuote(
  input: QuoteInput,
  signal: AbortSignal,
): Promise<Quote> {
  return apiClient.post('/reservations/quote', input, {
    isReadOnly: true,
    signal,
  });
}

export function createReservation(
  input: ReservationInput,
): Promise<CreatedReservation> {
  return apiClient.post('/reservations', input);
}

export function borrowItemNow(input: BorrowNowInput): Promise<Reservation> {
  return apiClient.post('/reservations/borrow-now', input);
}

export function applyTransition({
  reservationId,
  transition,
  condition,
}: TransitionRequest): Promise<Reservation> {
  return apiClient.post(`/reservations/${reservationId}/${transition}`, {
    condition,
  });
}

export function fetchExtensionOptions(
  reservationId: string,
  signal: AbortSignal,
): Promise<ExtensionOptions> {
  return apiClient.get(`/reservations/${reservationId}/extension`, {signal});
}

export function extendReservation(
  reservationId: string,
  loanEnd: LoanEnd,
): Promise<Reservation> {
  return apiClient.post(`/reservations/${reservationId}/extend`, loanEnd);
}

export function reportCondition(
  reservationId: string,
  condition: MessageContent,
): Promise<Reservation> {
  return apiClient.post(`/reservations/${reservationId}/condition`, condition);
}

export function blockItemForRepair(
  reservationId: string,
  input: RepairInput,
): Promise<Reservation> {
  return apiClient.post(
    `/reservations/${reservationId}/block-for-repair`,
    input,
  );
}
