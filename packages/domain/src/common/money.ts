const CURRENCIES_BY_FRACTION_DIGITS: [number, string][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [
    2,
    `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP
     BYN BZD CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD
     FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS
     KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR
     MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD
     RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT
     TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  ],
];

const fractionDigitsByCurrency = new Map(
  CURRENCIES_BY_FRACTION_DIGITS.flatMap(([digitCount, codes]) =>
    codes.split(/\s+/).map(code => [code, digitCount] as const),
  ),
);

/** ISO 4217 codes. The table is explicit because Intl's fraction digits differ between runtimes. */
export const CURRENCIES: readonly string[] = [
  ...fractionDigitsByCurrency.keys(),
].sort();

export function getFractionDigits(currency: string): number {
  return fractionDigitsByCurrency.get(currency) ?? 2;
}

/** Converts minor units to plain major units: 1250 EUR is `12.50`. */
export function formatMajorUnits(amount: number, currency: string): string {
  const digitCount = getFractionDigits(currency);
  return (amount / 10 ** digitCount).toFixed(digitCount);
}
