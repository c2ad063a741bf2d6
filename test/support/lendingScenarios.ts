import {
  addDays,
  listSlotTimes,
  MINUTE_MS,
  RESERVATION_STATUSES,
} from '@lendcrate/domain';
import fc from 'fast-check';

/** Skipped and repeated hours at night and at midnight, a 30-minute shift, and a fixed 45-minute offset. */
export const TRANSITION_DATES = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Asia/Kathmandu', '2027-06-01'],
];

/** Generates an item's settings, reservations and blocked ranges, a request and a time near transitionDate. */
export function createScenarioArbitrary(timeZone, transitionDate) {
  const dates = fc
    .integer({min: -3, max: 3})
    .map(dayCount => addDays(transitionDate, dayCount));
  const dayPeriods = fc
    .tuple(dates, fc.nat(2))
    .map(([startDate, dayCount]) => ({
      startDate,
      endDate: addDays(startDate, dayCount),
    }));
  const hourlyPeriods = fc
    .tuple(dates, fc.boolean())
    .chain(([date, isNight]) => {
      const times = listSlotTimes(date, timeZone).filter(
        time => !isNight || time <= '04:00' || time >= '23:00',
      );
      return fc
        .subarray(times, {minLength: 2, maxLength: 2})
        .map(([startTime, endTime]) => ({date, startTime, endTime}));
    });
  const periods = fc.oneof(dayPeriods, hourlyPeriods);
  const reservations = fc
    .tuple(
      periods,
      fc.integer({min: 1, max: 2}),
      fc.constantFrom(...RESERVATION_STATUSES),
    )
    .map(([period, qty, status]) => ({...period, qty, status}));
  return fc.record({
    stock: fc.integer({min: 1, max: 10}),
    graceBefore: fc.nat(2),
    graceAfter: fc.nat(2),
    reservations: fc.array(reservations, {maxLength: 8}),
    blockedRanges: fc.array(dayPeriods, {maxLength: 1}),
    requestedPeriod: periods,
    // On a quarter hour, where intervals begin and end, or one millisecond before it.
    now: fc
      .tuple(fc.integer({min: -300, max: 400}), fc.nat(1))
      .map(
        ([quarterHourCount, offsetMs]) =>
          Date.parse(transitionDate) +
          quarterHourCount * 15 * MINUTE_MS -
          offsetMs,
      ),
  });
}
