import {
  CARD_IDLE_TIMEOUT_MS,
  getRemainingIdleMs,
  type CardActivity,
} from '@lendcrate/domain';
import {hasErrorCode} from '../utils/ApiError';
import {exchangeCardToken, fetchTokenOwner, revokeTokens} from './authApi';
import {signInWithCard, signOut} from './session';
import {getSessionState} from './sessionStore';
import {readStoredValue, writeStoredValue} from './storage';

// Stored, so that the idle time survives a restart and is shared by browser tabs.
const ACTIVITY_KEY = 'session.cardActivity';

// Keyed by the session's controller, so a token is released with its session.
const cardTokens = new WeakMap<AbortController, string>();

let isInCheckout = false;

export function isCurrentCard(cardToken: string): boolean {
  const {session} = getSessionState();
  return session !== null && cardTokens.get(session.controller) === cardToken;
}

/** Verifies cardToken in a temporary session, leaving the current one unchanged. */
export async function fetchCardLabel(cardToken: string): Promise<string> {
  const tokens = await exchangeCardToken(cardToken);
  try {
    return (await fetchTokenOwner(tokens)).displayName;
  } finally {
    await revokeTokens(tokens);
  }
}

/** A refused card ends the previous card's session, or its holder would borrow under that name. */
export async function startCardSession(cardToken: string): Promise<void> {
  try {
    await signInWithCard(cardToken);
  } catch (error) {
    if (
      hasErrorCode(error, 'invalid_card') &&
      getSessionState().session?.profile.userId === null
    ) {
      await signOut('cardRefused');
    }
    throw error;
  }
  const {session} = getSessionState();
  if (session) {
    cardTokens.set(session.controller, cardToken);
  }
}

export async function readRemainingIdleMs(): Promise<number> {
  const activity = await readStoredValue<CardActivity>(ACTIVITY_KEY);
  return activity
    ? getRemainingIdleMs(activity, Date.now())
    : CARD_IDLE_TIMEOUT_MS;
}

/** Restarts the idle timeout of a card session, unless it has already elapsed. */
export async function recordCardActivity(): Promise<void> {
  const {session} = getSessionState();
  if (
    session?.profile.userId === null &&
    (await readRemainingIdleMs()) > 0 &&
    !session.controller.signal.aborted
  ) {
    const activity: CardActivity = {lastActivityMs: Date.now(), isInCheckout};
    await writeStoredValue(ACTIVITY_KEY, activity);
  }
}

export function setIsInCheckout(value: boolean): Promise<void> {
  isInCheckout = value;
  return recordCardActivity();
}
