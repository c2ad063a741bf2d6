import {existsSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {ConfigError} from './core/config';
import {runProgram} from './core/runProgram';
import {
  connectClient,
  createDatabase,
  type Database,
} from './database/connection';
import {applyMigrations} from './database/migrations';
import type {LoadCounts} from './modules/books/loader/bookWriter';
import {loadCsvBooks} from './modules/books/loader/csvLoader';
import {loadOpenLibraryBooks} from './modules/books/loader/openLibraryLoader';
import type {ProgressListener} from './modules/books/loader/sourceFile';

const USAGE = `Usage:
  npm run books:load -- BOOKS.csv
  npm run books:load -- --editions EDITIONS.txt.gz [--authors AUTHORS.txt.gz]`;
const PROGRESS_INTERVAL_MS = 5000;

function createProgressPrinter(): ProgressListener {
  let printedAtMs = Date.now();
  return ({path, recordCount, fraction, isComplete}) => {
    if (isComplete || Date.now() - printedAtMs >= PROGRESS_INTERVAL_MS) {
      printedAtMs = Date.now();
      console.log(
        `${basename(path)}: ${Math.floor(fraction * 100)}%, ${recordCount} records`,
      );
    }
  };
}

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
function resolveInputPath(argument: string): string {
  const path = resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(path)) {
    throw new Error(`File ${path} does not exist`);
  }
  return path;
}

function selectLoader(): (db: Database) => Promise<LoadCounts> {
  try {
    const {values, positionals} = parseArgs({
      options: {editions: {type: 'string'}, authors: {type: 'string'}},
      allowPositionals: true,
    });
    const [csvPath, ...extraPaths] = positionals.map(resolveInputPath);
    const editionsPath = values.editions && resolveInputPath(values.editions);
    const authorsPath = values.authors && resolveInputPath(values.authors);
    if (editionsPath && !csvPath) {
      return db =>
        loadOpenLibraryBooks(
          db,
          {editionsPath, authorsPath},
          createProgressPrinter(),
        );
    }
    if (csvPath && extraPaths.length === 0 && !editionsPath && !authorsPath) {
      return db => loadCsvBooks(db, csvPath, createProgressPrinter());
    }
    throw new Error('Expected either one CSV path or --editions');
  } catch (error) {
    throw new ConfigError(`${(error as Error).message}\n${USAGE}`);
  }
}

runProgram(async () => {
  const loadBooks = selectLoader();
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) {
    throw new ConfigError(
      'Set DATABASE_URL in the environment or in .env. The default of `npm run dev` is postgres://localhost/lendcrate_dev',
    );
  }
  await applyMigrations(connectionString, {connectionString});
  const client = await connectClient(connectionString);
  try {
    const {loadedCount, skippedCount} = await loadBooks(createDatabase(client));
    console.log(
      `Loaded ${loadedCount} records; skipped ${skippedCount} without a title or a valid ISBN.`,
    );
  } finally {
    await client.end();
  }
});
