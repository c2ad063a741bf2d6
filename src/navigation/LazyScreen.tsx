import {useEffect, useState, type ReactElement} from 'react';
import {LoadingIndicator} from '../components/common/LoadingIndicator';
import {
  getLoadedScreen,
  loadScreen,
  type ScreenComponent,
} from './screenLoader';
import type {RouteName, ScreenProps} from './types';

interface LoadState {
  Screen?: ScreenComponent;
  error?: unknown;
}

/** React.lazy would show its fallback for at least 300 ms, even for a preloaded screen. */
export function LazyScreen(props: ScreenProps<RouteName>): ReactElement {
  const {name} = props.route;
  const [{Screen, error}, setLoadState] = useState<LoadState>({
    Screen: getLoadedScreen(name),
  });

  useEffect(() => {
    if (!Screen) {
      loadScreen(name).then(
        screen => setLoadState({Screen: screen}),
        (loadError: unknown) => setLoadState({error: loadError}),
      );
    }
  }, [Screen, name]);

  if (error) {
    throw error;
  }
  return Screen ? <Screen {...props} /> : <LoadingIndicator />;
}
