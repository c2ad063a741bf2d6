import type {ServerModule} from '../../core/serverModule';
import {deleteComments} from './queries';
import {commentRoutes} from './routes';

export const commentsModule: ServerModule = {
  routes: commentRoutes,
  eventHandlers: {
    accountDeleting: ({db}, {userId}) => deleteComments(db, 'authorId', userId),
    groupDeleting: ({db}, {group}) => deleteComments(db, 'groupId', group.id),
  },
};
