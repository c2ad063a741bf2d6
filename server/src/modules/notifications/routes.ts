import {
  createPageSchema,
  emailSettingInputSchema,
  emailSettingsSchema,
  idParamsSchema,
  notificationSchema,
  pageQuerySchema,
  pushTokenSchema,
  unreadCountSchema,
  unsubscribeQuerySchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
} from './service';
import {
  getEmailSettings,
  redeemUnsubscribeToken,
  updateEmailSetting,
} from './settingsService';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    permission: 'session',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({context, caller, query}) =>
      listNotifications(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: "Count the caller's unread notifications",
    permission: 'session',
    response: unreadCountSchema,
    handle: ({context, caller}) => getUnreadCount(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification and every older one as read',
    permission: 'session',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      markNotificationsRead(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/email-settings',
    summary: "Get the caller's email switches",
    permission: 'account',
    response: emailSettingsSchema,
    handle: ({context, caller}) => getEmailSettings(context, caller.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/email-settings',
    summary: 'Set one email switch',
    permission: 'account',
    body: emailSettingInputSchema,
    response: emailSettingsSchema,
    handle: ({context, caller, body}) =>
      updateEmailSetting(context, caller.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/email-settings/unsubscribe',
    summary: "Switch off the category that an email's token names",
    permission: 'public',
    query: unsubscribeQuerySchema,
    response: emailSettingInputSchema,
    handle: ({context, query}) => redeemUnsubscribeToken(context, query.token),
  }),
  defineRoute({
    method: 'post',
    path: '/push-tokens',
    summary:
      "Register a device with the operator's PushGateway, if there is one",
    permission: 'account',
    body: pushTokenSchema,
    transactional: false,
    handle: async ({context, caller, body}) =>
      context.pushGateway?.register(body.token, caller.userId),
  }),
];
