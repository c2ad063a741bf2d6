import pg from 'pg';
import type {ServiceContext} from '../core/context';
import {unwrapError} from '../core/logger';
import {createDatabase, getSqlState, type Database} from './connection';
import {runWithPipelinedWrites} from './pipelining';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

// One Drizzle instance per connection, so definePreparedQuery builds each statement once.
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

async function attemptTransaction<Result>(
  pool: pg.Pool,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);
  let isBroken = false;
  try {
    await client.query('begin');
    const result = await runWithPipelinedWrites(db, operation);
    const {command} = await client.query('commit');
    if (command !== 'COMMIT') {
      throw new Error(
        'The transaction was rolled back after a failed statement',
      );
    }
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/**
 * Runs operation under READ COMMITTED, or inside the transaction that context
 * already has. A deadlock reruns it, so it must have no effect outside the database.
 */
export async function runTransaction<Result>(
  context: ServiceContext,
  operation: (context: ServiceContext) => Promise<Result>,
): Promise<Result> {
  const pool = context.db.$client;
  if (!(pool instanceof pg.Pool)) {
    return operation(context);
  }
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(pool, db => operation({...context, db}));
    } catch (error) {
      if (
        attemptCount === MAX_ATTEMPT_COUNT ||
        getSqlState(unwrapError(error)) !== DEADLOCK_DETECTED
      ) {
        throw error;
      }
    }
  }
}
