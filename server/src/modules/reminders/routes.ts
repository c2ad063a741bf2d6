import {createPageSchema, reminderAlertSchema} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {listReminderAlerts} from './service';

export const reminderRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/reminders',
    summary: "List the alerts that the caller's device should schedule",
    permission: 'session',
    response: createPageSchema(reminderAlertSchema),
    handle: ({context, caller}) => listReminderAlerts(context, caller),
  }),
];
