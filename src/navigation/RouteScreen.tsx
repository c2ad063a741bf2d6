import type {ReactElement} from 'react';
import {OfflineBanner} from '../components/app/OfflineBanner';
import {ScreenErrorBoundary} from '../components/app/ScreenErrorBoundary';
import {ScreenStatusBar} from '../components/app/ScreenStatusBar';
import {KeyboardScanHandler} from '../components/scan/KeyboardScanHandler';
import {useSession} from '../context/SessionContext';
import {AccessGuard} from './AccessGuard';
import {FocusRestorer} from './FocusRestorer';
import {LazyScreen} from './LazyScreen';
import {routes} from './routes';
import type {RouteName, ScreenProps} from './types';

/** Hosts every route. A headerless screen renders the offline banner itself. */
export function RouteScreen(props: ScreenProps<RouteName>): ReactElement {
  const {isHeaderless = false} = routes[props.route.name];
  const acceptsCards =
    useSession().isCardSession || props.route.name === 'SignIn';
  return (
    <>
      <ScreenStatusBar hasHeader={!isHeaderless} />
      {!isHeaderless && <OfflineBanner />}
      {acceptsCards && <KeyboardScanHandler />}
      <ScreenErrorBoundary>
        <AccessGuard route={props.route}>
          <FocusRestorer>
            <LazyScreen {...props} />
          </FocusRestorer>
        </AccessGuard>
      </ScreenErrorBoundary>
    </>
  );
}
