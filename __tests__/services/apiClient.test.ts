import {DomainError, refreshSchema} from '@lendcrate/domain';
import {waitFor} from '@testing-library/react-native';
import {apiClient} from '../../src/services/apiClient';
import {requestHealth} from '../../src/services/connectivity';
import {restoreSession, signOut} from '../../src/services/session';
import {getSessionState} from '../../src/services/sessionStore';
import {createFakeAdapters} from '../support/fakeAdapters';
import {setUpServer} from '../support/renderApp';

const oldTokens = {accessToken: 'old-access', refreshToken: 'old-refresh'};
const newTokens = {accessToken: 'new-access', refreshToken: 'new-refresh'};
const handleRefresh = jest.fn();
const handlePost = jest.fn();

const failWith = code => () => {
  throw new DomainError(code, `test failure with code ${code}`);
};
const dropConnection = ({response}) => {
  response.socket.destroy();
};

const sendProxyPage =
  status =>
  ({response}) => {
    response.status(status).type('html').write('<h1>Proxy</h1>');
  };

const server = setUpServer({
  'GET /portal/health': sendProxyPage(200),
  'GET /me': () => ({userId: 'ada', actorId: 'ada', displayName: 'Ada'}),
  'POST /auth/refresh': handleRefresh,
  'POST /auth/logout': () => undefined,
  'POST /records': handlePost,
  'GET /records': ({response}) =>
    response.req.get('Authorization') === `Bearer ${newTokens.accessToken}`
      ? 'accepted'
      : failWith('unauthenticated')(),
});

let adapters;
beforeEach(async () => {
  adapters = createFakeAdapters({fixedServerUrl: server.url});
  await adapters.tokenStore.saveTokens(oldTokens);
  await restoreSession(adapters);
});

test('concurrent requests with an expired token share one refresh', async () => {
  handleRefresh.mockImplementation(() => newTokens);
  const bodies = await Promise.all(
    [1, 2, 3].map(() => apiClient.get('/records')),
  );
  expect(bodies).toEqual(['accepted', 'accepted', 'accepted']);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
  expect(await adapters.tokenStore.loadTokens()).toEqual(newTokens);
});

test.each([
  ['network_error', dropConnection],
  ['service_unavailable', failWith('service_unavailable')],
  ['service_unavailable', sendProxyPage(401)],
  ['rate_limited', failWith('rate_limited')],
])(
  'a refresh that fails with %s keeps the session',
  async (code, handleRequest) => {
    handleRefresh.mockImplementation(handleRequest);
    await expect(apiClient.get('/records')).rejects.toMatchObject({code});
    expect(await adapters.tokenStore.loadTokens()).toEqual(oldTokens);

    handleRefresh.mockImplementation(() => newTokens);
    expect(await apiClient.get('/records')).toBe('accepted');
  },
);

test('a refresh whose response was lost repeats its retryKey after a restart', async () => {
  handleRefresh.mockImplementation(dropConnection);
  await Promise.allSettled([apiClient.get('/records')]);

  await restoreSession(adapters);
  handleRefresh.mockImplementation(() => newTokens);
  await apiClient.get('/records');

  const [firstBody, secondBody] = handleRefresh.mock.calls.map(([{body}]) =>
    refreshSchema.required().parse(body),
  );
  expect(secondBody).toEqual(firstBody);
});

test('a refresh that gets 401 ends the session', async () => {
  handleRefresh.mockImplementation(failWith('unauthenticated'));
  await expect(apiClient.get('/records')).rejects.toMatchObject({status: 401});
  expect(getSessionState()).toMatchObject({
    session: null,
    signOutReason: 'revoked',
  });
  expect(await adapters.tokenStore.loadTokens()).toBeNull();
});

test('an Idempotency-Key is reused only for the same body while its outcome is unknown', async () => {
  const keys = [];
  const attempts = [
    ['Tripod', dropConnection],
    ['Camera', dropConnection],
    ['Tripod', failWith('internal_error')],
    ['Tripod', sendProxyPage(404)],
    ['Tripod', failWith('rate_limited')],
    ['Tripod', () => 'created'],
    ['Tripod', failWith('validation_failed')],
    ['Tripod', () => 'created'],
  ];
  for (const [name, handleRequest] of attempts) {
    handlePost.mockImplementation(request => {
      keys.push(request.response.req.get('Idempotency-Key'));
      return handleRequest(request);
    });
    await Promise.allSettled([apiClient.post('/records', {name})]);
  }
  expect(keys.map(key => keys.indexOf(key))).toEqual([0, 1, 0, 0, 0, 0, 6, 7]);
});

test('sign-out cancels a request in flight', async () => {
  handlePost.mockImplementation(() => new Promise(() => {}));
  const outcome = apiClient.post('/records').catch(error => error);
  await waitFor(() => expect(handlePost).toHaveBeenCalled());
  await signOut();
  expect(await outcome).toMatchObject({code: 'request_cancelled'});
});

test('a page with status 200 is not a healthy server', async () => {
  await requestHealth(server.url);
  await expect(requestHealth(`${server.url}/portal`)).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
