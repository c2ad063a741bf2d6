import type {LoginRequest, Profile, TokenPair} from '@lendcrate/domain';
import {onlineManager} from '@tanstack/react-query';
import type {PlatformAdapters} from '../platform/types';
import {isRetryableError} from '../utils/ApiError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {
  exchangeCardToken,
  exchangeCode,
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
  type SignOutReason,
} from './sessionStore';
import {
  readStoredValue,
  removeSessionValues,
  writeStoredValue,
} from './storage';

type SessionAdapters = Pick<
  PlatformAdapters,
  'fixedServerUrl' | 'tokenStore' | 'reminderScheduler'
>;

const PROFILE_KEY = 'session.profile';
const SERVER_URL_KEY = 'device.serverUrl';

// A change of session writes to several asynchronous stores. Interleaved changes
// could leave tokens behind after sign-out, or mix the data of two users.
const enqueueChange = createTaskQueue();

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
    signOutReason: null,
  });
}

function deactivateSession(signOutReason: SignOutReason): void {
  clearMemory();
  updateSessionState({session: null, signOutReason});
}

/** Replaces the current session, if any, without a signed-out state in between. */
async function replaceSession(
  profile: Profile,
  tokens: TokenPair,
): Promise<void> {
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
    deactivateSession(null);
    throw error;
  }
  await activateSession(profile, tokens);
}

async function startSession(tokens: TokenPair): Promise<void> {
  const profile = await fetchTokenOwner(tokens);
  await enqueueChange(() => replaceSession(profile, tokens));
}

function loadStoredTokens(): Promise<TokenPair | null> {
  return adapters.tokenStore.loadTokens().catch(() => null);
}

async function adoptStoredTokens(tokens: TokenPair | null): Promise<void> {
  const profile =
    tokens &&
    ((await readStoredValue<Profile>(PROFILE_KEY)) ??
      // The token store is separate, and can outlive the stored profile.
      (await fetchTokenOwner(tokens).catch(() => null)));
  const {session, signOutReason} = getSessionState();
  if (!tokens || !profile) {
    deactivateSession(signOutReason);
  } else if (session?.profile.actorId === profile.actorId) {
    updateSession(session.id, {tokens});
  } else {
    await activateSession(profile, tokens);
    await saveProfile(profile);
  }
}

/** Mirrors the token store, which other browser tabs also write. Works offline. */
export function adoptStoredSession(): Promise<void> {
  return enqueueChange(async () => adoptStoredTokens(await loadStoredTokens()));
}

function applyServerUrl(serverUrl: string | null): void {
  httpClient.defaults.baseURL = serverUrl ?? undefined;
  updateSessionState({serverUrl});
}

export async function restoreSession(
  sessionAdapters: SessionAdapters,
): Promise<void> {
  adapters = sessionAdapters;
  deactivateSession(null);
  applyServerUrl(
    adapters.fixedServerUrl ?? (await readStoredValue<string>(SERVER_URL_KEY)),
  );
  await adoptStoredSession();
}

export async function saveProfile(profile: Profile): Promise<void> {
  const {session} = getSessionState();
  if (session?.profile.actorId === profile.actorId) {
    updateSession(session.id, {profile});
    await writeStoredValue(PROFILE_KEY, profile);
  }
}

function enqueueUnlessEnded(
  session: Session,
  applyChange: () => Promise<void>,
): Promise<void> {
  return enqueueChange(async () => {
    if (!session.controller.signal.aborted) {
      await applyChange();
    }
  });
}

export function saveRotatedTokens(
  session: Session,
  tokens: TokenPair,
): Promise<void> {
  return enqueueUnlessEnded(session, async () => {
    updateSession(session.id, {tokens});
    await adapters.tokenStore.saveTokens(tokens);
  });
}

/** Ends session, unless another browser tab has rotated its tokens or switched user. */
export function discardRefusedTokens(session: Session): Promise<void> {
  return enqueueUnlessEnded(session, async () => {
    const tokens = await loadStoredTokens();
    if (tokens && tokens.refreshToken !== session.tokens.refreshToken) {
      await adoptStoredTokens(tokens);
    } else {
      deactivateSession('revoked');
      await clearDevice();
    }
  });
}

export async function signInWithCode(request: LoginRequest): Promise<void> {
  await startSession(await exchangeCode(request));
}

/** A refused cardToken leaves the current session unchanged. */
export async function signInWithCard(cardToken: string): Promise<void> {
  await startSession(await exchangeCardToken(cardToken));
}

/** Never rejects, and does not wait for the server. */
export function signOut(reason: SignOutReason = null): Promise<void> {
  return enqueueChange(async () => {
    const {session} = getSessionState();
    if (session) {
      revokeSession(session);
    }
    deactivateSession(reason);
    await clearDevice();
  });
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
