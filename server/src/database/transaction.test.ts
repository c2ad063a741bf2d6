import {sql} from 'drizzle-orm';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {useTestServer} from '../../../test/support/useTestServer';
import {rateLimitCounters} from '../http/tables';
import {createDatabase, createPool} from './connection';
import {pipelineOptions, pipelineWrite} from './pipelining';
import {definePreparedQuery} from './preparedQuery';
import {runTransaction} from './transaction';

const server = useTestServer();
const UNIQUE_VIOLATION = '23505';

// One connection, so that each test also runs on the connection of the previous failure.
let context;
beforeAll(() => {
  const {config, logger} = server.context;
  context = {
    db: createDatabase(
      createPool(config.databaseUrl, 1, logger, pipelineOptions),
    ),
  };
});
beforeEach(() =>
  server.queryRows('delete from rate_limit_counters').then(() => {}),
);
afterAll(() => context.db.$client.end());

function defineKeyInsert(statementName) {
  return pipelineWrite(
    definePreparedQuery(statementName, db =>
      db.insert(rateLimitCounters).values({key: sql.placeholder('key')}),
    ),
  );
}

const insertKey = defineKeyInsert('insert_key');

async function listKeys(db) {
  const rows = await db
    .select()
    .from(rateLimitCounters)
    .orderBy(rateLimitCounters.key);
  return rows.map(({key}) => key);
}

test('a statement sees the pipelined writes before it, and commit keeps them', async () => {
  const keysInTransaction = await runTransaction(context, async ({db}) => {
    await insertKey(db, {key: 'first'});
    const keys = await listKeys(db);
    await insertKey(db, {key: 'second'});
    return keys;
  });
  expect(keysInTransaction).toEqual(['first']);
  expect(await listKeys(server.context.db)).toEqual(['first', 'second']);
});

test('a failed pipelined write rolls back and is reported in place of the statements that it aborted', async () => {
  const insertAbortedKey = defineKeyInsert('insert_aborted_key');
  await expect(
    runTransaction(context, async ({db}) => {
      await insertKey(db, {key: 'duplicate'});
      await insertKey(db, {key: 'duplicate'});
      await insertAbortedKey(db, {key: 'aborted'});
      await listKeys(db);
    }),
  ).rejects.toMatchObject({cause: {code: UNIQUE_VIOLATION}});

  // The aborted transaction did not prepare this statement.
  await runTransaction(context, ({db}) => insertAbortedKey(db, {key: 'retry'}));
  expect(await listKeys(context.db)).toEqual(['retry']);
});

test('a pipelined write that fails before it is sent prevents the commit', async () => {
  await expect(
    runTransaction(context, async ({db}) => {
      await insertKey(db, {key: 'first'});
      await insertKey(db, {});
    }),
  ).rejects.toThrow('placeholder "key"');
  expect(await listKeys(context.db)).toEqual([]);
});

test('a deadlock in a pipelined write reruns the transaction', async () => {
  let attemptCount = 0;
  let insertedCount = 0;
  const insertKeys = (firstKey, secondKey) =>
    runTransaction(server.context, async ({db}) => {
      attemptCount++;
      await insertKey(db, {key: firstKey});
      await listKeys(db);
      insertedCount++;
      await expect.poll(() => insertedCount).toBeGreaterThanOrEqual(2);
      await insertKey(db, {key: secondKey});
      await db.delete(rateLimitCounters);
    });
  await Promise.all([
    insertKeys('first', 'second'),
    insertKeys('second', 'first'),
  ]);
  expect(attemptCount).toBe(3);
});

test('outside a transaction a pipelined write waits for its result', async () => {
  await insertKey(context.db, {key: 'duplicate'});
  await expect(insertKey(context.db, {key: 'duplicate'})).rejects.toMatchObject(
    {cause: {code: UNIQUE_VIOLATION}},
  );
});
