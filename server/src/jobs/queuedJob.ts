import {sql} from 'drizzle-orm';
import type {ServiceContext} from '../core/context';

/** Work that runs after the enqueuing transaction commits, at least once, with exponential backoff. */
export interface QueuedJob<Payload> {
  name: string;
  execute: (context: ServiceContext, payload: Payload) => Promise<void>;
  /** Lower values run first; the default is 0. */
  priority?: number;
}

/** Enqueues one job per payload in the transaction of context. */
export async function enqueueJobs<Payload>(
  context: ServiceContext,
  job: QueuedJob<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  const specs = payloads.map(payload => ({
    identifier: job.name,
    priority: job.priority,
    payload,
  }));
  await context.db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))`);
}
