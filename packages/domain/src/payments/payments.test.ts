import {expect, it} from 'vitest';
import {calculateSettlementFee, findPriceError} from './prices';
import {isRefundAutomatic} from './refunds';

it.each([
  [null, 'KWD', undefined],
  [0, 'EUR', undefined],
  [49, 'EUR', 'price_below_minimum'],
  [50, 'EUR', undefined],
  [30, 'GBP', undefined],
  [49, 'JPY', 'price_below_minimum'],
  [5000, 'KWD', 'currency_not_supported'],
])('price %s %s has error %s', (price, currency, expectedCode) => {
  expect(findPriceError(price, currency)?.code).toBe(expectedCode);
});

it('rounds the settlement fee to whole minor units', () => {
  expect([400, 55, 54].map(fee => calculateSettlementFee(fee, 10))).toEqual([
    40, 6, 5,
  ]);
});

it.each([
  ['borrower', '08:00', '11:59', true],
  ['borrower', '11:30', '12:30', true],
  ['borrower', '11:30', '12:31', false],
  ['no_show', '12:30', '13:00', false],
  ['unavailable', '08:00', '20:00', true],
  ['admin', '08:00', '20:00', true],
  ['membership_ended', '08:00', '20:00', true],
])(
  'with start 12:00, %s paid at %s and cancelled at %s has automatic refund %s',
  (cancelReason, paidAt, cancelledAt, expected) => {
    const parseTime = time => Date.parse(`2027-03-01T${time}Z`);
    expect(
      isRefundAutomatic({
        cancelReason,
        isByBorrower: cancelReason === 'borrower',
        start: parseTime('12:00'),
        paidAt: parseTime(paidAt),
        cancelledAt: parseTime(cancelledAt),
      }),
    ).toBe(expected);
  },
);
