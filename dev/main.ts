import {join} from 'node:path';
import {createServer, type ViteDevServer} from 'vite';
import {runProgram, stopOnSignal} from '../server/src/core/runProgram';
import {createDatabaseIfMissing, getDevDatabaseUrl} from './databases';
import {seedDemoData} from './demo/seedDemoData';
import {startDevServer} from './startDevServer';

runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await seedDemoData(databaseUrl);

  let vite: ViteDevServer;
  const server = await startDevServer({
    environment: {
      ...process.env,
      PORT: process.env.PORT || '3000',
      DATABASE_URL: databaseUrl,
    },
    async createWebApp(httpServer) {
      vite = await createServer({
        configFile: join(import.meta.dirname, '../web/vite.config.mts'),
        clearScreen: false,
        server: {middlewareMode: true, hmr: {server: httpServer}},
      });
      return (request, response, next) => {
        // Hot reloading needs inline scripts and a WebSocket.
        response.removeHeader('Content-Security-Policy');
        // Vite removes its base path itself.
        request.url = request.originalUrl;
        vite.middlewares(request, response, next);
      };
    },
  });
  stopOnSignal(async () => {
    await vite.close();
    await server.stop();
  });

  const {publicUrl} = server.runtime.context.config;
  console.log(
    `\nLendcrate is running at ${publicUrl}/app/\nMailbox, clock and demo logins: ${publicUrl}/dev/\n`,
  );
});
