import {expect, it} from 'vitest';
import {buildState} from '../../../../test/support/schedules';
import {buildDays, buildHours} from '../../../../test/support/periods';
import {REMINDER_KINDS} from './kinds';
import {calculateAlertTime, calculateReminderTimes} from './reminders';

const formatTimes = times =>
  times.map(time => new Date(time).toISOString().slice(8, 16));

it('reminds 24 h before start and end and 1 h after end, and alerts at 08:00', () => {
  const loan = buildState(buildDays(10, 12));
  expect(formatTimes(Object.values(calculateReminderTimes(loan)))).toEqual([
    '09T00:00',
    '12T00:00',
    '13T01:00',
  ]);
  expect(
    formatTimes(
      REMINDER_KINDS.map(kind => calculateAlertTime(kind, loan, 'UTC')),
    ),
  ).toEqual(['09T08:00', '12T08:00', '13T08:00']);
});

it('reminds and alerts 1 h before the start and end of an hourly loan', () => {
  const loan = buildState(buildHours(10, '14:00', '16:30'));
  expect(
    formatTimes(
      REMINDER_KINDS.map(kind => calculateAlertTime(kind, loan, 'UTC')),
    ),
  ).toEqual(['10T13:00', '10T15:30', '10T17:30']);
});

it('alerts on the last day when that day has 23 hours', () => {
  const loan = buildState(buildDays(27, 28), 'Europe/Berlin');
  expect(
    formatTimes([calculateAlertTime('due', loan, 'Europe/Berlin')]),
  ).toEqual(['28T06:00']);
});
