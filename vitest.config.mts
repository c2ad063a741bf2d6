import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,dev,test}/**/*.test.ts'],
    // Each file starts its own server and database, so files can share loaded modules.
    isolate: false,
    // Four workers fit in PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
