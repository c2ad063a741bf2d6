import {afterEach, expect, test, vi} from 'vitest';
import {createFormatters} from '../../src/utils/formatters';

afterEach(() => vi.useRealTimers());

test.each([
  ['2027-01-06', '2027-01-06', 'Wed, Jan 6'],
  ['2027-01-06', '2027-01-08', 'Wed, Jan 6 – Fri, Jan 8'],
  ['2026-12-31', '2027-01-06', 'Thu, Dec 31, 2026 – Wed, Jan 6, 2027'],
  ['2027-12-31', '2028-01-02', 'Fri, Dec 31, 2027 – Sun, Jan 2, 2028'],
])('in 2027, the period %s to %s reads %s', (startDate, endDate, expected) => {
  vi.setSystemTime('2027-03-01');
  expect(createFormatters('en-US').formatPeriod({startDate, endDate})).toBe(
    expected,
  );
});
