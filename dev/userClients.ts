import {randomUUID} from 'node:crypto';
import type {SignUpRequest, TokenPair} from '@lendcrate/domain';
import type {ServiceContext} from '../server/src/core/context';
import {createUser} from '../server/src/modules/accounts/userService';
import {createSession} from '../server/src/modules/auth/sessionService';
import {createApiClient, type ApiClient} from './apiClient';

export type SessionClient = ApiClient & TokenPair;
export type UserClient = SessionClient & {
  userId: string;
  email: string;
  displayName: string;
};

const FAR_FUTURE = new Date('2200-01-01T00:00:00Z');

/** The tokens are issued at FAR_FUTURE, so moving the clock does not expire them. */
export async function createSessionClient(
  context: ServiceContext,
  url: string,
  actor: {actorId: string; isCard: boolean},
): Promise<SessionClient> {
  const tokens = await createSession(
    {...context, clock: {now: () => FAR_FUTURE}},
    actor,
  );
  return {...createApiClient(url, tokens.accessToken), ...tokens};
}

/** Creates a signed-in account without the mailed code. */
export async function createUserClient(
  context: ServiceContext,
  url: string,
  {
    email = `${randomUUID()}@lendcrate.test`,
    displayName = 'Test user',
    locale = 'en',
  }: Partial<SignUpRequest>,
): Promise<UserClient> {
  const {id} = await createUser(context, {email, displayName, locale});
  return {
    ...(await createSessionClient(context, url, {actorId: id, isCard: false})),
    userId: id,
    email,
    displayName,
  };
}
