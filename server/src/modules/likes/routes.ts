import {
  createPageSchema,
  favouriteItemSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {listFavourites, setItemLiked} from './service';

export const likeRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/items/:id/like',
    summary: 'Like an item',
    permission: 'like',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      setItemLiked(context, caller, params.id, true),
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id/like',
    summary: "Remove the caller's like",
    permission: 'like',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      setItemLiked(context, caller, params.id, false),
  }),
  defineRoute({
    method: 'get',
    path: '/me/favourites',
    summary: 'List the liked items that the caller can still see',
    permission: 'session',
    query: pageQuerySchema,
    response: createPageSchema(favouriteItemSchema),
    handle: ({context, caller, query}) =>
      listFavourites(context, caller, query),
  }),
];
