import {once} from 'node:events';
import {createServer} from 'node:net';
import {afterEach, beforeAll, expect, it, onTestFinished, vi} from 'vitest';
import {loadEnvironmentFile} from '../server/src/core/runProgram';
import {connectClient} from '../server/src/database/connection';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  getDevDatabaseUrl,
} from './databases';

beforeAll(loadEnvironmentFile);
afterEach(() => vi.unstubAllEnvs());

it.each([
  ['', 'postgres://localhost/lendcrate_dev'],
  ['postgres://ada@db:5433', 'postgres://ada@db:5433/lendcrate_dev'],
  ['postgresql://ada:p%23w@db/club', 'postgresql://ada:p%23w@db/club'],
])('resolves DATABASE_URL "%s" to %s', (databaseUrl, expectedUrl) => {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  expect(getDevDatabaseUrl()).toBe(expectedUrl);
});

it.each(['postgres://ada:p#w@db/club', 'localhost:5432'])(
  'names the expected form for DATABASE_URL %s',
  databaseUrl => {
    vi.stubEnv('DATABASE_URL', databaseUrl);
    expect(getDevDatabaseUrl).toThrow('DATABASE_URL must have the form');
  },
);

it('names the address and DATABASE_URL when the server does not answer', async () => {
  const listener = createServer(socket => socket.destroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  const address = `127.0.0.1:${listener.address().port}`;

  await expect(
    createDatabaseIfMissing(`postgres://${address}/club`),
  ).rejects.toThrow(
    new RegExp(
      `Cannot connect to PostgreSQL at ${address}.*\nSet DATABASE_URL`,
    ),
  );
});

it('names the user and DATABASE_URL when the login fails', async () => {
  const url = new URL(getDevDatabaseUrl());
  url.searchParams.set('user', 'unknown_role');

  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(
    /refused the login of user "unknown_role".*\nSet DATABASE_URL/,
  );
});

it('drops a database that has an open connection, and creates it only while it is missing', async () => {
  const {databaseUrl, drop} = await createTemporaryDatabase();
  const openClient = await connectClient(databaseUrl);
  const termination = new Promise(resolve => openClient.on('error', resolve));
  await drop();
  expect(await termination).toMatchObject({code: '57P01'});
  await expect(connectClient(databaseUrl)).rejects.toThrow('does not exist');

  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(drop);
  await expect(createDatabaseIfMissing(databaseUrl)).resolves.toBeUndefined();
});
