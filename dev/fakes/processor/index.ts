import type {Router} from 'express';
import type {StripeSettings} from '../../../server/src/gateways/stripeGateway';
import {startHttpServer} from '../../../server/src/http/httpServer';
import {createApiApp} from './apiRoutes';
import {openObjectStore} from './objectStore';
import {createPageRouter} from './pageRoutes';
import {
  createFakeProcessor,
  SECRET_KEY,
  WEBHOOK_SECRET,
  type FakeProcessor,
  type ProcessorOptions,
} from './processor';

export interface RunningProcessor extends FakeProcessor {
  /** Points the real Stripe gateway at this fake. */
  stripeSettings: StripeSettings;
  /** To be mounted at pagesUrl. */
  pageRouter: Router;
  stop(): Promise<void>;
}

export async function startFakeProcessor(
  databaseUrl: string,
  options: ProcessorOptions,
): Promise<RunningProcessor> {
  const store = await openObjectStore(databaseUrl);
  const processor = createFakeProcessor(store, options);
  const host = '127.0.0.1';
  const apiServer = await startHttpServer(createApiApp(processor), host, 0);
  return {
    ...processor,
    stripeSettings: {
      secretKey: SECRET_KEY,
      webhookSecrets: [WEBHOOK_SECRET],
      endpoint: {host, port: apiServer.port, protocol: 'http'},
    },
    pageRouter: createPageRouter(processor),
    async stop() {
      await apiServer.stop(0);
      await store.close();
    },
  };
}
