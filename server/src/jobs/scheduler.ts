import type {ServiceContext} from '../core/context';

/**
 * Selects its work by state and Clock time, so it catches up after downtime.
 * Every server process runs it, so it must claim rows under a lock.
 */
export type ScheduledJob = (context: ServiceContext) => Promise<void>;

export interface Scheduler {
  /** Runs every job once, in module order, after any run in progress. */
  runAllJobs(): Promise<void>;
  stop(): Promise<void>;
}

export function startScheduler(context: ServiceContext): Scheduler {
  const jobs = context.modules.flatMap(
    ({scheduledJobs}) => scheduledJobs ?? [],
  );
  const activeRuns = new Map<ScheduledJob, Promise<void>>();

  function runJob(job: ScheduledJob): Promise<void> {
    const activeRun =
      activeRuns.get(job) ??
      job(context)
        .catch((err: unknown) =>
          context.logger.error({err, job: job.name}, 'Scheduled job failed'),
        )
        .finally(() => activeRuns.delete(job));
    activeRuns.set(job, activeRun);
    return activeRun;
  }

  // A job that is still running is skipped, so it delays the others by one interval at most.
  async function runIdleJobs(): Promise<void> {
    for (const job of jobs) {
      if (!isStopped && !activeRuns.has(job)) {
        await runJob(job);
      }
    }
  }

  let isStopped = false;
  const timer = setInterval(runIdleJobs, context.config.jobIntervalMs);

  return {
    async runAllJobs() {
      for (const job of jobs) {
        await activeRuns.get(job);
        await runJob(job);
      }
    },
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await Promise.all(activeRuns.values());
    },
  };
}
