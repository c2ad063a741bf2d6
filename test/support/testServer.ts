import {createApiClient, requireSuccess} from '../../dev/apiClient';
import {createTemporaryDatabase} from '../../dev/databases';
import {DEFAULT_BEHAVIOUR} from '../../dev/fakes/processor/processor';
import {runJobsToCompletion, waitForIdleQueue} from '../../dev/jobControl';
import {startDevServer} from '../../dev/startDevServer';
import {createSessionClient, createUserClient} from '../../dev/userClients';
import {loadEnvironmentFile} from '../../server/src/core/runProgram';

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

    /** Returns the group with `admin`, a client, and functions that populate it. */
    async createGroup({admin: existingAdmin = undefined, ...fields} = {}) {
      const admin = existingAdmin ?? (await createUser('Group admin'));
      const group = await requireSuccess(
        admin.post('/groups', {
          name: 'Film club',
          timeZone: 'UTC',
          currency: 'EUR',
          ...fields,
        }),
      );
      return {
        ...group,
        admin,
        createItem: (itemFields = {}) =>
          requireSuccess(
            admin.post('/items', {
              name: 'Tripod',
              groupIds: [group.id],
              ...itemFields,
            }),
          ),

        /** userOrName is a client, or the name of a new account. */
        async addMember(userOrName = 'Group member', role = 'member') {
          const user =
            typeof userOrName === 'string'
              ? await createUser(userOrName)
              : userOrName;
          const {token} = await requireSuccess(
            admin.post(`/groups/${group.id}/invitations`),
          );
          const {membershipId} = await requireSuccess(
            user.post('/groups/join', {token}),
          );
          if (role !== 'member') {
            await requireSuccess(
              admin.patch(`/memberships/${membershipId}`, {role}),
            );
          }
          return {...user, membershipId};
        },

        /** Returns a client that is signed in as a new card. */
        async addCard(cardLabel = 'Desk 1') {
          const {id, cardToken} = await requireSuccess(
            admin.post(`/groups/${group.id}/cards`, {cardLabel}),
          );
          const client = await createSessionClient(context, url, {
            actorId: id,
            isCard: true,
          });
          return {...client, membershipId: id, cardToken, cardLabel};
        },
      };
    },

    async stop() {
      await devServer.stop();
      await drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
