import type {PropsWithChildren, ReactNode} from 'react';
import {useSession} from '../context/SessionContext';
import {AdminGuard} from './AdminGuard';
import {Redirect} from './Redirect';
import {routes} from './routes';
import type {RouteTarget} from './types';

/** Decides what is shown. The server enforces the same rules on every request. */
export function AccessGuard({
  route,
  children,
}: PropsWithChildren<{route: RouteTarget}>): ReactNode {
  const {profile, isCardSession} = useSession();
  const {access} = routes[route.name];

  if (access === 'public') {
    return children;
  }
  if (access === 'signedOut') {
    return profile ? <Redirect to="Home" /> : children;
  }
  if (!profile) {
    return (
      <Redirect
        to="SignIn"
        pendingRoute={
          route.name === 'Home' && !route.params ? undefined : route
        }
      />
    );
  }
  if (access !== 'signedIn' && isCardSession) {
    return <Redirect to="Home" />;
  }
  if (access === 'admin') {
    const {groupId} = route.params as {groupId: string};
    return <AdminGuard groupId={groupId}>{children}</AdminGuard>;
  }
  return children;
}
