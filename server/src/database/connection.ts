import {userInfo} from 'node:os';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from 'pino';
import {ConfigError} from '../core/config';

export type Database = NodePgDatabase & {
  $client: pg.Pool | pg.PoolClient | pg.Client;
};

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 14_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// libpq's default user. node-postgres reads only $USER, which containers omit.
pg.defaults.user ??= userInfo().username;

export function createDatabase(client: Database['$client']): Database {
  return drizzle({client, casing: 'snake_case'});
}

export function createPool(
  connectionString: string,
  poolSize: number,
  logger: Logger,
  extraOptions: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    application_name: 'lendcrate',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
    keepAlive: true,
    ...extraOptions,
  });
  // A dropped connection emits on the client and, when idle, on the pool too.
  // Either event would terminate the process if it had no listener.
  pool.on('connect', client =>
    client.on('error', err => logger.warn({err}, 'Database connection failed')),
  );
  pool.on('error', () =>
    logger.debug('Idle database connection was discarded'),
  );
  return pool;
}

export function getSqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

/** Opens one connection without a statement timeout. A failure names the setting to correct. */
export async function connectClient(
  connectionString: string,
): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const {message, code} = error as NodeJS.ErrnoException;
    const isLoginFailure =
      getSqlState(error)?.startsWith('28') || message.includes('password');
    const advice = isLoginFailure
      ? `PostgreSQL refused the login of user "${client.user}" (${message}).`
      : `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Check that it is running.`;
    throw new ConfigError(
      `${advice}\nSet DATABASE_URL in the environment or in .env, for example postgres://USER:PASSWORD@localhost:5432/lendcrate_dev`,
      {cause: error},
    );
  }
}
