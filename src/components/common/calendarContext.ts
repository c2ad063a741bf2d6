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

/** Reaches the day cells, which react-native-calendars memoises on its own props. */
export const CalendarContext = createContext<CalendarDayOptions | null>(null);
