import type {ServerModule} from '../../core/serverModule';
import {deleteNotices} from './queries';
import {noticeRoutes} from './routes';

export const noticesModule: ServerModule = {
  routes: noticeRoutes,
  eventHandlers: {
    groupDeleting: ({db}, {group}) => deleteNotices(db, 'groupId', group.id),
  },
};
