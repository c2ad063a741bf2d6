import {getMonth} from '@lendcrate/domain';
import {useState} from 'react';
import {useMonthAvailability} from '../../hooks/useLending';
import type {ItemReference} from '../../services/lendingApi';
import type {DayAnnotation} from '../common/calendarContext';
import type {MonthCalendarProps} from '../common/MonthCalendar';
import type {QueryStatus} from '../common/QueryFallback';
import {useAvailabilityAnnotation} from './useAvailabilityAnnotation';

interface AvailabilityCalendarState {
  calendarProps: Pick<
    MonthCalendarProps,
    'month' | 'onMonthChange' | 'getAnnotation'
  >;
  failedQuery: QueryStatus | undefined;
}

/** Holds the displayed month, which follows focusDate, and annotates its days with the units left. */
export function useAvailabilityCalendar(
  items: ItemReference[],
  focusDate: string,
): AvailabilityCalendarState {
  const [browsed, setBrowsed] = useState({
    focusDate,
    month: getMonth(focusDate),
  });
  const month =
    browsed.focusDate === focusDate ? browsed.month : getMonth(focusDate);
  const {listAvailabilities, failedQuery} = useMonthAvailability(items, month);
  const describeAvailability = useAvailabilityAnnotation();

  function getAnnotation(date: string): DayAnnotation | undefined {
    const availabilities = listAvailabilities(date);
    return items.length > 0 && availabilities.length === items.length
      ? describeAvailability(availabilities)
      : undefined;
  }

  return {
    calendarProps: {
      month,
      onMonthChange: nextMonth => setBrowsed({focusDate, month: nextMonth}),
      getAnnotation,
    },
    failedQuery,
  };
}
