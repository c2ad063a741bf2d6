import type {QuoteInput, WaitlistEntry} from '@lendcrate/domain';
import {
  createWaitlistEntry,
  deleteWaitlistEntry,
  fetchWaitlistEntries,
} from '../services/waitlistApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {loanQueryKeys} from './useReservations';

const waitlistQueryKey = ['reservations', 'waitlist'] as const;

export function useWaitlistEntries(): PagedQuery<WaitlistEntry> {
  return usePagedQuery({
    queryKey: waitlistQueryKey,
    fetchPage: fetchWaitlistEntries,
    staleTime: 0,
  });
}

export function useCreateWaitlistEntry(): ApiMutation<
  WaitlistEntry,
  QuoteInput
> {
  // An already_available refusal means that the quote and the calendar are stale too.
  return useApiMutation({
    mutationFn: createWaitlistEntry,
    invalidates: loanQueryKeys,
  });
}

/** The variable is the entry's id. */
export function useDeleteWaitlistEntry(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: deleteWaitlistEntry,
    invalidates: [waitlistQueryKey],
  });
}
