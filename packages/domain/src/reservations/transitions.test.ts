import {describe, expect, it} from 'vitest';
import {captureError} from '../../../../test/support/outcomes';
import {buildSchedule, buildState} from '../../../../test/support/schedules';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {RESERVATION_STATUSES} from './constants';
import {resolvePickupStart} from './periodChanges';
import {getStatusAfterReturn, shouldApplyTransition} from './transitions';

describe('shouldApplyTransition', () => {
  // Columns: pending_payment, reserved, on_loan, overdue, returned_pending, returned, cancelled.
  it.each([
    ['pay', 'apply repeat repeat repeat repeat repeat invalid'],
    ['pickup', 'invalid apply repeat repeat repeat repeat invalid'],
    ['return', 'invalid invalid apply apply repeat repeat invalid'],
    ['confirm', 'invalid invalid invalid invalid apply repeat invalid'],
    ['reject', 'invalid invalid repeat repeat apply invalid invalid'],
    ['cancel', 'apply apply invalid invalid invalid invalid repeat'],
  ])('%s', (transition, expectedOutcomes) => {
    const outcomes = RESERVATION_STATUSES.map(status => {
      try {
        return shouldApplyTransition(transition, {id: 'reservation-1', status})
          ? 'apply'
          : 'repeat';
      } catch (error) {
        return error.code.replace('_transition', '');
      }
    });
    expect(outcomes.join(' ')).toBe(expectedOutcomes);
  });
});

describe('getStatusAfterReturn', () => {
  it.each([
    [true, false, true, 'returned'],
    [false, true, true, 'returned_pending'],
    [null, true, true, 'returned'],
    [null, false, true, 'returned_pending'],
    [false, false, false, 'returned'],
  ])(
    'userReturn %s, userReturnDefault %s and isOwn %s give %s',
    (userReturn, userReturnDefault, isOwn, expectedStatus) => {
      expect(getStatusAfterReturn({userReturn, userReturnDefault, isOwn})).toBe(
        expectedStatus,
      );
    },
  );
});

describe('resolvePickupStart', () => {
  it.each([
    [
      'keeps a start that has passed',
      {now: getTimestamp(3)},
      buildDays(2, 3),
      getTimestamp(2, '00:00'),
    ],
    [
      'moves a day start to today',
      {maxDays: 4},
      buildDays(3, 4),
      getTimestamp(1, '00:00'),
    ],
    [
      'moves a paid hourly start to the current slot',
      {price: 200, now: getTimestamp(1, '09:40')},
      {...buildHours(1, '14:00', '15:00'), fee: 200},
      getTimestamp(1, '09:30'),
    ],
  ])('%s', (_, fields, reservation, expectedStart) => {
    expect(
      resolvePickupStart(buildSchedule(fields), buildState(reservation)),
    ).toBe(Date.parse(expectedStart));
  });

  it.each([
    [
      'the added days are reserved',
      {reservations: [buildDays(2)]},
      buildDays(3, 4),
      null,
    ],
    [
      'the added days are blocked',
      {blockedRanges: [buildDays(1)]},
      buildDays(3, 4),
      null,
    ],
    ['maxDays would be exceeded', {maxDays: 3}, buildDays(3, 4), null],
    [
      'the fee would change',
      {price: 200},
      {...buildDays(3, 4), fee: 400},
      null,
    ],
    [
      'an hourly period would span days',
      {},
      buildHours(3, '14:00', '15:00'),
      '14:00',
    ],
  ])('names the first pickup date when %s', (_, fields, reservation, time) => {
    expect(
      captureError(() =>
        resolvePickupStart(buildSchedule(fields), buildState(reservation)),
      ),
    ).toMatchObject({
      code: 'pickup_too_early',
      details: {date: '2027-03-03', time},
    });
  });

  it.each([
    ['pickup_expired', {now: getTimestamp(5, '00:00')}],
    [
      'units_checked_out',
      {
        now: getTimestamp(3),
        reservations: [{...buildDays(1, 2), status: 'returned_pending'}],
      },
    ],
  ])('throws %s', (expectedCode, fields) => {
    expect(
      captureError(() =>
        resolvePickupStart(buildSchedule(fields), buildState(buildDays(3, 4))),
      ).code,
    ).toBe(expectedCode);
  });
});
