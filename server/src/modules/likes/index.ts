import type {ServerModule} from '../../core/serverModule';
import {likeRoutes} from './routes';
import {removeLikes} from './service';

export const likesModule: ServerModule = {
  routes: likeRoutes,
  eventHandlers: {
    accountDeleting: (context, {userId}) => removeLikes(context, userId),
  },
};
