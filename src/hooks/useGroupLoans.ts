import {
  STATUSES_BY_VIEW,
  type GroupLoanQuery,
  type LendInput,
  type LoanSummary,
  type Reservation,
  type ReservationView,
  type ScannedReturn,
} from '@lendcrate/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  fetchGroupLoans,
  fetchGroupLoanSummary,
  lendItem,
  returnScannedItem,
} from '../services/groupLoansApi';
import {applyTransition} from '../services/reservationsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {
  LOAN_REFETCH_INTERVAL_MS,
  loanQueryKeys,
  reservationListsQueryKey,
  useReservationMutation,
} from './useReservations';

export type GroupLoanFilters = Pick<GroupLoanQuery, 'borrowerId' | 'itemId'>;

export function useGroupLoans(
  groupId: string,
  view: ReservationView,
  filters: GroupLoanFilters,
  enabled = true,
): PagedQuery<Reservation> {
  return usePagedQuery({
    queryKey: [...reservationListsQueryKey, groupId, view, filters],
    fetchPage: (cursor, signal) =>
      fetchGroupLoans(groupId, {...filters, view, cursor}, signal),
    enabled,
    staleTime: 0,
    refetchInterval: view !== 'history' && LOAN_REFETCH_INTERVAL_MS,
  });
}

export function useGroupLoanSummary(
  groupId: string,
): UseQueryResult<LoanSummary> {
  return useQuery({
    queryKey: ['reservations', 'summary', groupId],
    queryFn: ({signal}) => fetchGroupLoanSummary(groupId, signal),
    staleTime: 0,
    refetchInterval: LOAN_REFETCH_INTERVAL_MS,
  });
}

export function hasLoanFilters({
  borrowerId,
  itemId,
}: GroupLoanFilters): boolean {
  return Boolean(borrowerId || itemId);
}

/** Without filters, counts only what needs an admin; with them, every open view, if one page holds all matches. */
export function useGroupLoanCounts(
  groupId: string,
  filters: GroupLoanFilters,
): {
  countsByView: Partial<Record<ReservationView, number>>;
  refetch: () => unknown;
} {
  const summary = useGroupLoanSummary(groupId);
  const matches = useGroupLoans(
    groupId,
    'open',
    filters,
    hasLoanFilters(filters),
  );
  if (!hasLoanFilters(filters)) {
    return {
      countsByView: {
        overdue: summary.data?.overdueCount,
        toConfirm: summary.data?.toConfirmCount,
      },
      refetch: summary.refetch,
    };
  }
  const entries = Object.entries(STATUSES_BY_VIEW).map(([view, statuses]) => [
    view,
    matches.data?.filter(({status}) => statuses.includes(status)).length,
  ]);
  return {
    countsByView: matches.hasNextPage ? {} : Object.fromEntries(entries),
    refetch: matches.refetch,
  };
}

export function useLendItem(
  groupId: string,
): ApiMutation<Reservation, LendInput> {
  return useReservationMutation(input => lendItem(groupId, input));
}

/** The variable is an item's qrCode or an ISBN. */
export function useScannedReturn(
  groupId: string,
): ApiMutation<ScannedReturn, string> {
  return useApiMutation({
    mutationFn: (code: string) => returnScannedItem(groupId, code),
    invalidates: loanQueryKeys,
  });
}

/** Takes a loan to returned. A repeated return has no effect, so this also confirms a pending one. */
export function useReceiveReturn(): ApiMutation<Reservation, Reservation> {
  return useReservationMutation(async ({id: reservationId}) => {
    const loan = await applyTransition({reservationId, transition: 'return'});
    return loan.status === 'returned_pending'
      ? applyTransition({reservationId, transition: 'confirm'})
      : loan;
  });
}
