import {v4 as createUuid} from 'uuid';
import {hasErrorCode} from '../utils/ApiError';
import {exchangeRefreshToken} from './authApi';
import {discardRefusedTokens, saveRotatedTokens} from './session';
import {requireSession, type Session} from './sessionStore';
import {readStoredValue, writeStoredValue} from './storage';

const RETRY_KEY_STORAGE_KEY = 'session.refreshRetryKey';

const pendingRefreshes = new Map<number, Promise<void>>();

/** The secret with which a refresh whose response was lost can be repeated, also after a restart. */
async function ensureRetryKey(signal: AbortSignal): Promise<string> {
  const retryKey =
    (await readStoredValue<string>(RETRY_KEY_STORAGE_KEY)) ?? createUuid();
  if (!signal.aborted) {
    await writeStoredValue(RETRY_KEY_STORAGE_KEY, retryKey);
  }
  return retryKey;
}

/** Rotates the tokens of session. Only the server's 401 ends the session. */
async function refreshSession(session: Session): Promise<void> {
  const {signal} = session.controller;
  const {refreshToken} = session.tokens;
  const retryKey = await ensureRetryKey(signal);
  try {
    const tokens = await exchangeRefreshToken({refreshToken, retryKey}, signal);
    await saveRotatedTokens(session, tokens);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    await discardRefusedTokens(session);
    if (signal.aborted) {
      throw error;
    }
  }
}

/** Requests that were refused with the same tokens share one refresh. */
export async function renewTokens(refusedSession: Session): Promise<Session> {
  const {id, tokens} = refusedSession;
  if (
    requireSession(id).tokens.accessToken === tokens.accessToken &&
    !pendingRefreshes.has(id)
  ) {
    pendingRefreshes.set(
      id,
      refreshSession(refusedSession).finally(() => pendingRefreshes.delete(id)),
    );
  }
  await pendingRefreshes.get(id);
  return requireSession(id);
}
