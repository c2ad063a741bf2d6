import {useTheme} from '@rneui/themed';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {colorsByMode, sizes, type Colors} from './tokens';

export function useColors(): Colors {
  return colorsByMode[useTheme().theme.mode];
}

/** Returns a hook for the current mode's styles. Each sheet is built once, not per component instance. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByMode = {
    light: StyleSheet.create<Styles>(defineStyles(colorsByMode.light)),
    dark: StyleSheet.create<Styles>(defineStyles(colorsByMode.dark)),
  };
  return function useStyles() {
    return stylesByMode[useTheme().theme.mode];
  };
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutBreakpoint;
}
