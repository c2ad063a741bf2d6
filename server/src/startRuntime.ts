import type {Logger} from 'pino';
import type {Config} from './core/config';
import type {Gateways, ServiceContext} from './core/context';
import {createSecrets} from './core/secrets';
import {createDatabase, createPool} from './database/connection';
import {applyMigrations} from './database/migrations';
import {pipelineOptions} from './database/pipelining';
import {createQueueOptions, QUEUE_CONCURRENCY, startQueue} from './jobs/queue';
import {startScheduler, type Scheduler} from './jobs/scheduler';
import {modules} from './modules';

export interface Runtime {
  context: ServiceContext;
  scheduler: Scheduler;
  /** Waits for running jobs, then closes the database connections. */
  stop(): Promise<void>;
}

/** Migrates the database and starts the background jobs. */
export async function startRuntime(
  config: Config,
  gateways: Gateways,
  logger: Logger,
): Promise<Runtime> {
  const requestPool = createPool(
    config.databaseUrl,
    config.databasePoolSize,
    logger,
    pipelineOptions,
  );
  const queuePool = createPool(config.databaseUrl, QUEUE_CONCURRENCY, logger);
  const queueOptions = createQueueOptions(queuePool, logger);
  await applyMigrations(config.databaseUrl, queueOptions);

  const context: ServiceContext = {
    ...gateways,
    db: createDatabase(requestPool),
    config,
    secrets: createSecrets(config.appSecret),
    logger,
    modules,
    actorId: null,
  };
  const queue = await startQueue(context, queueOptions);
  const scheduler = startScheduler(context);

  async function stopRuntime(): Promise<void> {
    await scheduler.stop();
    await queue.stop();
    gateways.mailer.close();
    await Promise.all([requestPool.end(), queuePool.end()]);
  }

  let shutdown: Promise<void> | undefined;
  return {context, scheduler, stop: () => (shutdown ??= stopRuntime())};
}
