import type {CalendarFeed} from '@lendcrate/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createCalendarFeed,
  fetchCalendarFeed,
  revokeCalendarFeed,
} from '../services/calendarFeedApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';

const calendarFeedQueryKey = ['calendarFeed'] as const;

/** The URL is a credential, so it stays out of the offline cache. */
export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useQuery({
    queryKey: calendarFeedQueryKey,
    queryFn: ({signal}) => fetchCalendarFeed(signal),
    meta: {persist: false},
  });
}

/** The variable is whether the feed should exist. */
export function useSetCalendarFeed(): ApiMutation<CalendarFeed, boolean> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? createCalendarFeed() : revokeCalendarFeed(),
    invalidates: [calendarFeedQueryKey],
    onSuccess: feed => queryClient.setQueryData(calendarFeedQueryKey, feed),
  });
}
