import {expect, it, vi} from 'vitest';
import {useTestServer} from '../../../test/support/useTestServer';
import {enqueueMails} from '../modules/mail/service';

const logLines = [];
const server = useTestServer({
  environment: {LOG_LEVEL: 'warn'},
  logDestination: {write: line => logLines.push(line)},
});

it('keeps running after a result cannot be recorded, and reruns the abandoned job', async () => {
  const enqueueMail = subject =>
    enqueueMails(server.context, [
      {to: 'queue@lendcrate.test', subject, text: subject},
    ]);
  await server.queryRows(`
    create function drop_connection() returns trigger language plpgsql as 'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); end';
    create trigger drop_connection before delete on graphile_worker._private_jobs execute function drop_connection()`);
  await enqueueMail('first');
  await vi.waitUntil(
    () => logLines.some(line => line.includes('Failed to complete')),
    {timeout: 20_000},
  );
  await server.queryRows(`
    drop function drop_connection cascade;
    update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'`);

  await enqueueMail('second');
  await server.setClock(server.clock.now());

  expect((await server.listMails()).map(mail => mail.subject).sort()).toEqual([
    'first',
    'first',
    'second',
  ]);
});
