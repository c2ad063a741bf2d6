import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect, it, onTestFinished} from 'vitest';
import {createApiClient, requireSuccess} from '../../dev/apiClient';
import {createTemporaryDatabase} from '../../dev/databases';
import {waitForIdleQueue} from '../../dev/jobControl';
import {startDevServer} from '../../dev/startDevServer';
import {loadEnvironmentFile} from '../../server/src/core/runProgram';
import {connectClient} from '../../server/src/database/connection';
import {testEnvironment} from '../support/testServer';

// Each file is the SQL of `pg_dump --no-owner --inserts -N graphile_worker -N fake_processor`
// on the demo data, named after its last migration.
const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/databases');

async function runStatements(databaseUrl, text) {
  const client = await connectClient(databaseUrl);
  return client.query(text).finally(() => client.end());
}

async function readTables(databaseUrl, tables) {
  const results = await runStatements(
    databaseUrl,
    tables
      .map(
        ({name, columns}) =>
          `select (${columns})::text as row from "${name}" order by 1;`,
      )
      .join(''),
  );
  return Object.fromEntries(
    tables.map(({name}, index) => [name, results[index].rows]),
  );
}

async function signInAsAdmin({url, runtime, mailbox}) {
  const email = 'admin@lendcrate.test';
  await createApiClient(url).post('/auth/code', {email});
  await waitForIdleQueue(runtime);
  const {accessToken} = await requireSuccess(
    createApiClient(url).post('/auth/login', {
      email,
      code: mailbox.findSignInCode(email),
    }),
  );
  return createApiClient(url, accessToken);
}

it.each(readdirSync(FIXTURE_DIRECTORY))(
  'opens %s whole through every later migration',
  async fileName => {
    loadEnvironmentFile();
    const {databaseUrl, drop} = await createTemporaryDatabase();
    onTestFinished(drop);
    await runStatements(
      databaseUrl,
      readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'),
    );
    const {rows: tables} = await runStatements(
      databaseUrl,
      `select table_name as name, string_agg(quote_ident(column_name), ',') as columns
     from information_schema.columns where table_schema = 'public' group by 1`,
    );
    const expectedRows = await readTables(databaseUrl, tables);

    const server = await startDevServer({
      environment: {...testEnvironment, DATABASE_URL: databaseUrl},
    });
    onTestFinished(server.stop);

    expect(await readTables(databaseUrl, tables)).toEqual(expectedRows);
    const admin = await signInAsAdmin(server);
    const listRows = async path => (await requireSuccess(admin.get(path))).data;
    const [club, classroom] = await listRows('/groups');
    const items = await listRows(`/groups/${club.id}/items?q=mirrorless`);
    expect(items).toMatchObject([{name: 'Mirrorless camera', stock: 2}]);
    expect(
      (
        await sharp(
          await requireSuccess(admin.get(items[0].photoUrl)),
        ).metadata()
      ).width,
    ).toBeGreaterThan(0);
    expect(await listRows(`/groups/${club.id}/payments`)).toMatchObject([
      {itemName: 'Crew van', amount: 7000},
    ]);
    const card = (await listRows(`/groups/${classroom.id}/members`)).find(
      ({role}) => role === 'card',
    );
    expect(
      (
        await admin.post(
          '/auth/card',
          await requireSuccess(admin.get(`/cards/${card.id}`)),
        )
      ).status,
    ).toBe(200);
  },
);
