import type {ServerModule} from '../../core/serverModule';
import {deleteReviews} from './queries';
import {reviewRoutes} from './routes';

export const reviewsModule: ServerModule = {
  routes: reviewRoutes,
  eventHandlers: {
    accountDeleting: ({db}, {userId}) => deleteReviews(db, 'authorId', userId),
    groupDeleting: ({db}, {group}) => deleteReviews(db, 'groupId', group.id),
  },
};
