import type {Theme} from '@react-navigation/native';
import {colorsByMode, type ThemeMode} from './tokens';

const fonts: Theme['fonts'] = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '500'},
  bold: {fontFamily: 'System', fontWeight: '600'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
};

function createNavigationTheme(mode: ThemeMode): Theme {
  const colors = colorsByMode[mode];
  return {
    dark: mode === 'dark',
    fonts,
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
