import type {FieldError} from '../common/errors';
import {formatMajorUnits} from '../common/money';

/** The currencies of paid lending, with the card processor's minimum charge in minor units. */
const MINIMUM_CHARGES: Partial<Record<string, number>> = {
  AED: 200,
  AUD: 50,
  BRL: 50,
  CAD: 50,
  CHF: 50,
  CZK: 1500,
  DKK: 250,
  EUR: 50,
  GBP: 30,
  HKD: 400,
  JPY: 50,
  MXN: 1000,
  MYR: 200,
  NOK: 300,
  NZD: 50,
  PLN: 200,
  RON: 200,
  SEK: 300,
  SGD: 50,
  THB: 1000,
  USD: 50,
};

/** Null for a currency that the card processor does not take. */
export function getMinimumCharge(currency: string): number | null {
  return MINIMUM_CHARGES[currency] ?? null;
}

/** The smallest fee is one unit for one day, so price itself must be chargeable. */
export function findPriceError(
  price: number | null | undefined,
  currency: string,
): FieldError | null {
  if (!price) {
    return null;
  }
  const minimum = getMinimumCharge(currency);
  if (minimum === null) {
    return {
      code: 'currency_not_supported',
      message: `currency ${currency} is not supported for paid lending`,
      details: {currency},
    };
  }
  return price < minimum
    ? {
        code: 'price_below_minimum',
        message: `price ${price} is below the minimum charge ${minimum} for ${currency}`,
        details: {
          minimumPrice: `${formatMajorUnits(minimum, currency)} ${currency}`,
        },
      }
    : null;
}

/** The operator's share of fee, rounded to whole minor units. */
export function calculateSettlementFee(fee: number, percent: number): number {
  return Math.round((fee * percent) / 100);
}
