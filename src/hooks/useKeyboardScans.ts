import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {usePlatform} from '../context/PlatformContext';

/** Receives a USB scanner's codes while the screen is focused, unless a component mounted later does. */
export function useKeyboardScans(onCode: (text: string) => unknown): void {
  const {subscribeToKeyboardScans} = usePlatform();
  const isFocused = useIsFocused();
  const handleCode = useEffectEvent(onCode);

  useEffect(() => {
    if (isFocused) {
      return subscribeToKeyboardScans?.(text => handleCode(text));
    }
  }, [isFocused, subscribeToKeyboardScans]);
}
