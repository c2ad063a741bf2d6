import {addDays, countDays} from '../time/calendarDates';
import {isHourlyPeriod} from '../time/periods';
import {
  getInstant,
  getLocalDate,
  getSlotTime,
  isExistingTime,
} from '../time/timeZones';
import type {DayPeriod, HourlyPeriod, Period} from '../time/types';
import {MAX_ADVANCE_DAYS} from './constants';
import {createRefusal} from './refusals';
import type {LendableItem} from './types';

export function getLatestStartDate(now: number, timeZone: string): string {
  return addDays(getLocalDate(now, timeZone), MAX_ADVANCE_DAYS);
}

/** In the second occurrence of a repeated hour, a period that starts at the current slot can be over already. */
export function isPastHourlyPeriod(
  {date, startTime, endTime}: HourlyPeriod,
  now: number,
  timeZone: string,
): boolean {
  return (
    getInstant(date, endTime, timeZone) <= now ||
    (date === getLocalDate(now, timeZone) &&
      startTime < getSlotTime(now, timeZone))
  );
}

function checkStartDate(
  item: LendableItem,
  field: string,
  startDate: string,
  now: number,
): void {
  const today = getLocalDate(now, item.timeZone);
  if (startDate < today) {
    throw createRefusal(
      item,
      'start_in_past',
      `${field} ${startDate} precedes ${today}`,
      {field, date: today},
    );
  }
  const latestDate = getLatestStartDate(now, item.timeZone);
  if (startDate > latestDate) {
    throw createRefusal(
      item,
      'start_too_late',
      `${field} ${startDate} is after ${latestDate}`,
      {field, date: latestDate},
    );
  }
}

function checkDayLimits(
  item: LendableItem,
  {startDate, endDate}: DayPeriod,
): void {
  const {maxDays} = item;
  const dayCount = countDays(startDate, endDate);
  if (dayCount < 1) {
    throw createRefusal(
      item,
      'end_not_later',
      `endDate ${endDate} precedes startDate ${startDate}`,
      {field: 'endDate'},
    );
  }
  if (dayCount > maxDays) {
    throw createRefusal(
      item,
      'max_days_exceeded',
      `dayCount ${dayCount} exceeds maxDays ${maxDays}`,
      {field: 'endDate', maxDays},
    );
  }
}

function checkHourlyLimits(item: LendableItem, period: HourlyPeriod): void {
  if (!item.hourly) {
    throw createRefusal(item, 'hourly_not_allowed', 'hourly is false', {
      field: 'startTime',
    });
  }
  if (period.endTime <= period.startTime) {
    throw createRefusal(
      item,
      'end_not_later',
      `endTime ${period.endTime} is not after startTime ${period.startTime}`,
      {field: 'endTime'},
    );
  }
  for (const field of ['startTime', 'endTime'] as const) {
    if (!isExistingTime(period.date, period[field], item.timeZone)) {
      throw createRefusal(
        item,
        'nonexistent_time',
        `${field} ${period[field]} does not exist on ${period.date} in ${item.timeZone}`,
        {field},
      );
    }
  }
}

/** Whether the item's hourly and maxDays settings allow period. */
export function isWithinItemLimits(
  item: LendableItem,
  period: Period,
): boolean {
  return isHourlyPeriod(period)
    ? item.hourly
    : countDays(period.startDate, period.endDate) <= item.maxDays;
}

/** The date limits that do not depend on the current time. Throws a 422. */
export function checkPeriodLimits(item: LendableItem, period: Period): void {
  if (isHourlyPeriod(period)) {
    checkHourlyLimits(item, period);
  } else {
    checkDayLimits(item, period);
  }
}

/** Every date limit of a new request. Throws a 422. */
export function checkDateLimits(
  item: LendableItem,
  period: Period,
  now: number,
): void {
  checkPeriodLimits(item, period);
  if (!isHourlyPeriod(period)) {
    checkStartDate(item, 'startDate', period.startDate, now);
    return;
  }
  checkStartDate(item, 'date', period.date, now);
  if (isPastHourlyPeriod(period, now, item.timeZone)) {
    throw createRefusal(
      item,
      'start_in_past',
      `startTime ${period.startTime} precedes the current slot`,
      {
        field: 'startTime',
        date: period.date,
        time: getSlotTime(now, item.timeZone),
      },
    );
  }
}
