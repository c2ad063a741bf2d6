import {addDays, getMonth} from '@lendcrate/domain';
import {useRef, useState} from 'react';
import {
  isSelectableDate,
  type CalendarDayOptions,
  type DayFocus,
} from './calendarContext';

/** Makes the days of month one tab stop. Moving the focus past its edge changes the month. */
export function useDayFocus(
  month: string,
  onMonthChange: (month: string) => void,
  options: CalendarDayOptions,
): DayFocus {
  const [focusedDate, setFocusedDate] = useState<string>();
  const requestedDate = useRef<string>(null);

  return {
    tabStopDate: [
      focusedDate,
      options.selection?.endDate,
      options.today,
      options.minDate,
      `${month}-01`,
    ].find(
      date =>
        date && getMonth(date) === month && isSelectableDate(date, options),
    ),
    recordFocus: setFocusedDate,
    moveFocus(fromDate, dayCount) {
      const date = addDays(fromDate, dayCount);
      if (isSelectableDate(date, options)) {
        requestedDate.current = date;
        setFocusedDate(date);
        onMonthChange(getMonth(date));
      }
    },
    consumeFocusRequest(date) {
      const isRequested = requestedDate.current === date;
      if (isRequested) {
        requestedDate.current = null;
      }
      return isRequested;
    },
  };
}
