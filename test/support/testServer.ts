import {createApiClient} from '../../dev/apiClient';
import {createTemporaryDatabase} from '../../dev/databases';
import {DEFAULT_BEHAVIOUR} from '../../dev/fakes/processor/processor';
import {runJobsToCompletion, waitForIdleQueue} from '../../dev/jobControl';
import {startDevServer} from '../../dev/startDevServer';
import {createSessionClient, createUserClient} from '../../dev/userClients';
import {loadEnvironmentFile} from '../../server/src/core/runProgram';
import {createTestGroup} from './testGroup';

/** A Monday. Every test starts at this instant. */
export const START_TIME = '2027-03-01T09:00:00Z';

/** Scheduled jobs run only when a test sets the clock. */
export const testEnvironment = {
  LOG_LEVEL: 'error',
  JOB_INTERVAL_SECONDS: '86400',
};

/** Starts the dev server in this process, on a database of its own. */
export async function startTestServer({environment = {}, ...options} = {}) {
  loadEnvironmentFile();
  const {databaseUrl, drop} = await createTemporaryDatabase();
  const devServer = await startDevServer({
    ...options,
    environment: {
      ...testEnvironment,
      ...environment,
      DATABASE_URL: databaseUrl,
    },
  }).catch(async error => {
    await drop();
    throw error;
  });
  const {url, runtime, clock, mailbox} = devServer;
  const {context} = runtime;

  function resetFakes() {
    clock.setTime(new Date(START_TIME));
    mailbox.setAvailable(true);
    Object.assign(devServer.processor.behaviour, DEFAULT_BEHAVIOUR);
  }
  resetFakes();

  const createUser = (displayName = 'Test user', fields = {}) =>
    createUserClient(context, url, {displayName, ...fields});
  const createCardClient = ({id}) =>
    createSessionClient(context, url, {actorId: id, isCard: true});

  async function listMails(to?: string) {
    await waitForIdleQueue(runtime);
    return mailbox.listMails(to);
  }

  return {
    ...devServer,
    context,
    databaseUrl,
    anonymous: createApiClient(url),
    createUser,
    listMails,
    resetFakes,

    /** Sets the clock and runs every job. */
    async setClock(instant: string | Date) {
      clock.setTime(new Date(instant));
      await runJobsToCompletion(runtime);
    },

    async readSignInCode(email: string) {
      await waitForIdleQueue(runtime);
      return mailbox.findSignInCode(email);
    },

    async queryRows(text: string, values?: unknown[]) {
      return (await context.db.$client.query(text, values)).rows;
    },

    createGroup: (fields = {}) =>
      createTestGroup({createUser, createCardClient}, fields),

    async stop() {
      await devServer.stop();
      await drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
