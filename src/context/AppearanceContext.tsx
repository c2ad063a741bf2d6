import {DEFAULT_LOCALE, LOCALES, type Locale} from '@lendcrate/domain';
import {
  createContext,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useColorScheme} from 'react-native';
import {i18n} from '../i18n';
import {savePreferences, type Preferences} from '../services/preferences';
import {AppThemeProvider} from '../theme';
import {usePlatform} from './PlatformContext';
import {useRequiredContext} from './useRequiredContext';

interface AppearanceContextValue {
  preferences: Preferences;
  colorScheme: 'light' | 'dark';
  locale: Locale;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const AppearanceContext = createContext<AppearanceContextValue | null>(null);

export function resolveLocale(
  language: Preferences['language'],
  deviceLanguageTag: string,
): Locale {
  const [languageCode] = (
    language === 'system' ? deviceLanguageTag : language
  ).split('-');
  return LOCALES.find(locale => locale === languageCode) ?? DEFAULT_LOCALE;
}

export function AppearanceProvider({
  initialPreferences,
  children,
}: PropsWithChildren<{initialPreferences: Preferences}>): ReactElement {
  const {applyAppearance, getDeviceLocale} = usePlatform();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState(initialPreferences);
  const colorScheme =
    preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  const locale = resolveLocale(
    preferences.language,
    getDeviceLocale().languageTag,
  );

  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      void i18n.changeLanguage(locale);
    }
  }, [locale]);

  useLayoutEffect(() => {
    applyAppearance(preferences.appearance);
  }, [applyAppearance, preferences.appearance]);

  const value = useMemo<AppearanceContextValue>(
    () => ({
      preferences,
      colorScheme,
      locale,
      updatePreferences(changes) {
        const nextPreferences = {...preferences, ...changes};
        setPreferences(nextPreferences);
        void savePreferences(nextPreferences);
      },
    }),
    [preferences, colorScheme, locale],
  );

  return (
    <AppearanceContext value={value}>
      <AppThemeProvider mode={colorScheme}>{children}</AppThemeProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceContextValue {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
