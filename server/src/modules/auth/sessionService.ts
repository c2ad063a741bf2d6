import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  DEFAULT_LOCALE,
  DomainError,
  HOUR_MS,
  MINUTE_MS,
  type RefreshRequest,
  type TokenPair,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {generateToken, hashToken} from '../../core/secrets';
import * as queries from './sessionQueries';
import type {SessionRow} from './tables';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ACCOUNT_REFRESH_LIFETIME_MS = 60 * DAY_MS;
const CARD_REFRESH_LIFETIME_MS = 12 * HOUR_MS;
// A rotated refresh token stays valid this long, for a retry or a second browser tab.
const ROTATION_OVERLAP_MS = MINUTE_MS;

async function issueTokens(
  {db, clock}: ServiceContext,
  session: Omit<SessionRow, 'expiresAt'>,
): Promise<TokenPair> {
  const nowMs = clock.now().getTime();
  const expiresAt = new Date(
    nowMs +
      (session.isCard ? CARD_REFRESH_LIFETIME_MS : ACCOUNT_REFRESH_LIFETIME_MS),
  );
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await queries.upsertSession(db, {...session, expiresAt}, [
    {
      sessionId: session.id,
      kind: 'access',
      tokenHash: hashToken(accessToken),
      expiresAt: new Date(nowMs + ACCESS_TOKEN_LIFETIME_MS),
    },
    {
      sessionId: session.id,
      kind: 'refresh',
      tokenHash: hashToken(refreshToken),
      expiresAt,
    },
  ]);
  return {accessToken, refreshToken};
}

/** For a card, hold a lock on its membership row, so that a concurrent revocation sees this session. */
export function createSession(
  context: ServiceContext,
  actor: Pick<SessionRow, 'actorId' | 'isCard'>,
): Promise<TokenPair> {
  return issueTokens(context, {...actor, id: randomUUID()});
}

export async function refreshSession(
  context: ServiceContext,
  {refreshToken, retryKey}: RefreshRequest,
): Promise<TokenPair> {
  const now = context.clock.now();
  const tokenHash = hashToken(refreshToken);
  const retryHash = retryKey && hashToken(`${refreshToken} ${retryKey}`);
  const session = await queries.lockRefreshableSession(
    context.db,
    retryHash ? [tokenHash, retryHash] : [tokenHash],
    now,
  );
  if (!session) {
    throw new DomainError(
      'unauthenticated',
      'refreshToken is unknown, expired or revoked',
    );
  }
  await queries.shortenTokenExpiry(
    context.db,
    tokenHash,
    new Date(now.getTime() + ROTATION_OVERLAP_MS),
  );
  await queries.replaceRetryToken(context.db, session, retryHash);
  return issueTokens(context, session);
}

export function revokeSession(
  {db}: ServiceContext,
  refreshToken: string,
): Promise<void> {
  return queries.deleteSessionByToken(db, hashToken(refreshToken));
}

/** Ends every session of these users or card memberships. */
export function revokeActorSessions(
  {db}: ServiceContext,
  actorIds: string[],
): Promise<void> {
  return queries.deleteActorSessions(db, actorIds);
}

export async function findCaller(
  {db, clock}: ServiceContext,
  accessToken: string,
): Promise<Caller | null> {
  const [row] = await queries.selectCaller(db, {
    tokenHash: hashToken(accessToken),
    now: clock.now(),
  });
  // An anonymised account has no email, and a revoked card has no membership.
  const displayName = row?.isCard
    ? row.memberships[0]?.cardLabel
    : row?.email && row.displayName;
  if (!row || !displayName) {
    return null;
  }
  return {
    actorId: row.actorId,
    userId: row.isCard ? null : row.actorId,
    displayName,
    email: row.email,
    locale: row.locale ?? DEFAULT_LOCALE,
    memberships: row.memberships,
  };
}

export function deleteExpiredSessions({
  db,
  clock,
}: ServiceContext): Promise<void> {
  return queries.deleteSessionsExpiredBefore(db, clock.now());
}
