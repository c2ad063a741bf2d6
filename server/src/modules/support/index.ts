import type {ServerModule} from '../../core/serverModule';
import {mailSupportTicketJob} from './jobs';
import {supportRoutes} from './routes';
import {deleteUserTickets} from './service';

export const supportModule: ServerModule = {
  routes: supportRoutes,
  queuedJobs: [mailSupportTicketJob],
  eventHandlers: {accountDeleting: deleteUserTickets},
};
