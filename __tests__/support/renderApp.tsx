import {onlineManager} from '@tanstack/react-query';
import {
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import {navigationRef} from '../../src/navigation/navigationRef';
import {httpClient} from '../../src/services/httpClient';
import {queryClient} from '../../src/services/queryClient';
import {getSessionState} from '../../src/services/sessionStore';
import {writeStoredValue} from '../../src/services/storage';
import {startInMemoryServer} from '../../test/inMemoryServer';
import {createFakeAdapters} from './fakeAdapters';
import {fixtureRoutes} from './fixtureRoutes';

// With an empty cache, a lazy screen is transformed while a query waits for it.
configure({asyncUtilTimeout: 90_000});

let pendingRequestCount = 0;
httpClient.interceptors.request.use(config => {
  pendingRequestCount++;
  return config;
});
httpClient.interceptors.response.use(
  response => {
    pendingRequestCount--;
    return response;
  },
  error => {
    pendingRequestCount--;
    throw error;
  },
);

/**
 * Starts a new in-memory server for each test, at 2027-03-01T09:00Z. routes override its responses.
 * A test fails if the app requests a route that has no handler.
 */
export function setUpServer(routes = {}) {
  const server = {};
  beforeEach(async () => {
    Object.assign(
      server,
      await startInMemoryServer({...fixtureRoutes, ...routes}),
    );
    await server.setClock('2027-03-01T09:00:00Z');
  });
  afterEach(async () => {
    closeApp();
    // Sign-out and health requests outlive the app, and cannot load modules once Jest has torn the file down.
    await waitFor(() => expect(pendingRequestCount).toBe(0));
    await server.stop();
    expect(server.unhandledRequests).toEqual([]);
  });
  return server;
}

let renderedApp = null;

export async function launchElement(appElement) {
  // HTTP responses update the app at any time, so its updates cannot be scoped with act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  renderedApp = render(appElement);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Launches App. Passing the same adapters after closeApp is a cold start. */
export async function launchApp(adapters) {
  await launchElement(<App adapters={adapters} />);
  return adapters;
}

/** Discards what a terminated process would lose, and keeps what is stored. */
export function closeApp() {
  renderedApp?.unmount();
  renderedApp = null;
  getSessionState().session?.controller.abort();
  queryClient.clear();
  onlineManager.setOnline(true);
}

/** Launches App on server, signed in as user if given, at the link path. Returns the fake adapters. */
export async function renderApp(
  server,
  {user = null, path = null, ...overrides} = {},
) {
  const adapters = createFakeAdapters(overrides);
  await writeStoredValue('device.serverUrl', server.url);
  if (user) {
    await adapters.tokenStore.saveTokens(user.tokens);
  }
  if (path) {
    adapters.incomingLinks.getInitialLink.mockResolvedValueOnce({
      path,
      fragment: null,
    });
  }
  return launchApp(adapters);
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits until no screen is loading and no request is pending. */
export async function waitUntilIdle() {
  await waitFor(() => {
    expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
}
