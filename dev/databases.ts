import pg from 'pg';
import {ConfigError} from '../server/src/core/config';
import {connectClient, getSqlState} from '../server/src/database/connection';

const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://localhost/lendcrate_dev';
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = await connectClient(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    await client.query(statement);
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

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    if (getSqlState((error as Error).cause) !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${getQuotedName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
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
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    drop: () =>
      runMaintenanceStatement(
        databaseUrl,
        `drop database ${getQuotedName(databaseUrl)} with (force)`,
      ),
  };
}
