import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {layoutStyles} from '../theme';

interface FocusableElement {
  focus(options: {preventScroll: boolean}): void;
}

/** In a browser, gives the keyboard focus back to the control that had it when the screen was covered. */
export function FocusRestorer({children}: PropsWithChildren): ReactNode {
  const isScreenFocused = useIsFocused();
  const lastElement = useRef<FocusableElement>(null);

  useEffect(() => {
    if (isScreenFocused) {
      lastElement.current?.focus({preventScroll: true});
    }
  }, [isScreenFocused]);

  return Platform.OS === 'web' ? (
    <View
      style={layoutStyles.fill}
      onFocus={event => {
        lastElement.current = event.target;
      }}>
      {children}
    </View>
  ) : (
    children
  );
}
