import {describe, expect, it} from 'vitest';
import {captureError} from '../../../../test/support/outcomes';
import {buildSchedule} from '../../../../test/support/schedules';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {getInterval} from '../time';
import {
  checkAvailability,
  getAvailableQtyNow,
  listSlotAvailability,
} from './availability';
import {createConflictPredicate} from './conflicts';
import {RESERVATION_STATUSES} from './constants';

function getErrorCode(schedule, period, qty = 1) {
  const error = captureError(() =>
    checkAvailability(
      schedule,
      getInterval(period, schedule.item.timeZone),
      qty,
    ),
  );
  return error ? error.code : null;
}

describe('checkAvailability', () => {
  it.each([
    [9, null],
    [10, 'not_available'],
    [12, 'not_available'],
    [13, 'not_available'],
    [14, null],
  ])(
    'with days 10–12 reserved and graceAfter 1, day %i gives %s',
    (day, expectedCode) => {
      const schedule = buildSchedule({
        graceAfter: 1,
        reservations: [buildDays(10, 12)],
      });
      expect(getErrorCode(schedule, buildDays(day))).toBe(expectedCode);
    },
  );

  it('widens a reservation by graceBefore and leaves the request as it is', () => {
    const schedule = buildSchedule({
      graceBefore: 2,
      reservations: [buildDays(10, 12)],
    });
    expect(
      [7, 8, 13].map(day => getErrorCode(schedule, buildDays(day))),
    ).toEqual([null, 'not_available', null]);
  });

  it('applies no grace to blocked ranges', () => {
    const schedule = buildSchedule({
      graceBefore: 2,
      graceAfter: 2,
      blockedRanges: [buildDays(10, 12)],
    });
    expect(
      [9, 10, 12, 13].map(day => getErrorCode(schedule, buildDays(day))),
    ).toEqual([null, 'blocked_range', 'blocked_range', null]);
  });

  it('counts the peak reserved qty, not the sum', () => {
    const schedule = buildSchedule({
      stock: 2,
      reservations: [buildDays(1, 2), buildDays(4, 5)],
    });
    expect(getErrorCode(schedule, buildDays(1, 5))).toBeNull();
    expect(getErrorCode(schedule, buildDays(1, 5), 2)).toBe('not_available');
  });

  it('counts every status except returned and cancelled', () => {
    const uncounted = RESERVATION_STATUSES.filter(
      status =>
        !getErrorCode(
          buildSchedule({reservations: [{...buildDays(1, 2), status}]}),
          buildDays(2),
        ),
    );
    expect(uncounted).toEqual(['returned', 'cancelled']);
  });

  it.each(['on_loan', 'overdue', 'returned_pending'])(
    'counts a late %s unit until the end of today plus graceAfter',
    status => {
      const fields = {
        now: getTimestamp(7),
        reservations: [{...buildDays(1, 5), status}],
      };
      const listCodes = schedule =>
        [7, 8, 9, 20].map(day => getErrorCode(schedule, buildDays(day)));
      expect(listCodes(buildSchedule(fields))).toEqual([
        'not_available',
        null,
        null,
        null,
      ]);
      expect(listCodes(buildSchedule({...fields, graceAfter: 1}))).toEqual([
        'not_available',
        'not_available',
        null,
        null,
      ]);
    },
  );

  it('accepts adjacent hourly periods', () => {
    const schedule = buildSchedule({
      reservations: [buildHours(2, '10:00', '11:30')],
    });
    expect(getErrorCode(schedule, buildHours(2, '11:30', '12:00'))).toBeNull();
    expect(getErrorCode(schedule, buildHours(2, '11:00', '12:00'))).toBe(
      'not_available',
    );
  });
});

describe('getAvailableQtyNow', () => {
  it.each([
    [
      'a reservation later today',
      {reservations: [buildHours(1, '15:00', '16:00')]},
      1,
    ],
    [
      'a reservation that ends now',
      {reservations: [buildHours(1, '08:00', '09:00')]},
      1,
    ],
    [
      'a loan that ends now',
      {reservations: [{...buildHours(1, '08:00', '09:00'), status: 'on_loan'}]},
      0,
    ],
    [
      'graceBefore of tomorrow',
      {graceBefore: 1, reservations: [buildDays(2)]},
      0,
    ],
    ['a blocked range', {stock: 3, blockedRanges: [buildDays(1)]}, 0],
    [
      'more reserved than stock',
      {reservations: [{...buildDays(1), qty: 2}]},
      0,
    ],
  ])('with %s', (_, fields, expectedQty) => {
    expect(getAvailableQtyNow(buildSchedule(fields))).toBe(expectedQty);
  });
});

describe('listSlotAvailability', () => {
  it('starts at the current slot and ends at 24:00', () => {
    const schedule = buildSchedule({
      now: getTimestamp(1, '23:10'),
      reservations: [buildHours(1, '23:30', '24:00')],
    });
    expect(listSlotAvailability(schedule, '2027-03-01')).toEqual([
      {startTime: '23:00', endTime: '23:30', availableQty: 1},
      {startTime: '23:30', endTime: '24:00', availableQty: 0},
    ]);
  });

  it('omits the times that a transition skips', () => {
    const slots = listSlotAvailability(
      buildSchedule({timeZone: 'Europe/Berlin'}),
      '2027-03-28',
    );
    expect(slots).toHaveLength(46);
    expect(slots[3]).toMatchObject({startTime: '01:30', endTime: '03:00'});
  });
});

describe('createConflictPredicate', () => {
  const schedule = buildSchedule({
    stock: 2,
    graceAfter: 1,
    reservations: [buildDays(2, 4), buildDays(4, 5), buildDays(6)],
  });

  it('selects the reservations that exceed a lowered stock together', () => {
    expect(
      schedule.reservations.map(createConflictPredicate(schedule, {stock: 1})),
    ).toEqual([true, true, false]);
  });

  it('selects the reservations that overlap a blocked range, without their grace', () => {
    const blockedRange = getInterval(buildDays(5), 'UTC');
    expect(
      schedule.reservations.map(
        createConflictPredicate(schedule, {blockedRange}),
      ),
    ).toEqual([false, true, false]);
  });
});
