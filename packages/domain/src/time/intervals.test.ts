import {describe, expect, it} from 'vitest';
import {addDays, DAY_MS} from './calendarDates';
import {getInterval, getPeriod} from './intervals';
import {getLocalDate, getSlotTime} from './timeZones';

describe('getInterval and getPeriod', () => {
  it.each([
    [
      'an exclusive end',
      'Asia/Tokyo',
      {startDate: '2027-03-10', endDate: '2027-03-12'},
      '2027-03-09T15:00Z',
      '2027-03-12T15:00Z',
    ],
    [
      '3 days of 73 hours',
      'Europe/Berlin',
      {startDate: '2027-10-30', endDate: '2027-11-01'},
      '2027-10-29T22:00Z',
      '2027-11-01T23:00Z',
    ],
    [
      'a day without a midnight',
      'America/Santiago',
      {startDate: '2024-09-08', endDate: '2024-09-08'},
      '2024-09-08T04:00Z',
      '2024-09-09T03:00Z',
    ],
    [
      'the first occurrence of a repeated time',
      'Europe/Berlin',
      {date: '2027-10-31', startTime: '02:30', endTime: '03:00'},
      '2027-10-31T00:30Z',
      '2027-10-31T02:00Z',
    ],
    [
      'an end at 24:00',
      'Asia/Calcutta',
      {date: '2027-03-10', startTime: '23:30', endTime: '24:00'},
      '2027-03-10T18:00Z',
      '2027-03-10T18:30Z',
    ],
  ])('convert %s', (_, timeZone, period, start, end) => {
    const interval = {start: Date.parse(start), end: Date.parse(end)};
    expect(getInterval(period, timeZone)).toEqual(interval);
    expect(
      getPeriod({...interval, isHourly: 'date' in period}, timeZone),
    ).toEqual(period);
  });
});

it('aligns slots to local time in a zone with a 45-minute offset', () => {
  expect(getSlotTime(Date.parse('2027-03-01T09:00Z'), 'Asia/Kathmandu')).toBe(
    '14:30',
  );
});

it('converts more dates than the cache holds', () => {
  const dayIndexes = [...Array(21_000).keys(), 0];
  const mismatches = dayIndexes.filter(
    index =>
      getLocalDate(index * DAY_MS, 'UTC') !== addDays('1970-01-01', index),
  );
  expect(mismatches).toEqual([]);
});
