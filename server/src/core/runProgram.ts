import {existsSync} from 'node:fs';
import {ConfigError} from './config';

/** Values in .env never override the environment. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
}

/** Loads .env, runs main, and exits with 1 if it fails. */
export function runProgram(main: () => Promise<void>): void {
  loadEnvironmentFile();
  main().catch((error: unknown) => {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  });
}

/** Calls stop on the first SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stop().then(() => process.exit(0));
    });
  }
}
