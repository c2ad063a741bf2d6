import {sql} from 'drizzle-orm';
import {
  Logger as QueueLogger,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {ServiceContext} from '../core/context';
import {unwrapError} from '../core/logger';

export const QUEUE_CONCURRENCY = 4;

export function createQueueOptions(
  pgPool: pg.Pool,
  logger: Logger,
): RunnerOptions {
  return {
    pgPool,
    concurrency: QUEUE_CONCURRENCY,
    noHandleSignals: true,
    logger: new QueueLogger(
      () => (level, message) =>
        logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](
          message,
        ),
    ),
  };
}

export function startQueue(
  context: ServiceContext,
  options: RunnerOptions,
): Promise<Runner> {
  const taskEntries = context.modules
    .flatMap(({queuedJobs}) => queuedJobs ?? [])
    .map(job => [
      job.name,
      (payload: unknown) =>
        job
          .execute(context, payload as never)
          .catch(error => Promise.reject(unwrapError(error))),
    ]);
  return run({
    ...options,
    taskList: Object.fromEntries(taskEntries),
    parsedCronItems: [],
  });
}

/** Every job times out within a minute, so an older lock belongs to a killed process. The queue uses database time. */
export async function unlockAbandonedJobs(
  context: ServiceContext,
): Promise<void> {
  await context.db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '5 minutes'
    having count(*) > 0`);
}
