import {CommonActions} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {usePlatform} from '../context/PlatformContext';
import {useSession} from '../context/SessionContext';
import type {IncomingLink} from '../platform/types';
import {buildStack, getSignInTarget, getSignOutTarget} from './initialStack';
import {parseLink} from './linking';
import {navigationRef} from './navigationRef';
import {clearPendingRoute} from './pendingRoute';
import {SessionNavigation} from './SessionNavigation';

/** Opens incoming links, and replaces the whole navigation tree whenever the session changes. */
export function AppNavigation({
  launchLink,
}: {
  launchLink: IncomingLink | null;
}): ReactElement {
  const {incomingLinks} = usePlatform();
  const {sessionId, profile, signOutReason} = useSession();
  // The last incoming link, for as long as its screen is the current one.
  const [openLink, setOpenLink] = useState(
    () => launchLink && parseLink(launchLink),
  );
  const [isScanning, setIsScanning] = useState(openLink?.name === 'Scan');
  const [initial, setInitial] = useState({sessionId, target: openLink});

  if (initial.sessionId !== sessionId) {
    const target = profile
      ? getSignInTarget(profile, isScanning)
      : getSignOutTarget(openLink, signOutReason === 'revoked');
    setInitial({sessionId, target});
    setIsScanning(target?.name === 'Scan');
    setOpenLink(null);
  }

  useEffect(() => {
    if (sessionId !== null) {
      clearPendingRoute();
    }
  }, [sessionId]);

  useEffect(
    () =>
      incomingLinks.subscribeToLinks(link => {
        const target = parseLink(link);
        if (target && navigationRef.isReady()) {
          setOpenLink(target);
          navigationRef.dispatch(
            CommonActions.navigate(target.name, target.params, {
              pop: target.name === 'Home',
            }),
          );
        }
      }),
    [incomingLinks],
  );

  function handleRouteChange(routeName: string | undefined): void {
    setOpenLink(link => (link?.name === routeName ? link : null));
    setIsScanning(routeName === 'Scan');
  }

  return (
    <SessionNavigation
      key={sessionId}
      initialStack={buildStack(initial.target)}
      onRouteChange={handleRouteChange}
    />
  );
}
