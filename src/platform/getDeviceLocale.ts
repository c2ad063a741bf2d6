import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import type {DeviceLocale} from './types';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    timeZone: getTimeZone(),
    currency: getCurrencies()[0] ?? 'USD',
  };
}
