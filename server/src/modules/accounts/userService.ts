import {randomUUID} from 'node:crypto';
import {
  DomainError,
  type Profile,
  type ProfileUpdate,
  type SignUpRequest,
} from '@lendcrate/domain';
import type {AccountCaller, Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import type {UserRow} from '../auth/tables';
import * as queries from './queries';

export function findUserByEmail(
  {db}: ServiceContext,
  email: string,
): Promise<UserRow | undefined> {
  return queries.selectUserByEmail(db, email);
}

export async function createUser(
  {db, clock}: ServiceContext,
  {email, displayName, locale}: Required<SignUpRequest>,
): Promise<UserRow> {
  const user = {
    id: randomUUID(),
    authSubject: email,
    displayName,
    locale,
    createdAt: clock.now(),
  };
  await queries.insertUser(db, user);
  return user;
}

/** Blocks the account's deletion until the transaction ends; throws 401 if it is already deleted. userId is null for a card. */
export async function lockActiveUser(
  {db}: ServiceContext,
  userId: string | null,
): Promise<void> {
  if (userId && !(await queries.lockUserRow(db, userId))?.authSubject) {
    throw new DomainError('unauthenticated', `userId ${userId} is deleted`);
  }
}

export function getProfile({
  userId,
  actorId,
  displayName,
  email,
  locale,
}: Caller): Profile {
  return {userId, actorId, displayName, email, locale};
}

export async function updateProfile(
  context: ServiceContext,
  caller: AccountCaller,
  update: ProfileUpdate,
): Promise<Profile> {
  if (Object.keys(update).length > 0) {
    await lockActiveUser(context, caller.userId);
    await queries.updateUser(context.db, caller.userId, update);
  }
  return getProfile({...caller, ...update});
}
