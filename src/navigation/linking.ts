import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type {IncomingLink} from '../platform/types';
import {routeNames, routes} from './routes';
import type {RootStackParamList, RouteName, RouteTarget} from './types';

const BASE_PATH = 'app';

function hasFragmentToken(routeName: string | undefined): boolean {
  return routeName === 'CardSignIn' || routeName === 'JoinGroup';
}

const config: LinkingOptions<RootStackParamList>['config'] = {
  path: BASE_PATH,
  initialRouteName: 'Home',
  screens: Object.fromEntries(
    routeNames.map(name => [
      name,
      {path: routes[name].path, parse: {qty: Number}},
    ]),
  ),
};

/** Keeps a browser's address and history in step with the stack. Links arrive through incomingLinks. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [],
  config,
  getInitialURL: () => null,
  subscribe: () => undefined,
  // Omits a fragment token, and the state of Home's tabs, which params.groupId already names.
  getPathFromState(state, options) {
    const route = state.routes[state.index ?? state.routes.length - 1];
    const entries = Object.entries(route?.params ?? {}).filter(
      ([key, value]) =>
        !(key === 'token' && hasFragmentToken(route?.name)) &&
        value !== undefined &&
        value !== null,
    );
    return getPathFromState(
      {
        routes: [
          {name: route?.name ?? 'Home', params: Object.fromEntries(entries)},
        ],
      },
      options,
    );
  },
};

/** Returns null for a link that matches no screen or has invalid percent-encoding. */
export function parseLink(link: IncomingLink): RouteTarget | null {
  try {
    const route = getStateFromPath(
      `/${BASE_PATH}/${link.path}`,
      config,
    )?.routes.at(-1);
    if (!route) {
      return null;
    }
    const name = route.name as RouteName;
    const hasToken = link.fragment && hasFragmentToken(name);
    return {name, params: hasToken ? {token: link.fragment} : route.params};
  } catch {
    return null;
  }
}
