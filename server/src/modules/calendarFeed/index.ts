import type {ServerModule} from '../../core/serverModule';
import {calendarFeedRoutes} from './routes';
import {revokeCalendarFeed} from './service';

export const calendarFeedModule: ServerModule = {
  routes: calendarFeedRoutes,
  eventHandlers: {
    accountDeleting: (context, {userId}) => revokeCalendarFeed(context, userId),
  },
};
