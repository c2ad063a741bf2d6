// Hermes has no Intl.supportedValuesOf.
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';

/** IANA names, with selectedTimeZone first. It can be an alias that the list lacks. */
export function listTimeZones(selectedTimeZone: string): string[] {
  return [...new Set([selectedTimeZone, ...timeZoneNames, 'UTC'])];
}
