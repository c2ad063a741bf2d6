import pino from 'pino';
import {parseConfig} from './core/config';
import {createLogger} from './core/logger';
import {runProgram, stopOnSignal} from './core/runProgram';
import {createApp} from './createApp';
import {systemClock} from './gateways/Clock';
import {createSmtpMailer} from './gateways/Mailer';
import {createStripeGateway} from './gateways/stripeGateway';
import {startHttpServer} from './http/httpServer';
import {createWebAppRouter} from './http/webApp';
import {restrictImageLoaders} from './modules/uploads/imageProcessing';
import {startRuntime} from './startRuntime';

runProgram(async () => {
  restrictImageLoaders();
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel, pino.destination({sync: false}));
  const runtime = await startRuntime(
    config,
    {
      clock: systemClock,
      mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
      paymentGateway:
        config.stripe &&
        createStripeGateway(config.stripe, systemClock, logger),
      pushGateway: null,
    },
    logger,
  );
  const app = createApp({
    context: runtime.context,
    webApp: createWebAppRouter(),
  });
  const httpServer = await startHttpServer(app, config.host, config.port);
  stopOnSignal(async () => {
    await httpServer.stop();
    await runtime.stop();
    logger.info('Server stopped');
  });
  logger.info({host: config.host, port: httpServer.port}, 'Server started');
});
