import {calendarFeedSchema} from '@lendcrate/domain';
import * as z from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {
  createCalendarFeed,
  getCalendarFeed,
  renderCalendar,
  revokeCalendarFeed,
} from './service';

const CONTENT_TYPE = 'text/calendar';

export const calendarFeedRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/calendar-feed',
    summary: "Get the caller's private calendar URL",
    permission: 'account',
    response: calendarFeedSchema,
    handle: ({context, caller}) => getCalendarFeed(context, caller.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/calendar-feed',
    summary: "Create or replace the caller's calendar URL",
    permission: 'account',
    response: calendarFeedSchema,
    status: 201,
    handle: ({context, caller}) => createCalendarFeed(context, caller.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/calendar-feed',
    summary: "Revoke the caller's calendar URL",
    permission: 'account',
    handle: ({context, caller}) => revokeCalendarFeed(context, caller.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/calendars/:token/loans.ics',
    summary: "Get a user's loans in iCalendar format",
    permission: 'public',
    params: z.object({token: z.string()}),
    produces: CONTENT_TYPE,
    async handle({context, params, response}) {
      const calendar = await renderCalendar(context, params.token);
      response
        .type(CONTENT_TYPE)
        .set('Cache-Control', 'no-store')
        .send(calendar);
    },
  }),
];
