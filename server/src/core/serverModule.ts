import type {Route} from '../http/defineRoute';
import type {QueuedJob} from '../jobs/queuedJob';
import type {ScheduledJob} from '../jobs/scheduler';
import type {EventHandlers} from './events';

export interface ServerModule {
  routes?: Route[];
  scheduledJobs?: ScheduledJob[];
  queuedJobs?: QueuedJob<never>[];
  eventHandlers?: EventHandlers;
}

export function listRoutes(modules: readonly ServerModule[]): Route[] {
  return modules.flatMap(({routes}) => routes ?? []);
}
