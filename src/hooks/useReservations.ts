import type {
  BorrowNowInput,
  ExtensionOptions,
  LoanEnd,
  LoanSummary,
  MessageContent,
  Page,
  RepairInput,
  Reservation,
  ReservationInput,
  ReservationView,
} from '@lendcrate/domain';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  applyTransition,
  blockItemForRepair,
  borrowItemNow,
  createReservation,
  extendReservation,
  fetchExtensionOptions,
  fetchOwnLoanSummary,
  fetchOwnReservations,
  fetchReservation,
  reportCondition,
  type TransitionRequest,
} from '../services/reservationsApi';
import {waitForDoubleTapInterval} from '../utils/doubleTap';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

/** The key prefixes of every query that depends on reservations. */
export const loanQueryKeys = [['reservations'], ['items']] as const;
export const reservationListsQueryKey = ['reservations', 'lists'] as const;

/** For results that are valid only at the time of the request. */
export const uncachedQueryOptions = {
  staleTime: 0,
  gcTime: 0,
  meta: {persist: false},
} as const;

/** Jobs and other users change statuses while a screen is open. */
export const LOAN_REFETCH_INTERVAL_MS = 60_000;
const PENDING_PAYMENT_REFETCH_INTERVAL_MS = 10_000;
/** Open reservations are grouped by status on the device, so one page should hold them all. */
const OPEN_PAGE_SIZE = 100;

function getReservationQueryKey(reservationId: string): readonly string[] {
  return ['reservations', 'detail', reservationId];
}

export function useOwnReservations(
  view: ReservationView,
): PagedQuery<Reservation> {
  const limit = view === 'open' ? OPEN_PAGE_SIZE : undefined;
  return usePagedQuery({
    queryKey: [...reservationListsQueryKey, 'own', view],
    fetchPage: (cursor, signal) =>
      fetchOwnReservations({view, cursor, limit}, signal),
    staleTime: 0,
    refetchInterval: view === 'open' && LOAN_REFETCH_INTERVAL_MS,
  });
}

export function useOwnLoanSummary(): UseQueryResult<LoanSummary> {
  return useQuery({
    queryKey: ['reservations', 'summary'],
    queryFn: ({signal}) => fetchOwnLoanSummary(signal),
    refetchInterval: LOAN_REFETCH_INTERVAL_MS,
  });
}

export function useReservation(
  reservationId: string,
): UseQueryResult<Reservation> {
  return useQuery({
    queryKey: getReservationQueryKey(reservationId),
    queryFn: ({signal}) => fetchReservation(reservationId, signal),
    staleTime: 0,
    refetchInterval: query =>
      query.state.data?.status === 'pending_payment'
        ? PENDING_PAYMENT_REFETCH_INTERVAL_MS
        : LOAN_REFETCH_INTERVAL_MS,
  });
}

export function useExtensionOptions(
  reservationId: string,
): UseQueryResult<ExtensionOptions> {
  return useQuery({
    queryKey: ['reservations', 'extension', reservationId],
    queryFn: ({signal}) => fetchExtensionOptions(reservationId, signal),
    ...uncachedQueryOptions,
  });
}

/** Writes the result to the cache, so that its previous actions are not offered during the refetch. */
export function useReservationMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Reservation>,
): ApiMutation<Reservation, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: loanQueryKeys,
    onSuccess(saved) {
      queryClient.setQueryData(getReservationQueryKey(saved.id), saved);
      queryClient.setQueriesData<InfiniteData<Page<Reservation>>>(
        {queryKey: reservationListsQueryKey},
        list =>
          list && {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              data: page.data.map(row => (row.id === saved.id ? saved : row)),
            })),
          },
      );
    },
  });
}

export function useCreateReservation(): ApiMutation<
  Reservation,
  ReservationInput
> {
  return useReservationMutation(createReservation);
}

export function useBorrowNow(): ApiMutation<Reservation, BorrowNowInput> {
  return useReservationMutation(borrowItemNow);
}

export function useReservationTransition(): ApiMutation<
  Reservation,
  TransitionRequest
> {
  return useReservationMutation(request =>
    waitForDoubleTapInterval(applyTransition(request)),
  );
}

export function useExtendReservation(
  reservationId: string,
): ApiMutation<Reservation, LoanEnd> {
  return useReservationMutation(loanEnd =>
    extendReservation(reservationId, loanEnd),
  );
}

/** Also returns the loan, in the same request, when it is still out. */
export function useReportCondition({
  id,
  actions,
}: Reservation): ApiMutation<Reservation, MessageContent> {
  return useReservationMutation(condition =>
    actions.includes('return')
      ? applyTransition({reservationId: id, transition: 'return', condition})
      : reportCondition(id, condition),
  );
}

export function useBlockForRepair(
  reservationId: string,
): ApiMutation<Reservation, RepairInput> {
  return useReservationMutation(input =>
    blockItemForRepair(reservationId, input),
  );
}
