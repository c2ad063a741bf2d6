import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {afterAll, beforeAll, expect, it, onTestFinished, vi} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {createTemporaryDatabase} from '../../dev/databases';
import {devEnvironment} from '../../dev/startDevServer';
import {loadEnvironmentFile} from '../../server/src/core/runProgram';
import {connectClient} from '../../server/src/database/connection';

let database;
beforeAll(async () => {
  loadEnvironmentFile();
  database = await createTemporaryDatabase();
});
afterAll(() => database.drop());

function spawnProductionEntry(environment = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    {
      env: {
        ...process.env,
        ...devEnvironment,
        DATABASE_URL: database.databaseUrl,
        PUBLIC_URL: 'http://localhost',
        SMTP_URL: 'smtp://localhost',
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...environment,
      },
    },
  );
  onTestFinished(() => child.kill('SIGKILL'));
  return child;
}

async function waitForStart(child) {
  const [line] = await once(createInterface(child.stdout), 'line');
  return createApiClient(`http://127.0.0.1:${JSON.parse(line).port}`);
}

it('exits with a message that names a weak setting', async () => {
  const child = spawnProductionEntry({APP_SECRET: 'secret'});
  const [message, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);
  expect([exitCode, message]).toEqual([
    1,
    expect.stringMatching(/^APP_SECRET: must be at least 32/m),
  ]);
});

it('starts two processes at once on an empty database, and finishes a request in progress at SIGTERM', async () => {
  const children = [spawnProductionEntry(), spawnProductionEntry()];
  const clients = await Promise.all(children.map(waitForStart));
  for (const client of clients) {
    expect((await client.get('/health')).status).toBe(200);
    expect((await client.get('/dev/mail')).status).toBe(404);
  }

  const lockHolder = await connectClient(database.databaseUrl);
  await lockHolder.query('begin; lock table users');
  const response = clients[0].post('/auth/code', {
    email: 'unknown@lendcrate.test',
  });
  await vi.waitUntil(
    async () =>
      (
        await lockHolder.query(
          "select from pg_locks where relation = 'users'::regclass and not granted",
        )
      ).rowCount,
    {timeout: 10_000},
  );
  const exit = once(children[0], 'exit');
  children[0].kill('SIGTERM');
  await vi.waitFor(() => expect(clients[0].get('/health')).rejects.toThrow(), {
    timeout: 10_000,
    interval: 200,
  });
  await lockHolder.end();

  expect((await response).status).toBe(202);
  expect(await exit).toEqual([0, null]);
});
