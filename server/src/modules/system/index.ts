import type {ServerModule} from '../../core/serverModule';
import {deleteExpiredIdempotencyKeys} from '../../http/idempotency';
import {deleteExpiredRateLimitCounters} from '../../http/rateLimits';
import {unlockAbandonedJobs} from '../../jobs/queue';
import {systemRoutes} from './routes';

export const systemModule: ServerModule = {
  routes: systemRoutes,
  scheduledJobs: [
    deleteExpiredIdempotencyKeys,
    deleteExpiredRateLimitCounters,
    unlockAbandonedJobs,
  ],
};
