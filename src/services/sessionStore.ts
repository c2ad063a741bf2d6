import type {Profile, TokenPair} from '@lendcrate/domain';
import {ApiError} from '../utils/ApiError';

export interface Session {
  /** Differs for every sign-in in this process. */
  id: number;
  profile: Profile;
  tokens: TokenPair;
  /** Aborted when the session ends, which cancels its requests. */
  controller: AbortController;
}

/** Why the last session ended; null when that needs no explanation. */
export type SignOutReason = 'revoked' | 'cardRefused' | null;

interface SessionState {
  serverUrl: string | null;
  session: Session | null;
  signOutReason: SignOutReason;
}

let state: SessionState = {serverUrl: null, session: null, signOutReason: null};
const listeners = new Set<() => void>();

export function getSessionState(): SessionState {
  return state;
}

/** Returns the current session, which must be expectedId when that is given. */
export function requireSession(expectedId?: number): Session {
  const {session} = getSessionState();
  if (
    !session ||
    session.controller.signal.aborted ||
    (expectedId ?? session.id) !== session.id
  ) {
    throw new ApiError('request_cancelled', 'the session has ended');
  }
  return session;
}

export function updateSessionState(changes: Partial<SessionState>): void {
  state = {...state, ...changes};
  listeners.forEach(listener => listener());
}

/** Has no effect once the session with sessionId has ended. */
export function updateSession(
  sessionId: number,
  changes: Partial<Pick<Session, 'profile' | 'tokens'>>,
): void {
  if (state.session?.id === sessionId) {
    updateSessionState({session: {...state.session, ...changes}});
  }
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
