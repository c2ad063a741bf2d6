import type {ServerModule} from '../../core/serverModule';
import {sendDueReminders} from './jobs';
import {reminderRoutes} from './routes';
import {rescheduleReminders} from './service';

export const remindersModule: ServerModule = {
  routes: reminderRoutes,
  scheduledJobs: [sendDueReminders],
  eventHandlers: {reservationChanged: rescheduleReminders},
};
