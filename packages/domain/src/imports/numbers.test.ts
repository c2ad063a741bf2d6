import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {formatMajorUnits} from '../common/money';
import {parseDecimal, parseMoney} from './numbers';

describe('parseMoney', () => {
  it.each([
    ['200', 'JPY', 200],
    ['200', 'USD', 20000],
    ['12.5', 'EUR', 1250],
    ['12,50', 'EUR', 1250],
    ['.5', 'USD', 50],
    ['$.50', 'USD', 50],
    ['€12.50', 'EUR', 1250],
    ['12,50\u00a0€', 'EUR', 1250],
    ['12,- €', 'EUR', 1200],
    ['eur 12.50', 'EUR', 1250],
    ['kr. 25', 'DKK', 2500],
    ['1,234.50', 'USD', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1\u202f234,50', 'EUR', 123450],
    ["1'234.50", 'CHF', 123450],
    ['₹1,23,456', 'INR', 12345600],
    ['1.250E+01', 'EUR', 1250],
    ['12.5000', 'EUR', 1250],
    ['1,234', 'JPY', 1234],
    ['￥１，２００', 'JPY', 1200],
    ['\\1,200', 'JPY', 1200],
    ['５００円', 'JPY', 500],
    ['200.00', 'JPY', 200],
    ['1.234', 'KWD', 1234],
    ['0', 'EUR', 0],
  ])('parses %s in %s as %i', (text, currency, expectedAmount) => {
    expect(parseMoney(text, currency)).toEqual({value: expectedAmount});
  });

  it.each([
    ['1,234', 'EUR', 'ambiguous_number'],
    ['1.234', 'USD', 'ambiguous_number'],
    ['1.000', 'JPY', 'ambiguous_number'],
    ['1,234', 'KWD', 'ambiguous_number'],
    ['0.125', 'EUR', 'too_many_decimals'],
    ['12.5', 'JPY', 'too_many_decimals'],
    ['$12', 'EUR', 'currency_mismatch'],
    ['12 USD', 'CAD', 'currency_mismatch'],
    ['-5', 'EUR', 'too_small'],
    ['', 'EUR', 'invalid_number'],
    ['€', 'EUR', 'invalid_number'],
    ['5k', 'EUR', 'invalid_number'],
    ['(5)', 'EUR', 'invalid_number'],
    ['1e3', 'EUR', 'invalid_number'],
    ['1,2,3', 'EUR', 'invalid_number'],
    ['12 50', 'EUR', 'invalid_number'],
  ])('rejects %j in %s with %s', (text, currency, expectedCode) => {
    expect(parseMoney(text, currency).error?.code).toBe(expectedCode);
  });

  it('inverts formatMajorUnits', () => {
    fc.assert(
      fc.property(
        fc.nat(2_000_000_000),
        fc.constantFrom('JPY', 'EUR', 'KWD'),
        (amount, currency) => {
          expect(
            parseMoney(formatMajorUnits(amount, currency), currency),
          ).toEqual({value: amount});
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['2.0', 2],
    ['2,00', 2],
    ['２', 2],
    ['1,200', 1200],
    ['-3', -3],
  ])('parses %s as the integer %i', (text, expectedValue) => {
    expect(parseDecimal(text, 0)).toEqual({value: expectedValue});
  });
});
