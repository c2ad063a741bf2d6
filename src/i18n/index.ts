// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {DEFAULT_LOCALE, type Locale} from '@lendcrate/domain';
import i18n from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import {initReactI18next} from 'react-i18next';
import {en} from './en';

/** English is the fallback and always loaded; a browser downloads another catalogue on first use. */
const catalogueLoaders: Record<Locale, () => Promise<typeof en>> = {
  en: async () => en,
  ja: async () => (await import('./ja')).ja,
};

/** Each language's own name for itself. */
export const languageNames: Record<Locale, string> = {
  en: 'English',
  ja: '日本語',
};

void i18n
  .use(initReactI18next)
  .use(resourcesToBackend((locale: Locale) => catalogueLoaders[locale]()))
  .init({
    resources: {en: {translation: en}},
    partialBundledLanguages: true,
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: {escapeValue: false},
  });

export {i18n};
