import type {
  Checkout,
  Onboarding,
  OnboardingInput,
  Page,
  Payment,
  PayoutAccount,
  ReservationPayment,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function startCheckout(reservationId: string): Promise<Checkout> {
  return apiClient.post(`/reservations/${reservationId}/checkout`);
}

export function fetchReservationPayment(
  reservationId: string,
  signal: AbortSignal,
): Promise<ReservationPayment> {
  return apiClient.get(`/reservations/${reservationId}/payment`, {signal});
}

export function syncReservationPayment(
  reservationId: string,
): Promise<ReservationPayment> {
  return apiClient.post(`/reservations/${reservationId}/payment/sync`);
}

export function requestRefund(
  reservationId: string,
): Promise<ReservationPayment> {
  return apiClient.post(`/reservations/${reservationId}/refund`);
}

export function fetchPayments(
  groupId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Payment>> {
  return apiClient.get(`/groups/${groupId}/payments`, {
    params: {cursor},
    signal,
  });
}

export function fetchPayoutAccount(
  groupId: string,
  signal: AbortSignal,
): Promise<PayoutAccount> {
  return apiClient.get(`/groups/${groupId}/payout-account`, {signal});
}

export function startOnboarding(
  groupId: string,
  input: OnboardingInput,
): Promise<Onboarding> {
  return apiClient.post(`/groups/${groupId}/payout-account`, input);
}

export function syncPayoutAccount(groupId: string): Promise<PayoutAccount> {
  return apiClient.post(`/groups/${groupId}/payout-account/sync`);
}
