import pg from 'pg';
import {ConfigError} from '../server/src/core/config';
import {connectClient, getSqlState} from '../server/src/database/connection';

const DEV_DATABASE_NAME = 'lendcrate_dev';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new ConfigError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, with #, / and ? in PASSWORD percent-encoded.',
    );
  }
  return getDatabaseName(databaseUrl)
    ? databaseUrl
    : replaceDatabaseName(databaseUrl, DEV_DATABASE_NAME);
}

function connectMaintenanceClient(databaseUrl: string): Promise<pg.Client> {
  return connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const client = await connectMaintenanceClient(databaseUrl);
  try {
    await client.query(
      `create database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    throw getSqlState(error) === INSUFFICIENT_PRIVILEGE
      ? new ConfigError(
          `PostgreSQL user "${client.user}" cannot create databases. Run ALTER ROLE "${client.user}" CREATEDB as a superuser, or set DATABASE_URL to a user that has CREATEDB.`,
        )
      : error;
  } finally {
    await client.end();
  }
}

async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const client = await connectMaintenanceClient(databaseUrl);
  try {
    // WITH (FORCE) fails for a non-superuser while an autovacuum worker is connected.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
    await client.query(`drop database ${pg.escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    if (getSqlState((error as Error).cause) !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export interface TemporaryDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `lendcrate_tmp_${crypto.randomUUID().replaceAll('-', '')}`,
  );
  await createDatabase(databaseUrl);
  return {databaseUrl, drop: () => dropDatabase(databaseUrl)};
}
