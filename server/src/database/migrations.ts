import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations, type RunnerOptions} from 'graphile-worker';
import {connectClient, createDatabase} from './connection';

/** server/, whether this code runs from src/ or from the bundle in dist/. */
export const serverDirectory = dirname(
  createRequire(import.meta.url).resolve('@lendcrate/server/package.json'),
);

/** The advisory lock lets several processes start at once; closing the connection releases it. */
export async function applyMigrations(
  databaseUrl: string,
  queueOptions: RunnerOptions,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('lendcrate migrations'))",
    );
    await migrate(createDatabase(client), {
      migrationsFolder: join(serverDirectory, 'migrations'),
    });
    await runMigrations(queueOptions);
  } finally {
    await client.end();
  }
}
