import type {Checkout, Payment, ReservationPayment} from '@lendcrate/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchPayments,
  fetchReservationPayment,
  requestRefund,
  startCheckout,
  syncReservationPayment,
} from '../services/paymentsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {
  LOAN_REFETCH_INTERVAL_MS,
  uncachedQueryOptions,
} from './useReservations';

// Under `reservations`, so that every change to a reservation invalidates its payment.
const paymentsQueryKey = ['reservations', 'payments'] as const;
const PENDING_REFUND_REFETCH_INTERVAL_MS = 5000;

export function useReservationPayment(
  reservationId: string,
): UseQueryResult<ReservationPayment> {
  return useQuery({
    queryKey: [...paymentsQueryKey, 'reservation', reservationId],
    queryFn: ({signal}) => fetchReservationPayment(reservationId, signal),
    staleTime: 0,
    refetchInterval: query =>
      query.state.data?.payment?.refundStatus === 'pending' &&
      PENDING_REFUND_REFETCH_INTERVAL_MS,
  });
}

export function useGroupPayments(groupId: string): PagedQuery<Payment> {
  return usePagedQuery({
    queryKey: [...paymentsQueryKey, 'group', groupId],
    fetchPage: (cursor, signal) => fetchPayments(groupId, cursor, signal),
    staleTime: 0,
    refetchInterval: LOAN_REFETCH_INTERVAL_MS,
  });
}

/** A reservation has one checkout, so repeating the request returns the same URL. */
export function useCheckout(reservationId: string): UseQueryResult<Checkout> {
  return useQuery({
    queryKey: ['checkout', reservationId],
    queryFn: () => startCheckout(reservationId),
    ...uncachedQueryOptions,
  });
}

/** Has the server ask the processor for the result, and settles once the reservation is refetched. */
export function useCheckoutResult(
  reservationId: string,
): UseQueryResult<ReservationPayment> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['checkoutResult', reservationId],
    async queryFn() {
      const result = await syncReservationPayment(reservationId);
      await queryClient.invalidateQueries({queryKey: ['reservations']});
      return result;
    },
    ...uncachedQueryOptions,
  });
}

export function useRequestRefund(
  reservationId: string,
): ApiMutation<ReservationPayment> {
  return useApiMutation({
    mutationFn: () => requestRefund(reservationId),
    invalidates: [paymentsQueryKey],
  });
}
