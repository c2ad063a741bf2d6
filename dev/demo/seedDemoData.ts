import {users} from '../../server/src/modules/auth/tables';
import {runJobsToCompletion} from '../jobControl';
import {startDevServer, type DevServer} from '../startDevServer';
import {createUserClient} from '../userClients';
import {seedClassroom} from './classroom';
import {createDemoGroup, setDayOffset} from './demoGroup';
import {seedFilmClub} from './filmClub';
import {demoAccounts} from './logins';

async function seedGroups(server: DevServer): Promise<void> {
  const {url, runtime} = server;
  setDayOffset(server, -300);
  const admin = await createUserClient(
    runtime.context,
    url,
    demoAccounts.admin,
  );
  const member = await createUserClient(
    runtime.context,
    url,
    demoAccounts.member,
  );
  const recordist = await createUserClient(
    runtime.context,
    url,
    demoAccounts.recordist,
  );
  const club = await createDemoGroup(server, admin, 'Harbour Film Club');
  const classroom = await createDemoGroup(server, admin, 'Class 5B Library');
  await seedFilmClub(club, classroom.id, member, recordist);
  setDayOffset(server, -30);
  await seedClassroom(server, classroom);
  setDayOffset(server, 0);
  await runJobsToCompletion(runtime);
}

/** Fills a database that has no users. It calls the API of a temporary server whose clock it moves through the past year. */
export async function seedDemoData(databaseUrl: string): Promise<void> {
  const server = await startDevServer({
    environment: {DATABASE_URL: databaseUrl, JOB_INTERVAL_SECONDS: '86400'},
  });
  try {
    if ((await server.runtime.context.db.$count(users)) === 0) {
      console.log('Creating the demo groups…');
      await seedGroups(server);
    }
  } finally {
    await server.stop();
  }
}
