import {addDays} from '../time/calendarDates';
import {getInterval, getPeriod, listSlotTimes} from '../time/intervals';
import {
  convertToLocalPeriod,
  countPeriodDays,
  isHourlyPeriod,
} from '../time/periods';
import {
  getDayStart,
  getLocalDate,
  getSlotTime,
  isExistingTime,
} from '../time/timeZones';
import type {HourlyPeriod, Period} from '../time/types';
import {MAX_BORROW_NOW_DAYS} from './constants';
import {getLatestStartDate} from './dateLimits';
import {requirePeriodFields} from './periodInput';
import type {LoanEnd} from './requestSchemas';
import {buildTimeline, findAvailabilityEnd, getAvailability} from './timeline';
import type {ItemSchedule, PeriodRequest, ReservationState} from './types';

function listLaterHourlyPeriods(
  period: HourlyPeriod,
  timeZone: string,
): HourlyPeriod[] {
  const times = listSlotTimes(period.date, timeZone);
  const slotCount =
    times.indexOf(period.endTime) - times.indexOf(period.startTime);
  return times.flatMap((startTime, index) => {
    const endTime = times[index + slotCount];
    return endTime && startTime > period.startTime
      ? {date: period.date, startTime, endTime}
      : [];
  });
}

/** Yields period, then its later times on the same day, then period on each later day. */
function* generateCandidates(
  period: Period,
  {item, now}: ItemSchedule,
): Generator<Period> {
  yield period;
  if (isHourlyPeriod(period)) {
    yield* listLaterHourlyPeriods(period, item.timeZone);
  }
  const {startDate} = convertToLocalPeriod(period);
  const latestDate = getLatestStartDate(now, item.timeZone);
  for (
    let date = addDays(startDate, 1);
    date <= latestDate;
    date = addDays(date, 1)
  ) {
    if (!isHourlyPeriod(period)) {
      yield {
        startDate: date,
        endDate: addDays(date, countPeriodDays(period) - 1),
      };
    } else if (
      isExistingTime(date, period.startTime, item.timeZone) &&
      isExistingTime(date, period.endTime, item.timeZone)
    ) {
      yield {...period, date};
    }
  }
}

/** The first period of the requested length, at or after the requested one, in which qty is free. */
export function findNextAvailablePeriod(
  schedule: ItemSchedule,
  {period, qty}: PeriodRequest,
): Period | null {
  const {stock, timeZone} = schedule.item;
  if (qty > stock) {
    return null;
  }
  const timeline = buildTimeline(schedule);
  for (const candidate of generateCandidates(period, schedule)) {
    if (
      getAvailability(timeline, getInterval(candidate, timeZone))
        .availableQty >= qty
    ) {
      return candidate;
    }
  }
  return null;
}

/**
 * Ends period where qty stops being free, checking from checkStart (default: the
 * period's start). Returns null when no future day or slot after checkStart remains.
 */
function truncatePeriod(
  schedule: ItemSchedule,
  {period, qty}: PeriodRequest,
  checkStart?: number,
): Period | null {
  const {timeZone} = schedule.item;
  const isHourly = isHourlyPeriod(period);
  const interval = getInterval(period, timeZone);
  const start = checkStart ?? interval.start;
  const availabilityEnd = findAvailabilityEnd(
    buildTimeline(schedule),
    {start, end: interval.end},
    qty,
  );
  const end = isHourly
    ? availabilityEnd
    : getDayStart(getLocalDate(availabilityEnd, timeZone), timeZone);
  return end > Math.max(start, schedule.now)
    ? getPeriod({start: interval.start, end, isHourly}, timeZone)
    : null;
}

/** The period from today to endDate, or from the current slot to endTime. */
export function getPeriodFromNow(
  {item, now}: ItemSchedule,
  loanEnd: LoanEnd,
): Period {
  const today = getLocalDate(now, item.timeZone);
  return loanEnd.endTime
    ? {
        date: today,
        startTime: getSlotTime(now, item.timeZone),
        ...requirePeriodFields(loanEnd, ['endTime']),
      }
    : {startDate: today, ...requirePeriodFields(loanEnd, ['endDate'])};
}

/** The longest loan that can start now: whole days if possible, otherwise hours. */
export function proposeLoanPeriod(
  schedule: ItemSchedule,
  qty: number,
): Period | null {
  const {item, now} = schedule;
  const dayCount = Math.min(item.maxDays, MAX_BORROW_NOW_DAYS);
  const endDate = addDays(getLocalDate(now, item.timeZone), dayCount - 1);
  const proposeUntil = (loanEnd: LoanEnd): Period | null =>
    truncatePeriod(schedule, {
      period: getPeriodFromNow(schedule, loanEnd),
      qty,
    });
  return (
    proposeUntil({endDate}) ??
    (item.hourly ? proposeUntil({endTime: '24:00'}) : null)
  );
}

/** The reservation's period at its latest possible end. */
export function proposeExtendedPeriod(
  schedule: ItemSchedule,
  reservation: ReservationState,
): Period | null {
  const {item} = schedule;
  if (reservation.isHourly && !item.hourly) {
    return null;
  }
  const current = getPeriod(reservation, item.timeZone);
  const period = isHourlyPeriod(current)
    ? {...current, endTime: '24:00'}
    : {...current, endDate: addDays(current.startDate, item.maxDays - 1)};
  return truncatePeriod(
    schedule,
    {period, qty: reservation.qty},
    Math.max(reservation.end, schedule.now),
  );
}
