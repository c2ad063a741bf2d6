import type {LoginRequest, Profile, TokenPair} from '@lendcrate/domain';
import {onlineManager} from '@tanstack/react-query';
import type {PlatformAdapters} from '../platform/types';
import {hasErrorCode, isRetryableError} from '../utils/ApiError';
import {
  exchangeCardToken,
  exchangeCode,
  exchangeRefreshToken,
  fetchTokenOwner,
  revokeTokens,
} from './authApi';
import {checkConnectivity} from './connectivity';
import {httpClient} from './httpClient';
import {clearIdempotencyKeys} from './idempotencyKeys';
import {startOfflineCache} from './offlineCache';
import {queryClient} from './queryClient';
import {
  getSessionState,
  updateSession,
  updateSessionState,
  type Session,
} from './sessionStore';
import {
  readStoredValue,
  removeSessionValues,
  writeStoredValue,
} from './storage';

export type SessionAdapters = Pick<
  PlatformAdapters,
  'fixedServerUrl' | 'tokenStore' | 'reminderScheduler'
>;

const PROFILE_KEY = 'session.profile';
const SERVER_URL_KEY = 'device.serverUrl';

let adapters: SessionAdapters;
let lastSessionId = 0;

/** Cancels the current session's requests and drops its data from memory. */
function clearMemory(): void {
  getSessionState().session?.controller.abort();
  queryClient.clear();
  clearIdempotencyKeys();
}

/** One failing store does not prevent clearing the others. */
async function clearDevice(): Promise<void> {
  await Promise.allSettled([
    adapters.tokenStore.clearTokens(),
    adapters.reminderScheduler.cancelAllReminders(),
    removeSessionValues(),
  ]);
}

/** Runs in the background. While the server is unreachable, retries at the next reconnection. */
function revokeSession(session: Session): void {
  const {serverUrl} = getSessionState();
  revokeTokens(session.tokens).catch((error: unknown) => {
    if (!isRetryableError(error)) {
      return;
    }
    checkConnectivity();
    const unsubscribe = onlineManager.subscribe(isOnline => {
      if (isOnline && getSessionState().serverUrl === serverUrl) {
        unsubscribe();
        revokeSession(session);
      }
    });
  });
}

async function activateSession(
  profile: Profile,
  tokens: TokenPair,
): Promise<void> {
  clearMemory();
  const controller = new AbortController();
  await startOfflineCache(profile.actorId, controller.signal);
  updateSessionState({
    session: {id: ++lastSessionId, profile, tokens, controller},
    wasRevoked: false,
  });
}

function deactivateSession(wasRevoked: boolean): void {
  clearMemory();
  updateSessionState({session: null, wasRevoked});
}

/** Replaces the current session, if any, without a signed-out state in between. */
async function startSession(tokens: TokenPair): Promise<void> {
  const profile = await fetchTokenOwner(tokens);
  const previousSession = getSessionState().session;
  if (previousSession) {
    revokeSession(previousSession);
  }
  clearMemory();
  await clearDevice();
  try {
    // Other tabs react to the tokens, so the profile is stored first.
    await writeStoredValue(PROFILE_KEY, profile);
    await adapters.tokenStore.saveTokens(tokens);
  } catch (error) {
    deactivateSession(false);
    throw error;
  }
  await activateSession(profile, tokens);
}

/** Mirrors the token store, which other browser tabs also write. Works offline. */
export async function adoptStoredTokens(
  tokens: TokenPair | null,
): Promise<void> {
  const profile =
    tokens &&
    ((await readStoredValue<Profile>(PROFILE_KEY)) ??
      // The iOS keychain outlives a reinstallation; the stored profile does not.
      (await fetchTokenOwner(tokens).catch(() => null)));
  const {session, wasRevoked} = getSessionState();
  if (!tokens || !profile) {
    deactivateSession(wasRevoked);
  } else if (session?.profile.actorId === profile.actorId) {
    updateSession(session.id, {tokens});
  } else {
    await activateSession(profile, tokens);
    await saveProfile(profile);
  }
}

function applyServerUrl(serverUrl: string | null): void {
  httpClient.defaults.baseURL = serverUrl ?? undefined;
  updateSessionState({serverUrl});
}

export async function restoreSession(
  sessionAdapters: SessionAdapters,
): Promise<void> {
  adapters = sessionAdapters;
  deactivateSession(false);
  applyServerUrl(
    adapters.fixedServerUrl ?? (await readStoredValue<string>(SERVER_URL_KEY)),
  );
  await adoptStoredTokens(
    await adapters.tokenStore.loadTokens().catch(() => null),
  );
}

export async function saveProfile(profile: Profile): Promise<void> {
  const {session} = getSessionState();
  if (session?.profile.actorId === profile.actorId) {
    updateSession(session.id, {profile});
    await writeStoredValue(PROFILE_KEY, profile);
  }
}

/** Rotates the tokens of session. Only the server's 401 ends the session. */
export async function refreshSession(session: Session): Promise<void> {
  try {
    const tokens = await exchangeRefreshToken(
      session.tokens.refreshToken,
      session.controller.signal,
    );
    updateSession(session.id, {tokens});
    await adapters.tokenStore.saveTokens(tokens);
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) {
      deactivateSession(true);
      await clearDevice();
    }
    throw error;
  }
}

export async function signInWithCode(request: LoginRequest): Promise<void> {
  await startSession(await exchangeCode(request));
}

/** A refused cardToken leaves the current session unchanged. */
export async function signInWithCard(cardToken: string): Promise<void> {
  await startSession(await exchangeCardToken(cardToken));
}

/** Never rejects, and does not wait for the server. */
export async function signOut(): Promise<void> {
  const {session} = getSessionState();
  if (session) {
    revokeSession(session);
  }
  deactivateSession(false);
  await clearDevice();
}

/** Signs out first when serverUrl differs, because tokens belong to one server. */
export async function setServerUrl(serverUrl: string): Promise<void> {
  if (serverUrl !== getSessionState().serverUrl) {
    await signOut();
    await writeStoredValue(SERVER_URL_KEY, serverUrl);
    applyServerUrl(serverUrl);
    checkConnectivity();
  }
}
