import {createHash} from 'node:crypto';
import {createFieldError, DAY_MS, DomainError} from '@lendcrate/domain';
import {and, eq, lt, sql} from 'drizzle-orm';
import type {ServiceContext} from '../core/context';
import {definePreparedQuery} from '../database/preparedQuery';
import {runTransaction} from '../database/transaction';
import type {RouteInput} from './defineRoute';
import {idempotencyKeys} from './tables';

const MAX_KEY_LENGTH = 255;
const RETENTION_MS = DAY_MS;

export interface IdempotentRequest {
  actorId: string;
  key: string;
  requestHash: string;
}

interface StoredResult {
  result: unknown;
}

const insertKey = definePreparedQuery('insert_idempotency_key', db =>
  db
    .insert(idempotencyKeys)
    .values({
      actorId: sql.placeholder('actorId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      encryptedResult: sql.placeholder('encryptedResult'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing(),
);

export function readIdempotentRequest({
  request,
  body,
  context: {actorId},
}: RouteInput): IdempotentRequest | null {
  const key = request.get('Idempotency-Key');
  if (!key || !actorId) {
    return null;
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw createFieldError(
      'Idempotency-Key',
      'too_long',
      `Idempotency-Key length ${key.length} exceeds ${MAX_KEY_LENGTH}`,
      {maximum: MAX_KEY_LENGTH},
    );
  }
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.originalUrl, body]))
    .update(request.file?.buffer ?? '')
    .digest('base64url');
  return {actorId, key, requestHash};
}

export async function findStoredResult(
  {db, secrets}: ServiceContext,
  {actorId, key, requestHash}: IdempotentRequest,
): Promise<StoredResult | null> {
  const [row] = await db
    .select()
    .from(idempotencyKeys)
    .where(
      and(eq(idempotencyKeys.actorId, actorId), eq(idempotencyKeys.key, key)),
    );
  if (row && row.requestHash !== requestHash) {
    throw new DomainError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
  return row ? JSON.parse(secrets.decryptText(row.encryptedResult)) : null;
}

/**
 * Stores the result in the transaction that produced it, so a crash keeps both
 * or neither. A repeat either fails on the first request's effects or waits on
 * its key and conflicts; in both cases it rolls back and returns the stored result.
 */
export async function runIdempotentTransaction(
  context: ServiceContext,
  request: IdempotentRequest,
  operation: (context: ServiceContext) => Promise<unknown>,
): Promise<unknown> {
  try {
    return await runTransaction(context, async transactionContext => {
      const result = await operation(transactionContext);
      const {rowCount} = await insertKey(transactionContext.db, {
        ...request,
        encryptedResult: context.secrets.encryptText(JSON.stringify({result})),
        createdAt: context.clock.now(),
      });
      if (rowCount === 0) {
        throw new DomainError(
          'concurrent_update',
          `Idempotency-Key ${request.key} is already stored`,
        );
      }
      return result;
    });
  } catch (error) {
    const stored = await findStoredResult(context, request);
    if (!stored) {
      throw error;
    }
    return stored.result;
  }
}

export async function deleteExpiredIdempotencyKeys({
  db,
  clock,
}: ServiceContext): Promise<void> {
  await db
    .delete(idempotencyKeys)
    .where(
      lt(
        idempotencyKeys.createdAt,
        new Date(clock.now().getTime() - RETENTION_MS),
      ),
    );
}
