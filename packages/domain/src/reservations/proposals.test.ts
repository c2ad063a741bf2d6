import {describe, expect, it} from 'vitest';
import {buildSchedule, buildState} from '../../../../test/support/schedules';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {
  findNextAvailablePeriod,
  proposeExtendedPeriod,
  proposeLoanPeriod,
} from './proposals';

describe('findNextAvailablePeriod', () => {
  it.each([
    [
      'skips grace days and a gap that is too short',
      {graceAfter: 1, reservations: [buildDays(10, 12), buildDays(15)]},
      buildDays(11, 12),
      buildDays(17, 18),
    ],
    [
      'skips a blocked range',
      {blockedRanges: [buildDays(1, 40)]},
      buildDays(2),
      buildDays(41),
    ],
    [
      'prefers a later time on the same day',
      {reservations: [buildHours(2, '09:00', '12:30')]},
      buildHours(2, '10:00', '11:00'),
      buildHours(2, '12:30', '13:30'),
    ],
    [
      'keeps the times on a later day',
      {reservations: [buildDays(2, 3)]},
      buildHours(2, '10:00', '11:00'),
      buildHours(4, '10:00', '11:00'),
    ],
    [
      'skips a day that lacks the times',
      {timeZone: 'Europe/Berlin', reservations: [buildDays(27)]},
      buildHours(27, '02:00', '04:00'),
      buildHours(29, '02:00', '04:00'),
    ],
    [
      'stops at the latest start',
      {blockedRanges: [buildDays(1, 731)]},
      buildDays(2),
      null,
    ],
  ])('%s', (_, fields, period, expectedPeriod) => {
    expect(
      findNextAvailablePeriod(buildSchedule(fields), {period, qty: 1}),
    ).toEqual(expectedPeriod);
  });

  it('returns null when qty exceeds stock', () => {
    expect(
      findNextAvailablePeriod(buildSchedule(), {period: buildDays(1), qty: 2}),
    ).toBeNull();
  });
});

describe('proposeLoanPeriod', () => {
  it.each([
    ['stops at 14 days', {maxDays: 60}, buildDays(1, 14)],
    ['stops at maxDays', {maxDays: 3}, buildDays(1, 3)],
    [
      'stops before the grace of a reservation',
      {graceBefore: 1, reservations: [buildDays(6)]},
      buildDays(1, 4),
    ],
    [
      'stops before the day of an hourly reservation',
      {reservations: [buildHours(3, '15:00', '16:00')]},
      buildDays(1, 2),
    ],
    [
      'proposes hours when today is partly reserved',
      {reservations: [buildHours(1, '15:00', '16:00')]},
      buildHours(1, '09:00', '15:00'),
    ],
    ['returns null when blocked', {blockedRanges: [buildDays(1)]}, null],
  ])('%s', (_, fields, expectedPeriod) => {
    expect(proposeLoanPeriod(buildSchedule(fields), 1)).toEqual(expectedPeriod);
  });
});

describe('proposeExtendedPeriod', () => {
  it.each([
    ['stops at maxDays', {maxDays: 5}, buildDays(2, 3), buildDays(2, 6)],
    [
      'stops before a reservation',
      {reservations: [buildDays(5)]},
      buildDays(2, 3),
      buildDays(2, 4),
    ],
    [
      'stops at 24:00',
      {},
      buildHours(2, '09:00', '10:00'),
      buildHours(2, '09:00', '24:00'),
    ],
    ['returns null at maxDays', {maxDays: 2}, buildDays(2, 3), null],
    [
      'returns null after maxDays was lowered',
      {maxDays: 1},
      buildDays(2, 5),
      null,
    ],
    [
      'returns null when the latest end is past',
      {maxDays: 3, now: getTimestamp(9)},
      buildDays(1, 2),
      null,
    ],
  ])('%s', (_, fields, period, expectedPeriod) => {
    expect(
      proposeExtendedPeriod(buildSchedule(fields), buildState(period)),
    ).toEqual(expectedPeriod);
  });
});
