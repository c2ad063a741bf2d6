import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createApiClient} from '../../../../dev/apiClient';
import {countStatuses} from '../../../../test/support/races';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

const createEmail = () => `${randomUUID()}@lendcrate.test`;
const sendLogin = (email, code) =>
  server.anonymous.post('/auth/login', {email, code});
const sendCodeRequest = email => server.anonymous.post('/auth/code', {email});
const sendRefresh = ({refreshToken}, retryKey = undefined) =>
  server.anonymous.post('/auth/refresh', {refreshToken, retryKey});
const getProfile = ({accessToken}) =>
  createApiClient(server.url, accessToken).get('/me');
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function startSignUp(email = createEmail(), displayName = 'First name') {
  expect(
    (await server.anonymous.post('/auth/signup', {email, displayName})).status,
  ).toBe(202);
  return {email, code: await server.readSignInCode(email)};
}

async function completeSignUp() {
  const {email, code} = await startSignUp();
  return {email, ...(await sendLogin(email, code)).body};
}

describe('sign-in codes', () => {
  it('creates the account with a single-use code, ignoring the case of the address', async () => {
    const {email, code} = await startSignUp();
    const {body: tokens} = await sendLogin(` ${email.toUpperCase()}`, code);
    expect((await getProfile(tokens)).body).toMatchObject({
      email,
      displayName: 'First name',
    });
    expect((await sendLogin(email, code)).status).toBe(401);
  });

  it('leaves an existing account unchanged when its address signs up again', async () => {
    const first = await completeSignUp();
    const {code} = await startSignUp(first.email, 'Second name');
    const {body: tokens} = await sendLogin(first.email, code);
    expect((await getProfile(tokens)).body).toEqual(
      (await getProfile(first)).body,
    );
  });

  it('answers 202 and sends no mail for an unknown address', async () => {
    const email = createEmail();
    expect((await sendCodeRequest(email)).status).toBe(202);
    expect(await server.listMails(email)).toEqual([]);
  });

  it('replaces the earlier code and keeps a pending sign-up when a code is resent', async () => {
    const {email, code} = await startSignUp();
    await sendCodeRequest(email);
    expect((await sendLogin(email, code)).status).toBe(401);
    expect(
      (await sendLogin(email, await server.readSignInCode(email))).status,
    ).toBe(200);
  });

  it('expires a code after 10 minutes', async () => {
    const {email, code} = await startSignUp();
    await server.setClock('2027-03-01T09:10:30Z');
    expect((await sendLogin(email, code)).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i concurrent failures the correct code gets %i',
    async (failureCount, expectedStatus) => {
      const {email, code} = await startSignUp();
      await Promise.all(
        Array.from({length: failureCount}, () =>
          sendLogin(email, getWrongCode(code)),
        ),
      );
      expect((await sendLogin(email, code)).status).toBe(expectedStatus);
    },
  );

  it('allows 10 codes an hour, for known and unknown addresses alike', async () => {
    const {email: knownEmail} = await completeSignUp();
    const unknownEmail = createEmail();
    await sendCodeRequest(unknownEmail);
    for (const email of [knownEmail, unknownEmail]) {
      const responses = await Promise.all(
        Array.from({length: 11}, () => sendCodeRequest(email)),
      );
      expect(countStatuses(responses)).toEqual({202: 9, 429: 2});
    }
    for (const now of ['2027-03-01T10:01:00Z', '2027-02-01T00:00:00Z']) {
      await server.setClock(now);
      expect((await sendCodeRequest(knownEmail)).status).toBe(202);
    }
  });

  it('refuses even the correct code for a day after 20 failures', async () => {
    const email = createEmail();
    for (let index = 0; index < 4; index++) {
      const {code} = await startSignUp(email);
      await Promise.all(
        Array.from({length: 5}, () => sendLogin(email, getWrongCode(code))),
      );
    }
    expect(
      (await sendLogin(email, (await startSignUp(email)).code)).status,
    ).toBe(429);
    await server.setClock('2027-03-02T09:05:00Z');
    expect(
      (await sendLogin(email, (await startSignUp(email)).code)).status,
    ).toBe(200);
  });

  it('delivers the code after an SMTP outage', async () => {
    const email = createEmail();
    server.mailbox.setAvailable(false);
    expect(
      (
        await server.anonymous.post('/auth/signup', {
          email,
          displayName: '係',
          locale: 'ja',
        })
      ).status,
    ).toBe(202);
    expect(await server.listMails(email)).toEqual([]);
    server.mailbox.setAvailable(true);
    await server.setClock('2027-03-01T09:01:00Z');
    expect(await server.listMails(email)).toMatchObject([
      {subject: expect.stringContaining('ログインコード')},
    ]);
  });
});

describe('sessions', () => {
  it('expires the access token after 15 minutes and renews it by refresh', async () => {
    const tokens = await completeSignUp();
    await server.setClock('2027-03-01T09:16:00Z');
    expect((await getProfile(tokens)).status).toBe(401);
    expect((await getProfile((await sendRefresh(tokens)).body)).status).toBe(
      200,
    );
  });

  it('accepts a rotated refresh token for 60 seconds, without extending that on reuse', async () => {
    const tokens = await completeSignUp();
    await server.setClock('2027-03-01T09:05:00Z');
    const {body: rotatedTokens} = await sendRefresh(tokens);
    await server.setClock('2027-03-01T09:05:40Z');
    expect((await sendRefresh(tokens)).status).toBe(200);
    await server.setClock('2027-03-01T09:06:20Z');
    expect((await sendRefresh(tokens)).status).toBe(401);
    expect((await sendRefresh(rotatedTokens)).status).toBe(200);
  });

  it('repeats a refresh whose response was lost only with its retryKey, and only until the next rotation', async () => {
    const tokens = await completeSignUp();
    const retryKey = randomUUID();
    await sendRefresh(tokens, retryKey);
    await server.setClock('2027-03-02T09:00:00Z');
    expect((await sendRefresh(tokens, randomUUID())).status).toBe(401);
    const {body: rotatedTokens} = await sendRefresh(tokens, retryKey);
    expect((await sendRefresh(rotatedTokens, retryKey)).status).toBe(200);
    expect((await sendRefresh(tokens, retryKey)).status).toBe(401);
  });

  it('does not accept one kind of token as the other', async () => {
    const {accessToken, refreshToken} = await completeSignUp();
    expect((await getProfile({accessToken: refreshToken})).status).toBe(401);
    expect((await sendRefresh({refreshToken: accessToken})).status).toBe(401);
  });

  it('revokes every token of the session at sign-out', async () => {
    const tokens = await completeSignUp();
    const {body: rotatedTokens} = await sendRefresh(tokens);
    expect(
      (await server.anonymous.post('/auth/logout', rotatedTokens)).status,
    ).toBe(204);
    const responses = await Promise.all([
      getProfile(tokens),
      getProfile(rotatedTokens),
      sendRefresh(tokens),
      sendRefresh(rotatedTokens),
    ]);
    expect(countStatuses(responses)).toEqual({401: 4});
  });

  it('deletes expired sessions, tokens and codes', async () => {
    const tokens = await completeSignUp();
    await server.setClock('2027-05-03T09:00:00Z');
    expect((await sendRefresh(tokens)).status).toBe(401);
    expect(
      await server.queryRows(
        'select from sessions union all select from session_tokens union all select from sign_in_codes',
      ),
    ).toEqual([]);
  });
});
