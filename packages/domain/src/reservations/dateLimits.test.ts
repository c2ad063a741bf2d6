import {describe, expect, it} from 'vitest';
import {captureError} from '../../../../test/support/outcomes';
import {buildSchedule} from '../../../../test/support/schedules';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {checkDateLimits} from './dateLimits';
import {calculateFee} from './fees';
import {parsePeriod} from './periodInput';

const BERLIN = {timeZone: 'Europe/Berlin'};
const LONG_WEEKEND = {startDate: '2027-10-30', endDate: '2027-11-01'};

describe('checkDateLimits', () => {
  it.each([
    ['maxDays days', {maxDays: 3, graceAfter: 2}, buildDays(10, 12), null],
    [
      'one day over maxDays',
      {maxDays: 3},
      buildDays(10, 13),
      'max_days_exceeded',
    ],
    ['3 days of 73 hours', {...BERLIN, maxDays: 3}, LONG_WEEKEND, null],
    ['reversed dates', {}, buildDays(3, 2), 'end_not_later'],
    ['today', {}, buildDays(1), null],
    ['yesterday', {}, buildDays(0, 1), 'start_in_past'],
    [
      "the UTC date that has ended in the item's zone",
      {timeZone: 'Asia/Tokyo', now: getTimestamp(1, '15:00')},
      buildDays(1),
      'start_in_past',
    ],
    ['730 days ahead', {}, buildDays(731, 733), null],
    ['731 days ahead', {}, buildDays(732), 'start_too_late'],
    [
      'the current slot',
      {now: getTimestamp(1, '09:29')},
      buildHours(1, '09:00', '24:00'),
      null,
    ],
    [
      'the previous slot',
      {now: getTimestamp(1, '09:30')},
      buildHours(1, '09:00', '12:00'),
      'start_in_past',
    ],
    ['equal times', {}, buildHours(2, '09:00', '09:00'), 'end_not_later'],
    [
      'hours when hourly is false',
      {hourly: false},
      buildHours(2, '09:00', '10:00'),
      'hourly_not_allowed',
    ],
    [
      'a skipped startTime',
      BERLIN,
      buildHours(28, '02:30', '04:00'),
      'nonexistent_time',
    ],
    [
      'a skipped endTime',
      BERLIN,
      buildHours(28, '01:00', '02:00'),
      'nonexistent_time',
    ],
    [
      'a slot whose first occurrence is over',
      {...BERLIN, now: '2027-10-31T01:10:00Z'},
      {date: '2027-10-31', startTime: '02:00', endTime: '02:30'},
      'start_in_past',
    ],
  ])('%s', (_, fields, period, expectedCode) => {
    const {item, now} = buildSchedule(fields);
    const error = captureError(() => checkDateLimits(item, period, now));
    expect(error ? error.code : null).toBe(expectedCode);
  });
});

describe('calculateFee', () => {
  it.each([
    [{price: 200, graceAfter: 3}, buildDays(10, 11), 1, 400],
    [{price: 200}, buildDays(10, 12), 2, 1200],
    [{price: 200, ...BERLIN}, LONG_WEEKEND, 1, 600],
    [{price: 200}, buildHours(2, '09:00', '09:30'), 1, 200],
    [{price: 0}, buildDays(10, 11), 1, 0],
    [{price: null}, buildDays(10, 11), 1, 0],
  ])('%j for %j with qty %i is %i', (fields, period, qty, expectedFee) => {
    expect(calculateFee(buildSchedule(fields).item, {period, qty})).toBe(
      expectedFee,
    );
  });

  it('refuses a fee above MAX_FEE', () => {
    const {item} = buildSchedule({price: 99_999_999});
    expect(
      captureError(() => calculateFee(item, {period: buildDays(1, 2), qty: 1}))
        .code,
    ).toBe('fee_too_large');
  });
});

describe('parsePeriod', () => {
  it.each([
    [{}, 'startDate', 'required'],
    [{startDate: '2027-03-01'}, 'endDate', 'required'],
    [{date: '2027-03-01', startTime: '09:00'}, 'endTime', 'required'],
    [
      {...buildDays(1), ...buildHours(1, '09:00', '10:00')},
      'startDate',
      'invalid',
    ],
  ])('%j has a field error on %s', (fields, field, code) => {
    expect(captureError(() => parsePeriod(fields)).fieldErrors).toMatchObject({
      [field]: {code},
    });
  });
});
