import type {Server} from 'node:http';
import express, {type RequestHandler} from 'express';
import type {DestinationStream} from 'pino';
import {parseConfig} from '../server/src/core/config';
import {createLogger} from '../server/src/core/logger';
import {createApp} from '../server/src/createApp';
import {createSmtpMailer} from '../server/src/gateways/Mailer';
import {createStripeGateway} from '../server/src/gateways/stripeGateway';
import {startHttpServer} from '../server/src/http/httpServer';
import {createWebAppRouter} from '../server/src/http/webApp';
import {startRuntime} from '../server/src/startRuntime';
import {createDevRouter, type DevTools} from './devRoutes';
import {startMailbox} from './fakes/mailbox';
import {startFakeProcessor, type RunningProcessor} from './fakes/processor';
import {createRecordingPushGateway} from './fakes/recordingPushGateway';
import {createSettableClock} from './fakes/settableClock';

export const devEnvironment = {
  APP_SECRET: 'lendcrate-development-secret-0123456789',
  MAIL_FROM: 'Lendcrate <mail@lendcrate.test>',
  SUPPORT_EMAIL: 'support@lendcrate.test',
  LOG_LEVEL: 'warn',
};

export interface DevServerOptions {
  /** Needs DATABASE_URL. Without PORT the server takes a free one. */
  environment: NodeJS.ProcessEnv;
  /** Defaults to serving the built web app. */
  createWebApp?: (server: Server) => RequestHandler | Promise<RequestHandler>;
  logDestination?: DestinationStream;
}

export interface DevServer extends DevTools {
  url: string;
  processor: RunningProcessor;
  stop(): Promise<void>;
}

/** The production app with the fakes handed in and the /dev routes beside it. */
export async function startDevServer({
  environment,
  createWebApp = createWebAppRouter,
  logDestination,
}: DevServerOptions): Promise<DevServer> {
  // The port is bound first, because PUBLIC_URL depends on it.
  const rootApp = express().disable('x-powered-by');
  const httpServer = await startHttpServer(
    rootApp,
    environment.HOST || '127.0.0.1',
    Number(environment.PORT ?? 0),
  );
  const isNamedHost =
    environment.HOST && !['0.0.0.0', '::', '::1'].includes(environment.HOST);
  const url = `http://${isNamedHost ? environment.HOST : 'localhost'}:${httpServer.port}`;

  const clock = createSettableClock();
  const mailbox = await startMailbox();
  const pushGateway = createRecordingPushGateway();
  const config = parseConfig({
    ...devEnvironment,
    ...environment,
    APP_SECRET: devEnvironment.APP_SECRET,
    PUBLIC_URL: environment.PUBLIC_URL || url,
    SMTP_URL: mailbox.smtpUrl,
  });
  const logger = createLogger(config.logLevel, logDestination);
  const processor = await startFakeProcessor(config.databaseUrl, {
    clock,
    pagesUrl: `${config.publicUrl}/dev/processor`,
    webhookUrl: `${url}/payments/webhook`,
  });
  const runtime = await startRuntime(
    config,
    {
      clock,
      pushGateway,
      mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
      paymentGateway: createStripeGateway(
        processor.stripeSettings,
        clock,
        logger,
      ),
    },
    logger,
  );

  const tools = {runtime, clock, mailbox, pushGateway};
  const webApp = await createWebApp(httpServer.server);
  rootApp.use('/dev/processor', processor.pageRouter);
  rootApp.use('/dev', createDevRouter(tools));
  rootApp.use(createApp({context: runtime.context, webApp}));

  return {
    ...tools,
    url,
    processor,
    async stop() {
      await httpServer.stop(0);
      await runtime.stop();
      await Promise.all([mailbox.stop(), processor.stop()]);
    },
  };
}
