import {getInterval, getPeriod} from '../time/intervals';
import {convertToLocalPeriod, isHourlyPeriod} from '../time/periods';
import {getLocalDate, getSlotTime} from '../time/timeZones';
import {checkAvailability, checkUnitsOnHand, isAvailable} from './availability';
import {checkPeriodLimits, isWithinItemLimits} from './dateLimits';
import {isFreeReservation} from './fees';
import {requirePeriodFields} from './periodInput';
import {createRefusal} from './refusals';
import type {LoanEnd} from './requestSchemas';
import type {ItemSchedule, ReservationState} from './types';

function resolveEarlyStart(
  schedule: ItemSchedule,
  reservation: ReservationState,
): number {
  const {item, now} = schedule;
  const today = getLocalDate(now, item.timeZone);
  const current = getPeriod(reservation, item.timeZone);
  const {startDate, startTime} = convertToLocalPeriod(current);
  const moved = isHourlyPeriod(current)
    ? {...current, startTime: getSlotTime(now, item.timeZone)}
    : {...current, startDate: today};
  const {start} = getInterval(moved, item.timeZone);
  // An hourly fee is that of one day whatever its length; an added day changes any other fee.
  const keepsLimitsAndFee =
    isWithinItemLimits(item, moved) &&
    (reservation.isHourly
      ? startDate === today
      : isFreeReservation(reservation, item));
  if (
    keepsLimitsAndFee &&
    isAvailable(schedule, {start, end: reservation.start}, reservation.qty)
  ) {
    return start;
  }
  throw createRefusal(
    item,
    'pickup_too_early',
    `Pickup is not possible before ${startDate} ${startTime ?? '00:00'}`,
    {
      date: startDate,
      time: startTime,
    },
  );
}

/** Returns the reservation's start after a pickup at schedule.now, or throws a 409. */
export function resolvePickupStart(
  schedule: ItemSchedule,
  reservation: ReservationState,
): number {
  if (schedule.now >= reservation.end) {
    throw createRefusal(
      schedule.item,
      'pickup_expired',
      `reservationId ${reservation.id} has ended`,
    );
  }
  const start =
    schedule.now < reservation.start
      ? resolveEarlyStart(schedule, reservation)
      : reservation.start;
  checkUnitsOnHand(schedule, reservation.qty);
  return start;
}

/** Returns the reservation's end after an extension, or throws. The current end is accepted as a repeat. */
export function resolveExtendedEnd(
  schedule: ItemSchedule,
  reservation: ReservationState,
  loanEnd: LoanEnd,
): number {
  const {item} = schedule;
  if (!isFreeReservation(reservation, item)) {
    throw createRefusal(
      item,
      'free_items_only',
      `Extending reservationId ${reservation.id} requires a checkout`,
    );
  }
  const field = reservation.isHourly ? 'endTime' : 'endDate';
  const period = {
    ...getPeriod(reservation, item.timeZone),
    ...requirePeriodFields(loanEnd, [field]),
  };
  checkPeriodLimits(item, period);
  const {end} = getInterval(period, item.timeZone);
  if (end < reservation.end) {
    throw createRefusal(
      item,
      'end_not_later',
      `${field} ${loanEnd[field]} precedes the current end`,
      {field},
    );
  }
  // The elapsed part of an overdue loan's added period cannot conflict with anything.
  const start = Math.max(reservation.end, schedule.now);
  if (end > start) {
    checkAvailability(schedule, {start, end}, reservation.qty);
  }
  return end;
}
