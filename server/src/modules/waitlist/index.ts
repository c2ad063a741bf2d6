import type {ServerModule} from '../../core/serverModule';
import {waitlistEventHandlers} from './eventHandlers';
import {waitlistRoutes} from './routes';
import {deleteExpiredWaitlistEntries} from './service';

export const waitlistModule: ServerModule = {
  routes: waitlistRoutes,
  scheduledJobs: [deleteExpiredWaitlistEntries],
  eventHandlers: waitlistEventHandlers,
};
