import {useEffect, useState, type ReactElement} from 'react';
import {ScreenFailure} from '../components/app/ScreenFailure';
import {LoadingIndicator} from '../components/common/LoadingIndicator';
import {
  getLoadedScreen,
  loadScreen,
  type ScreenComponent,
} from './screenLoader';
import type {RouteName, ScreenProps} from './types';

interface LoadState {
  Screen?: ScreenComponent;
  hasFailed?: boolean;
}

/** React.lazy would show its fallback for at least 300 ms, even for a preloaded screen. */
export function LazyScreen(props: ScreenProps<RouteName>): ReactElement {
  const {name} = props.route;
  const [{Screen, hasFailed}, setLoadState] = useState<LoadState>({
    Screen: getLoadedScreen(name),
  });

  useEffect(() => {
    if (!Screen && !hasFailed) {
      loadScreen(name).then(
        screen => setLoadState({Screen: screen}),
        () => setLoadState({hasFailed: true}),
      );
    }
  }, [Screen, hasFailed, name]);

  if (hasFailed) {
    return <ScreenFailure onRetry={() => setLoadState({})} />;
  }
  return Screen ? <Screen {...props} /> : <LoadingIndicator />;
}
