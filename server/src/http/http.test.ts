import {describe, expect, it, vi} from 'vitest';
import {countStatuses} from '../../../test/support/races';
import {useTestServer} from '../../../test/support/useTestServer';
import {listRoutes} from '../core/serverModule';
import {connectClient} from '../database/connection';

const groupInput = {name: 'Choir', timeZone: 'UTC', currency: 'EUR'};

describe('request handling', () => {
  const logLines = [];
  const server = useTestServer({
    environment: {LOG_LEVEL: 'info'},
    logDestination: {write: line => logLines.push(line)},
  });
  const keyHeader = {'Idempotency-Key': 'key-1'};

  it('returns one result to concurrent repeats of an Idempotency-Key', async () => {
    const user = await server.createUser();
    const responses = await Promise.all(
      Array.from({length: 20}, () =>
        user.post('/groups', groupInput, keyHeader),
      ),
    );
    expect(countStatuses(responses)).toEqual({201: 20});
    const {data: groups} = (await user.get('/groups')).body;
    expect(groups).toHaveLength(1);
    expect(new Set(responses.map(({body}) => body.id))).toEqual(
      new Set([groups[0].id]),
    );
  });

  it('scopes an Idempotency-Key to its caller and refuses it for a different request', async () => {
    const [first, second] = await Promise.all([
      server.createUser(),
      server.createUser(),
    ]);
    const {body: group} = await first.post('/groups', groupInput, keyHeader);
    expect(
      (await second.post('/groups', groupInput, keyHeader)).body.id,
    ).not.toBe(group.id);
    expect(
      (await first.post('/groups', {...groupInput, name: 'Other'}, keyHeader))
        .body.error.code,
    ).toBe('idempotency_key_reused');
    expect((await first.get('/groups')).body.data).toHaveLength(1);
  });

  it('stores idempotent results encrypted and deletes them after a day', async () => {
    const {admin, id} = await server.createGroup();
    const {body} = await admin.post(
      `/groups/${id}/invitations`,
      undefined,
      keyHeader,
    );
    expect(
      JSON.stringify(await server.queryRows('select * from idempotency_keys')),
    ).not.toContain(body.token);
    await server.setClock('2027-03-02T10:00:00Z');
    expect(await server.queryRows('select from idempotency_keys')).toEqual([]);
  });

  it.each([
    ['truncated JSON', '{"name":', {}, 422],
    ['a JSON array', '[]', {}, 422],
    [
      'an unknown charset',
      '{}',
      {'Content-Type': 'application/json; charset=x'},
      422,
    ],
    ['corrupt gzip', '{}', {'Content-Encoding': 'gzip'}, 422],
    ['another content type', 'name=a', {'Content-Type': 'text/plain'}, 422],
    ['a body over 1 MB', `"${'a'.repeat(1_100_000)}"`, {}, 413],
  ])('refuses %s', async (_description, text, headers, expectedStatus) => {
    const user = await server.createUser();
    const response = await user.post('/groups', Buffer.from(text), {
      'Content-Type': 'application/json',
      ...headers,
    });
    expect(response).toMatchObject({
      status: expectedStatus,
      body: {error: {code: expect.any(String)}},
    });
  });

  it('refuses invalid percent-encoding, cursors and paths with JSON errors', async () => {
    const user = await server.createUser();
    const responses = await Promise.all(
      ['/groups/%E0', '/groups?cursor=x', '/absent'].map(path =>
        user.get(path),
      ),
    );
    expect(responses.map(({body}) => body.error.code)).toEqual([
      'validation_failed',
      'validation_failed',
      'not_found',
    ]);
  });

  it('logs the request id and route pattern, and no token', async () => {
    const {admin, id} = await server.createGroup();
    const {headers} = await admin.get(`/groups/${id}?token=query-secret`);
    const line = await vi.waitUntil(() =>
      logLines.find(text => text.includes(headers.get('X-Request-Id'))),
    );
    expect(JSON.parse(line)).toMatchObject({route: '/groups/:id', status: 200});
    expect(logLines.join()).not.toMatch(
      new RegExp(`${admin.accessToken}|query-secret`),
    );
  });

  it('describes every route in the OpenAPI document', async () => {
    const {paths} = (await server.anonymous.get('/openapi.json')).body;
    const documented = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        method => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      ),
    );
    expect(documented.sort()).toEqual(
      listRoutes(server.context.modules)
        .map(({method, path}) => `${method} ${path}`)
        .sort(),
    );
  });

  it('answers 503 for a request whose connection is dropped, then recovers', async () => {
    const {admin, id} = await server.createGroup();
    const client = await connectClient(server.databaseUrl);
    await client.query('begin; select from groups for update');
    const blockedRequest = admin.patch(`/groups/${id}`, {name: 'Lost'});
    await vi.waitUntil(
      async () =>
        (
          await server.queryRows(
            "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          )
        ).length,
      {timeout: 10_000},
    );
    await client.end();
    expect((await blockedRequest).status).toBe(503);
    expect((await admin.get(`/groups/${id}`)).body.name).toBe('Film club');
  });
});

describe('rate limits', () => {
  const server = useTestServer({
    environment: {REQUESTS_PER_MINUTE: '80', TRUSTED_PROXY_COUNT: '1'},
  });

  it('limits requests per caller and states when to retry', async () => {
    const [user, otherUser] = await Promise.all([
      server.createUser(),
      server.createUser(),
    ]);
    const responses = await Promise.all(
      Array.from({length: 81}, () => user.get('/me')),
    );
    expect(countStatuses(responses)).toEqual({200: 80, 429: 1});
    expect(
      Number(
        responses.find(({status}) => status === 429).headers.get('Retry-After'),
      ),
    ).toBeGreaterThan(0);
    expect((await otherUser.get('/me')).status).toBe(200);
  });

  it('allows 100 sign-up requests per forwarded address', async () => {
    const sendSignUp = address =>
      server.anonymous.post('/auth/signup', {}, {'X-Forwarded-For': address});
    const responses = await Promise.all(
      Array.from({length: 101}, () => sendSignUp('192.0.2.1')),
    );
    expect(countStatuses(responses)).toEqual({422: 100, 429: 1});
    expect((await sendSignUp('192.0.2.2')).status).toBe(422);
  });

  it('refuses even a valid code after 60 failed ones', async () => {
    const {admin, id} = await server.createGroup();
    const {body: invitation} = await admin.post(`/groups/${id}/invitations`);
    const user = await server.createUser();
    const responses = await Promise.all(
      Array.from({length: 60}, () =>
        user.post('/groups/join', {token: 'WRONG'}),
      ),
    );
    expect(countStatuses(responses)).toEqual({404: 60});
    expect((await user.post('/groups/join', invitation)).status).toBe(429);
  });
});
