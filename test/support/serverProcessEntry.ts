import {startDevServer} from '../../dev/startDevServer';

const server = await startDevServer({
  environment: JSON.parse(process.env.SERVER_ENVIRONMENT),
});
server.clock.setTime(
  new Date(Date.now() + Number(process.env.CLOCK_OFFSET_MS)),
);
process.on('disconnect', () => server.stop().then(() => process.exit(0)));
process.send(server.url);
