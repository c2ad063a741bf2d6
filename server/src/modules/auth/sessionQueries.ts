import {and, eq, gt, inArray, lt, ne, sql} from 'drizzle-orm';
import type {CallerMembership} from '../../core/caller';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {sessions, sessionTokens, users, type SessionRow} from './tables';

export const selectCaller = definePreparedQuery('select_caller', db =>
  db
    .select({
      actorId: sessions.actorId,
      isCard: sessions.isCard,
      displayName: users.displayName,
      email: users.authSubject,
      locale: users.locale,
      memberships: sql<(CallerMembership & {cardLabel: string | null})[]>`(
        select coalesce(json_agg(json_build_object('id', m.id, 'groupId', m.group_id, 'role', m.role, 'cardLabel', m.card_label)), '[]')
        from memberships m
        where ${sessions.actorId} = coalesce(m.user_id, m.id) and not m.revoked
      )`,
    })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .leftJoin(users, eq(users.id, sessions.actorId))
    .where(
      and(
        eq(sessionTokens.tokenHash, sql.placeholder('tokenHash')),
        eq(sessionTokens.kind, 'access'),
        gt(sessionTokens.expiresAt, sql.placeholder('now')),
      ),
    ),
);

export async function upsertSession(
  db: Database,
  session: SessionRow,
  tokens: (typeof sessionTokens.$inferInsert)[],
): Promise<void> {
  await db
    .insert(sessions)
    .values(session)
    .onConflictDoUpdate({
      target: sessions.id,
      set: {expiresAt: session.expiresAt},
    });
  await db.insert(sessionTokens).values(tokens);
}

/** The lock keeps a concurrent sign-out from being undone by the refresh. */
export async function lockRefreshableSession(
  db: Database,
  tokenHashes: string[],
  now: Date,
): Promise<SessionRow | undefined> {
  const sessionIds = db
    .select({id: sessionTokens.sessionId})
    .from(sessionTokens)
    .where(
      and(
        inArray(sessionTokens.tokenHash, tokenHashes),
        ne(sessionTokens.kind, 'access'),
        gt(sessionTokens.expiresAt, now),
      ),
    );
  const [session] = await db
    .select()
    .from(sessions)
    .where(inArray(sessions.id, sessionIds))
    .for('no key update');
  return session;
}

export async function shortenTokenExpiry(
  db: Database,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await db
    .update(sessionTokens)
    .set({expiresAt})
    .where(
      and(
        eq(sessionTokens.tokenHash, tokenHash),
        gt(sessionTokens.expiresAt, expiresAt),
      ),
    );
}

export async function replaceRetryToken(
  db: Database,
  {id: sessionId, expiresAt}: SessionRow,
  tokenHash: string | undefined,
): Promise<void> {
  await db
    .delete(sessionTokens)
    .where(
      and(
        eq(sessionTokens.sessionId, sessionId),
        eq(sessionTokens.kind, 'retry'),
      ),
    );
  if (tokenHash) {
    await db
      .insert(sessionTokens)
      .values({tokenHash, sessionId, kind: 'retry', expiresAt});
  }
}

export async function deleteSessionByToken(
  db: Database,
  tokenHash: string,
): Promise<void> {
  const sessionIds = db
    .select({id: sessionTokens.sessionId})
    .from(sessionTokens)
    .where(eq(sessionTokens.tokenHash, tokenHash));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export async function deleteActorSessions(
  db: Database,
  actorIds: string[],
): Promise<void> {
  await db.delete(sessions).where(inArray(sessions.actorId, actorIds));
}

export async function deleteSessionsExpiredBefore(
  db: Database,
  now: Date,
): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(sessionTokens).where(lt(sessionTokens.expiresAt, now));
}
