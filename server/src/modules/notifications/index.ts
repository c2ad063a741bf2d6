import type {ServerModule} from '../../core/serverModule';
import {notificationEventHandlers} from './eventHandlers';
import {deliverNotifications, sendPushJob} from './jobs';
import {notificationRoutes} from './routes';
import {deleteExpiredNotifications} from './service';

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  scheduledJobs: [deliverNotifications, deleteExpiredNotifications],
  queuedJobs: [sendPushJob],
  eventHandlers: notificationEventHandlers,
};
