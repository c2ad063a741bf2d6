import {DAY_MS, HOUR_MS, MINUTE_MS} from '@lendcrate/domain';
import {expect, it} from 'vitest';
import {signInCard, signUpUser} from '../../../../test/contract/publicApi';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

it.each([
  ['an account', '60 days', 60 * DAY_MS, () => signUpUser(server)],
  [
    'a card',
    '12 hours',
    12 * HOUR_MS,
    async () =>
      signInCard(server, await (await server.createGroup()).issueCard()),
  ],
])(
  'expires the refresh token of %s after %s',
  async (_caller, _lifetime, lifetimeMs, startSession) => {
    const sessions = [await startSession(), await startSession()];
    const expiryMs = server.clock.now().getTime() + lifetimeMs;
    async function getRefreshStatus({tokens}, nowMs) {
      server.clock.setTime(new Date(nowMs));
      return (await server.anonymous.post('/auth/refresh', tokens)).status;
    }

    expect(await getRefreshStatus(sessions[0], expiryMs - MINUTE_MS)).toBe(200);
    expect(await getRefreshStatus(sessions[1], expiryMs)).toBe(401);
  },
);
