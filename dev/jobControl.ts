import {setTimeout} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import type {Runtime} from '../server/src/startRuntime';

const POLL_INTERVAL_MS = 15;

/** Resolves once no queued job is due or running. A job that awaits its retry, or that a killed process left locked, does not count. */
export async function waitForIdleQueue({context}: Runtime): Promise<void> {
  for (;;) {
    const {rowCount} = await context.db.execute(sql`
      select from graphile_worker.jobs
      where locked_at > now() - interval '10 seconds'
        or (locked_at is null and run_at <= now() and attempts < max_attempts)
      limit 1`);
    if (rowCount === 0) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs every scheduled job, and every queued job without its backoff, which follows database time. */
export async function runJobsToCompletion(runtime: Runtime): Promise<void> {
  await waitForIdleQueue(runtime);
  await runtime.scheduler.runAllJobs();
  await runtime.context.db.execute(sql`
    select count(*), pg_notify('jobs:insert', '{"count": 100}')
    from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), run_at := now())`);
  await waitForIdleQueue(runtime);
}
