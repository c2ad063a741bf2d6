import {
  createTheme,
  ThemeProvider,
  type CreateThemeOptions,
} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {colorsByMode, spacing, type ThemeMode} from './tokens';

function createElementsTheme(mode: ThemeMode): CreateThemeOptions {
  const colors = colorsByMode[mode];
  // React Native Elements names the surface colour `white` and the text colour `black`.
  const elementsColors = {
    primary: colors.primaryFill,
    secondary: colors.primary,
    background: colors.page,
    white: colors.card,
    black: colors.text,
    grey3: colors.secondaryText,
    grey5: colors.divider,
    greyOutline: colors.inputOutline,
    divider: colors.divider,
    disabled: colors.divider,
    error: colors.error,
    success: colors.success,
    warning: colors.warning,
  };
  return createTheme({
    mode,
    spacing,
    lightColors: elementsColors,
    darkColors: elementsColors,
  });
}

const elementsThemes = {
  light: createElementsTheme('light'),
  dark: createElementsTheme('dark'),
};

interface AppThemeProviderProps {
  mode: ThemeMode;
  children: ReactNode;
}

export function AppThemeProvider({
  mode,
  children,
}: AppThemeProviderProps): ReactElement {
  return <ThemeProvider theme={elementsThemes[mode]}>{children}</ThemeProvider>;
}
