import {vi} from 'vitest';
import {connectClient} from '../../server/src/database/connection';

/** Holds a row lock until every request is blocked, so that all of them overlap. */
export async function raceBehindRowLock(
  server,
  tableName,
  rowId,
  requestSenders,
  runWhileBlocked = undefined,
) {
  const client = await connectClient(server.databaseUrl);
  let responses;
  try {
    await client.query('begin');
    await client.query(`select from ${tableName} where id = $1 for update`, [
      rowId,
    ]);
    responses = Promise.all(requestSenders.map(sendRequest => sendRequest()));
    await vi.waitUntil(
      async () => {
        const waiters = await server.queryRows(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        return waiters.length >= requestSenders.length;
      },
      {timeout: 10_000, interval: 10},
    );
    await runWhileBlocked?.();
  } finally {
    await client.end();
  }
  return responses;
}

/** Returns the number of responses with each status, such as {201: 1, 409: 199}. */
export function countStatuses(responses) {
  const counts = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
