import {and, asc, eq, gt, isNotNull, lte, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {signInCodes, type SignInCodeRow} from './tables';

/** Serialises the requests of one address, then returns its codes, oldest first. */
export async function lockRecentCodes(
  db: Database,
  email: string,
  since: Date,
  until: Date,
): Promise<SignInCodeRow[]> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`,
  );
  return db
    .select()
    .from(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.createdAt, since),
        lte(signInCodes.createdAt, until),
      ),
    )
    .orderBy(asc(signInCodes.createdAt));
}

export async function invalidateCodes(
  db: Database,
  email: string,
): Promise<void> {
  await db
    .update(signInCodes)
    .set({codeHash: null, displayName: null})
    .where(and(eq(signInCodes.email, email), isNotNull(signInCodes.codeHash)));
}

export async function insertCode(
  db: Database,
  row: typeof signInCodes.$inferInsert,
): Promise<void> {
  await db.insert(signInCodes).values(row);
}

export async function incrementFailureCount(
  db: Database,
  codeId: string,
): Promise<void> {
  await db
    .update(signInCodes)
    .set({failureCount: sql`${signInCodes.failureCount} + 1`})
    .where(eq(signInCodes.id, codeId));
}

export async function deleteCodesCreatedUntil(
  db: Database,
  until: Date,
): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.createdAt, until));
}
