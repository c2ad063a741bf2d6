import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Unsubscribe} from './types';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Stays true in iOS's `inactive` state, which a permission prompt causes. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}
