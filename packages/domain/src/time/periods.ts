import {countDays} from './calendarDates';
import type {HourlyPeriod, LocalPeriod, Period} from './types';

export function isHourlyPeriod(period: Period): period is HourlyPeriod {
  return 'date' in period;
}

export function convertToLocalPeriod(period: Period): LocalPeriod {
  return isHourlyPeriod(period)
    ? {
        startDate: period.date,
        endDate: period.date,
        startTime: period.startTime,
        endTime: period.endTime,
      }
    : {
        startDate: period.startDate,
        endDate: period.endDate,
        startTime: null,
        endTime: null,
      };
}

export function convertToPeriod({
  startDate,
  endDate,
  startTime,
  endTime,
}: LocalPeriod): Period {
  return startTime && endTime
    ? {date: startDate, startTime, endTime}
    : {startDate, endDate};
}

/** Hours round up to one day. */
export function countPeriodDays(period: Period): number {
  return isHourlyPeriod(period)
    ? 1
    : countDays(period.startDate, period.endDate);
}
