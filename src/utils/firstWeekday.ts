// The regions are from Unicode CLDR's week data. Hermes has no Intl.Locale to read it from.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';
const DEFAULT_REGIONS_BY_LANGUAGE: Record<string, string> = {
  en: 'US',
  ja: 'JP',
};

/** The day on which a week starts for languageTag, from 0 (Sunday) to 6 (Saturday). */
export function getFirstWeekday(languageTag: string): number {
  const [language = '', ...subtags] = languageTag.split('-');
  const region =
    subtags.find(subtag => /^[A-Z]{2}$/.test(subtag)) ??
    DEFAULT_REGIONS_BY_LANGUAGE[language];
  if (region && SUNDAY_REGIONS.includes(region)) {
    return 0;
  }
  return region && SATURDAY_REGIONS.includes(region) ? 6 : 1;
}
