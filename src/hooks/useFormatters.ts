import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '../utils/formatters';

const formattersByLanguage = new Map<string, Formatters>();

/** Keeps the device's region, such as en-GB, when the device uses the same language. */
function resolveLocale(language: string): string {
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  return deviceLocale.startsWith(`${language}-`) ? deviceLocale : language;
}

export function useFormatters(): Formatters {
  const {language} = useTranslation().i18n;
  const formatters =
    formattersByLanguage.get(language) ??
    createFormatters(resolveLocale(language));
  formattersByLanguage.set(language, formatters);
  return formatters;
}
