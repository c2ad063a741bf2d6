import {formatMinuteOfDay, SLOT_MINUTES} from './calendarDates';
import {isHourlyPeriod} from './periods';
import {
  getDayEnd,
  getDayStart,
  getInstant,
  getLocalDate,
  getLocalTime,
  isExistingTime,
} from './timeZones';
import type {DayPeriod, Interval, Period} from './types';

export function getDayInterval(
  {startDate, endDate}: DayPeriod,
  timeZone: string,
): Interval {
  return {
    start: getDayStart(startDate, timeZone),
    end: getDayEnd(endDate, timeZone),
  };
}

/** The local days that interval touches. */
export function getDayPeriod(
  {start, end}: Interval,
  timeZone: string,
): DayPeriod {
  return {
    startDate: getLocalDate(start, timeZone),
    endDate: getLocalDate(end - 1, timeZone),
  };
}

export function getInterval(period: Period, timeZone: string): Interval {
  return isHourlyPeriod(period)
    ? {
        start: getInstant(period.date, period.startTime, timeZone),
        end: getInstant(period.date, period.endTime, timeZone),
      }
    : getDayInterval(period, timeZone);
}

/** The inverse of getInterval. */
export function getPeriod(
  interval: Interval & {isHourly: boolean},
  timeZone: string,
): Period {
  if (!interval.isHourly) {
    return getDayPeriod(interval, timeZone);
  }
  const date = getLocalDate(interval.start, timeZone);
  return {
    date,
    startTime: getLocalTime(interval.start, timeZone),
    endTime:
      interval.end === getDayEnd(date, timeZone)
        ? '24:00'
        : getLocalTime(interval.end, timeZone),
  };
}

/** The slot boundaries, 00:00 to 24:00, that exist on date. */
export function listSlotTimes(date: string, timeZone: string): string[] {
  return Array.from({length: (24 * 60) / SLOT_MINUTES + 1}, (_, index) =>
    formatMinuteOfDay(index * SLOT_MINUTES),
  ).filter(time => isExistingTime(date, time, timeZone));
}
