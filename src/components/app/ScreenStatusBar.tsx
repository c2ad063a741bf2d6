import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {useAppearance} from '../../context/AppearanceContext';

export function ScreenStatusBar({
  hasHeader,
}: {
  hasHeader: boolean;
}): ReactElement | null {
  const {colorScheme} = useAppearance();
  const hasDarkBackground = hasHeader || colorScheme === 'dark';
  return useIsFocused() ? (
    <StatusBar
      barStyle={hasDarkBackground ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
