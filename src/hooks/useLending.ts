import {
  getMonthRange,
  type DayAvailability,
  type DaySchedule,
  type ItemLending,
} from '@lendcrate/domain';
import {useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  fetchAvailability,
  fetchDaySchedule,
  fetchItemLending,
  type ItemReference,
} from '../services/lendingApi';
import {LOAN_REFETCH_INTERVAL_MS} from './useReservations';

export function useItemLending(
  item: ItemReference,
): UseQueryResult<ItemLending> {
  return useQuery({
    queryKey: ['items', 'lending', item],
    queryFn: ({signal}) => fetchItemLending(item, signal),
    staleTime: 0,
    refetchInterval: LOAN_REFETCH_INTERVAL_MS,
  });
}

export function useDaySchedule(
  item: ItemReference,
  date: string,
): UseQueryResult<DaySchedule> {
  return useQuery({
    queryKey: ['items', 'schedule', item, date],
    queryFn: ({signal}) => fetchDaySchedule(item, date, signal),
    staleTime: 0,
  });
}

interface MonthAvailability {
  /** The availability of each loaded item on date. */
  listAvailabilities: (date: string) => DayAvailability[];
  /** The first query that has neither data nor a request in flight. */
  failedQuery: UseQueryResult | undefined;
}

export function useMonthAvailability(
  items: ItemReference[],
  month: string,
): MonthAvailability {
  const queries = useQueries({
    queries: items.map(item => ({
      queryKey: ['items', 'availability', item, month],
      queryFn: ({signal}: {signal: AbortSignal}) =>
        fetchAvailability(item, getMonthRange(month), signal),
      staleTime: 0,
    })),
  });
  const days = queries.flatMap(query => query.data?.data ?? []);
  return {
    listAvailabilities: date => days.filter(day => day.date === date),
    failedQuery: queries.find(query => query.error && !query.data),
  };
}
