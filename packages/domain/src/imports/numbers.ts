import {CURRENCIES, getFractionDigits} from '../common/money';
import {createParseFailure, type ParseResult} from './parseResult';

const MAX_NUMBER_LENGTH = 40;

/** Each pattern captures the integer digits, with their group separators, and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:(?:,\d{3})*|(?:,\d{2})+),\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

/** A spreadsheet's scientific format, such as `1.25E+01`. */
const EXPONENT_PATTERN = /^\d([.,]\d{1,15})?E[+-]\d{1,2}$/i;

/** One separator before exactly three digits can be a decimal or a group separator. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Parses a decimal number in any common notation to an integer scaled by
 * 10 ** fractionDigits. Error codes: invalid_number, ambiguous_number and too_many_decimals.
 */
export function parseDecimal(
  text: string,
  fractionDigits: number,
): ParseResult<number> {
  const signedText = text.normalize('NFKC').trim();
  let digits = signedText.replace(/^[-+−]/, '');
  const details = {value: text.trim().slice(0, MAX_NUMBER_LENGTH)};

  const separator = AMBIGUOUS_PATTERN.exec(digits)?.[1];
  if (EXPONENT_PATTERN.test(digits)) {
    digits = String(Number(digits.replace(',', '.')));
  } else if (separator === ',' && fractionDigits === 0) {
    digits = digits.replace(',', '');
  } else if (separator && !(separator === '.' && fractionDigits === 3)) {
    return createParseFailure(
      'ambiguous_number',
      `"${details.value}" is ambiguous: "${separator}" can be a decimal or a thousands separator`,
      details,
    );
  }

  const pattern =
    digits.length <= MAX_NUMBER_LENGTH && /\d/.test(digits)
      ? NUMBER_PATTERNS.find(candidate => candidate.test(digits))
      : undefined;
  if (!pattern) {
    return createParseFailure(
      'invalid_number',
      `"${details.value}" is not a number`,
      details,
    );
  }

  const [, integerPart = '', paddedFraction = ''] = pattern.exec(digits) ?? [];
  const fraction = paddedFraction.replace(/0+$/, '');
  if (fraction.length > fractionDigits) {
    return createParseFailure(
      'too_many_decimals',
      `"${details.value}" has more than ${fractionDigits} fraction digits`,
      {...details, maximum: fractionDigits},
    );
  }
  const magnitude = Number(
    integerPart.replace(/\D/g, '') + fraction.padEnd(fractionDigits, '0'),
  );
  return {value: /^[-−]/.test(signedText) ? 0 - magnitude : magnitude};
}

const DOLLAR_SIGN_CURRENCIES = `ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP CVE DOP FJD GYD
  HKD JMD KYD LRD MOP MXN NAD NIO NZD SBD SGD SRD TOP TTD TWD USD UYU WST XCD`;

/** Upper-case signs. Shift_JIS decodes the yen sign, and EUC-KR the won sign, as a backslash. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: DOLLAR_SIGN_CURRENCIES,
    US$: 'USD',
    A$: 'AUD',
    C$: 'CAD NIO',
    CA$: 'CAD',
    HK$: 'HKD',
    MX$: 'MXN',
    NT$: 'TWD',
    NZ$: 'NZD',
    R$: 'BRL',
    S$: 'SGD',
    '€': 'EUR',
    '£': 'EGP FKP GBP GIP SHP SSP SYP',
    '¥': 'CNY JPY',
    '\\': 'JPY KRW',
    円: 'JPY',
    元: 'CNY TWD',
    '₩': 'KPW KRW',
    원: 'KRW',
    '₹': 'INR',
    '₽': 'RUB',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    FR: 'CHF',
    FT: 'HUF',
    KČ: 'CZK',
    KR: 'DKK ISK NOK SEK',
    LEI: 'MDL RON',
    R: 'ZAR',
    RM: 'MYR',
    RP: 'IDR',
    RS: 'INR LKR MUR NPR PKR',
    ZŁ: 'PLN',
  }),
);

/** A run of letters and symbols at either end. A dot belongs to it only after a letter, as in `kr.`. */
const SIGN_PATTERN = /^[A-Z]+\.|^[^\d\s.,+−-]+|[A-Z]+\.$|[^\d\s.,+−-]+$/;

/**
 * Parses major units, such as `12,50 €`, to minor units of currency. Error codes:
 * those of parseDecimal, currency_mismatch, and too_small for a negative amount.
 */
export function parseMoney(
  text: string,
  currency: string,
): ParseResult<number> {
  const fractionDigits = getFractionDigits(currency);
  const normalizedText = text.normalize('NFKC').trim().toUpperCase();
  const signText =
    normalizedText.length <= MAX_NUMBER_LENGTH
      ? (SIGN_PATTERN.exec(normalizedText)?.[0] ?? '')
      : '';
  const sign = signText.replace(/\.$/, '');
  const signCurrencies =
    CURRENCIES_BY_SIGN.get(sign) ??
    (sign && CURRENCIES.includes(sign) ? sign : '');
  if (signCurrencies && !signCurrencies.includes(currency)) {
    return createParseFailure(
      'currency_mismatch',
      `"${text.trim()}" is not an amount in currency ${currency}`,
      {value: text.trim(), currency},
    );
  }

  const numberText = signCurrencies
    ? normalizedText.replace(signText, '')
    : text;
  // `12,-` is a whole amount in German and Nordic notation.
  const result = parseDecimal(
    numberText.trim().replace(/[.,][-–]$/, ''),
    fractionDigits,
  );
  return !result.error && result.value < 0
    ? createParseFailure('too_small', `amount "${text.trim()}" is negative`, {
        minimum: 0,
      })
    : result;
}
