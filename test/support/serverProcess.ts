import {fork} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createApiClient} from '../../dev/apiClient';
import {testEnvironment} from './testServer';

/** Starts a second server process on the database of server. Its clock starts at server's time; its fakes are its own. */
export async function startServerProcess(server, environment = {}) {
  const child = fork(join(import.meta.dirname, 'serverProcessEntry.ts'), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      CLOCK_OFFSET_MS: String(server.clock.now() - Date.now()),
      SERVER_ENVIRONMENT: JSON.stringify({
        ...testEnvironment,
        ...environment,
        DATABASE_URL: server.databaseUrl,
      }),
    },
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`Server process exited with code ${exitCode}`)),
    );
  });
  return {
    url,
    anonymous: createApiClient(url),
    /** Returns a client with the session of client that calls this process. */
    connectClient: client => createApiClient(url, client.accessToken),
    async kill() {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
