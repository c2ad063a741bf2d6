// Test data through the HTTP API alone, so that it works on both servers and in Jest.
import {randomUUID} from 'node:crypto';
import {createApiClient, requireSuccess} from '../../dev/apiClient';
import {createTestGroup} from '../support/testGroup';

export async function signUpUser(server, displayName = 'Test user') {
  const email = `${randomUUID()}@example.org`;
  await requireSuccess(
    server.anonymous.post('/auth/signup', {email, displayName}),
  );
  const code = await server.readSignInCode(email);
  const tokens = await requireSuccess(
    server.anonymous.post('/auth/login', {email, code}),
  );
  return {...createApiClient(server.url, tokens.accessToken), email, tokens};
}

export async function signInCard(server, {cardToken}) {
  const tokens = await requireSuccess(
    server.anonymous.post('/auth/card', {cardToken}),
  );
  return {...createApiClient(server.url, tokens.accessToken), tokens};
}

export function setUpGroup(server, fields = {}) {
  return createTestGroup(
    {
      createUser: displayName => signUpUser(server, displayName),
      createCardClient: card => signInCard(server, card),
    },
    fields,
  );
}
