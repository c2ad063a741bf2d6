import {setTimeout} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import {
  Logger as QueueLogger,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {ServiceContext} from '../core/context';
import {unwrapError} from '../core/logger';

export const QUEUE_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

export function createQueueOptions(
  pgPool: pg.Pool,
  logger: Logger,
): RunnerOptions {
  return {
    pgPool,
    concurrency: QUEUE_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a result is an unhandled rejection, which ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new QueueLogger(
      () => (level, message) =>
        logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](
          message,
        ),
    ),
  };
}

function buildTaskList(context: ServiceContext): TaskList {
  return Object.fromEntries(
    context.modules
      .flatMap(({queuedJobs}) => queuedJobs ?? [])
      .map(job => [
        job.name,
        (payload: unknown) =>
          job
            .execute(context, payload as never)
            .catch(error => Promise.reject(unwrapError(error))),
      ]),
  );
}

/** A runner stops when it cannot record a job's result, as after a dropped connection, so it is replaced. */
export async function startQueue(
  context: ServiceContext,
  options: RunnerOptions,
): Promise<{stop(): Promise<void>}> {
  const startRunner = (): Promise<Runner> =>
    run({...options, taskList: buildTaskList(context), parsedCronItems: []});
  const logFailure = (err: unknown): void =>
    context.logger.warn({err}, 'Job queue runner failed');
  let runner = await startRunner();
  let isStopped = false;
  let requestStop: () => void;
  const stopRequest = new Promise<void>(resolve => {
    requestStop = resolve;
  });

  async function superviseRunner(): Promise<void> {
    for (;;) {
      await Promise.race([runner.promise.catch(logFailure), stopRequest]);
      if (isStopped) {
        return runner.stop().catch(logFailure);
      }
      await setTimeout(RESTART_DELAY_MS);
      runner = (await startRunner().catch(logFailure)) ?? runner;
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      isStopped = true;
      requestStop();
      return supervision;
    },
  };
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
