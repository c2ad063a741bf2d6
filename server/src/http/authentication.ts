import {DomainError} from '@lendcrate/domain';
import type {Request} from 'express';
import type {Caller} from '../core/caller';
import type {ServiceContext} from '../core/context';
import {findCaller} from '../modules/auth/sessionService';
import type {Permission} from './defineRoute';

export async function findRequestCaller(
  context: ServiceContext,
  request: Request,
): Promise<Caller | null> {
  const accessToken = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  return accessToken ? findCaller(context, accessToken) : null;
}

export function requireSession(
  caller: Caller | null,
  permission: Permission,
): void {
  if (!caller) {
    throw new DomainError(
      'unauthenticated',
      'The access token is missing, expired or revoked',
    );
  }
  if (permission === 'account' && !caller.userId) {
    throw new DomainError(
      'forbidden',
      'This route requires an account; the caller is a card',
    );
  }
}
