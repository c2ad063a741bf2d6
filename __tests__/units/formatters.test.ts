import {createFormatters} from '../../src/utils/formatters';

const normalizeSpaces = text => text.replace(/\s/g, ' ');

beforeEach(() => jest.useFakeTimers({now: new Date('2027-06-15T12:00:00Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  [{startDate: '2027-03-10', endDate: '2027-03-10'}, 'Wed, Mar 10'],
  [
    {startDate: '2027-12-31', endDate: '2028-01-01'},
    'Dec 31, 2027 – Jan 1, 2028',
  ],
  [
    {startDate: '2026-12-31', endDate: '2027-01-06'},
    'Dec 31, 2026 – Jan 6, 2027',
  ],
  [{startDate: '2027-01-06', endDate: '2027-01-08'}, 'Wed, Jan 6 – Fri, Jan 8'],
  [
    {
      startDate: '2027-03-10',
      endDate: '2027-03-10',
      startTime: '14:30',
      endTime: '24:00',
    },
    'Wed, Mar 10 · 2:30 PM – 12:00 AM',
  ],
])('formatPeriod formats %j as %s', (period, expectedText) => {
  expect(normalizeSpaces(createFormatters('en-US').formatPeriod(period))).toBe(
    expectedText,
  );
});

test.each(['en-GB', 'ja'])(
  'formatTime keeps 24:00 in the 24-hour locale %s',
  locale => {
    expect(createFormatters(locale).formatTime('24:00')).toBe('24:00');
  },
);

test.each([
  [1250, 'USD', '$12.50'],
  [1250, 'JPY', '¥1,250'],
  [1250, 'KWD', 'KWD 1.250'],
])(
  'formatMoney formats %d minor units of %s as %s',
  (amount, currency, expectedText) => {
    expect(
      normalizeSpaces(createFormatters('en-US').formatMoney(amount, currency)),
    ).toBe(expectedText);
  },
);
