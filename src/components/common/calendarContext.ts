import {createContext} from 'react';
import type {ColorName} from '../../theme';

/** YYYY-MM-DD dates; endDate is inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface DayAnnotation {
  /** Shown under the day number. */
  text: string;
  /** Appended to the day's accessible name; defaults to text. */
  label?: string;
  color: ColorName;
}

export interface CalendarDayOptions {
  today: string;
  minDate?: string;
  maxDate?: string;
  selection: DateRange | null;
  onSelectDate: (date: string) => void;
  getAnnotation?: (date: string) => DayAnnotation | undefined;
}

export interface DayFocus {
  /** The one day of the month that Tab stops at. */
  tabStopDate: string | undefined;
  recordFocus: (date: string) => void;
  /** Does nothing when the target day is not selectable. */
  moveFocus: (fromDate: string, dayCount: number) => void;
  /** True once after moveFocus has chosen date, whose cell may mount later. */
  consumeFocusRequest: (date: string) => boolean;
}

export function isSelectableDate(
  date: string,
  {minDate = date, maxDate = date}: CalendarDayOptions,
): boolean {
  return date >= minDate && date <= maxDate;
}

/** Reaches the day cells, which react-native-calendars memoises on its own props. */
export const CalendarContext = createContext<
  (CalendarDayOptions & DayFocus) | null
>(null);
