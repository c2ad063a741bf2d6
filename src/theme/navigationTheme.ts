import {DefaultTheme, type Theme} from '@react-navigation/native';
import {colorsByMode, type ThemeMode} from './tokens';

function createNavigationTheme(mode: ThemeMode): Theme {
  const colors = colorsByMode[mode];
  return {
    dark: mode === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.errorFill,
    },
  };
}

const navigationThemes = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

export function getNavigationTheme(mode: ThemeMode): Theme {
  return navigationThemes[mode];
}
