import {listDates} from '../time/calendarDates';
import {getDayInterval, getInterval, listSlotTimes} from '../time/intervals';
import type {DayPeriod, Interval, LocalPeriod} from '../time/types';
import {CHECKED_OUT_STATUSES} from './constants';
import {isPastHourlyPeriod} from './dateLimits';
import {createRefusal} from './refusals';
import type {DayAvailability, SlotAvailability} from './responseSchemas';
import {buildTimeline, getAvailability, hasFreeInstant} from './timeline';
import type {ItemSchedule} from './types';

export function isAvailable(
  schedule: ItemSchedule,
  interval: Interval,
  qty: number,
): boolean {
  return getAvailability(buildTimeline(schedule), interval).availableQty >= qty;
}

/** Throws a 409, with nextAvailable in its details, unless qty units are free throughout interval. */
export function checkAvailability(
  schedule: ItemSchedule,
  interval: Interval,
  qty: number,
  nextAvailable: LocalPeriod | null = null,
): void {
  const {availableQty, isBlocked} = getAvailability(
    buildTimeline(schedule),
    interval,
  );
  if (isBlocked) {
    throw createRefusal(
      schedule.item,
      'blocked_range',
      'The period overlaps a blocked range',
      {nextAvailable},
    );
  }
  if (qty > availableQty) {
    throw createRefusal(
      schedule.item,
      'not_available',
      `qty ${qty} exceeds availableQty ${availableQty}`,
      {availableQty, nextAvailable},
    );
  }
}

/** The units that are free at schedule.now. */
export function getAvailableQtyNow(schedule: ItemSchedule): number {
  return getAvailability(buildTimeline(schedule), {
    start: schedule.now,
    end: schedule.now + 1,
  }).availableQty;
}

/** Throws a 409 unless qty units are physically in. */
export function checkUnitsOnHand(
  {item, reservations}: ItemSchedule,
  qty: number,
): void {
  const checkedOutQty = reservations
    .filter(reservation => CHECKED_OUT_STATUSES.includes(reservation.status))
    .reduce((total, reservation) => total + reservation.qty, 0);
  if (qty > item.stock - checkedOutQty) {
    throw createRefusal(
      item,
      'units_checked_out',
      `qty ${qty} plus checkedOutQty ${checkedOutQty} exceeds stock ${item.stock}`,
      {
        availableQty: Math.max(item.stock - checkedOutQty, 0),
      },
    );
  }
}

export function listDayAvailability(
  schedule: ItemSchedule,
  {startDate, endDate}: DayPeriod,
): DayAvailability[] {
  const timeline = buildTimeline(schedule);
  const {item, now} = schedule;
  return listDates(startDate, endDate).map(date => {
    const day = getDayInterval({startDate: date, endDate: date}, item.timeZone);
    return {
      date,
      ...getAvailability(timeline, day),
      hasFreeSlot: item.hourly
        ? hasFreeInstant(timeline, {
            start: Math.max(day.start, now),
            end: day.end,
          })
        : undefined,
    };
  });
}

/** The 30-minute slots of date that are not past. */
export function listSlotAvailability(
  schedule: ItemSchedule,
  date: string,
): SlotAvailability[] {
  const {timeZone} = schedule.item;
  const timeline = buildTimeline(schedule);
  return listSlotTimes(date, timeZone).flatMap((startTime, index, times) => {
    const endTime = times[index + 1];
    if (
      !endTime ||
      isPastHourlyPeriod({date, startTime, endTime}, schedule.now, timeZone)
    ) {
      return [];
    }
    const {availableQty} = getAvailability(
      timeline,
      getInterval({date, startTime, endTime}, timeZone),
    );
    return {startTime, endTime, availableQty};
  });
}
