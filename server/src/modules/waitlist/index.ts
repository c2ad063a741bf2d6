import type {ServerModule} from '../../core/serverModule';
import {waitlistEventHandlers} from './eventHandlers';
import {checkWaitlistJob, deleteExpiredWaitlistEntries} from './jobs';
import {waitlistRoutes} from './routes';

export const waitlistModule: ServerModule = {
  routes: waitlistRoutes,
  scheduledJobs: [deleteExpiredWaitlistEntries],
  queuedJobs: [checkWaitlistJob],
  eventHandlers: waitlistEventHandlers,
};
