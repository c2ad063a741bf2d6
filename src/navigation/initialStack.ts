import type {Profile} from '@lendcrate/domain';
import {getPendingRoute} from './pendingRoute';
import type {RouteName, RouteTarget} from './types';

/** Routes that a QR code opens. They belong to whoever signs in next, not to the current user. */
const CODE_ROUTE_NAMES: RouteName[] = ['CardSignIn', 'ItemCode', 'JoinGroup'];

const ROOT_ROUTE_NAMES: RouteName[] = ['GroupPicker', 'Home', 'SignIn'];

/** Puts Home under every screen that is not a root, so that there is always a way back. */
export function buildStack(target: RouteTarget | null): RouteTarget[] {
  if (target && ROOT_ROUTE_NAMES.includes(target.name)) {
    return [target];
  }
  return target ? [{name: 'Home'}, target] : [{name: 'Home'}];
}

/** The screen to show after a sign-in or a switch of user. A scanned card keeps the scanner open for its item. */
export function getSignInTarget(
  profile: Profile,
  isScanning: boolean,
): RouteTarget | null {
  const pendingRoute = getPendingRoute();
  if (profile.userId === null) {
    if (pendingRoute?.name === 'ItemCode') {
      return pendingRoute;
    }
    return isScanning ? {name: 'Scan'} : null;
  }
  return pendingRoute ?? {name: 'GroupPicker'};
}

/** The screen to show after a session ended while openLink, if any, was on screen. */
export function getSignOutTarget(
  openLink: RouteTarget | null,
  wasRevoked: boolean,
): RouteTarget {
  return openLink && (wasRevoked || CODE_ROUTE_NAMES.includes(openLink.name))
    ? openLink
    : {name: 'SignIn'};
}
