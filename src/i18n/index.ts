// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {DEFAULT_LOCALE} from '@lendcrate/domain';
import i18n from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {ja} from './ja';

void i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ja: {translation: ja}},
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: {escapeValue: false},
});

export {i18n};
