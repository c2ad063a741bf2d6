import {
  cardInputSchema,
  cardSchema,
  cardSignInSchema,
  idParamsSchema,
  tokenPairSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {
  getCard,
  issueCard,
  renameCard,
  replaceCard,
  signInWithCard,
} from './service';

export const cardRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/card',
    summary: 'Sign in with a membership card',
    permission: 'public',
    failureLimit: 'typedCodeFailures',
    body: cardSignInSchema,
    response: tokenPairSchema,
    handle: ({context, body}) => signInWithCard(context, body.cardToken),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/cards',
    summary: 'Issue a membership card',
    permission: 'manageMembers',
    params: idParamsSchema,
    body: cardInputSchema,
    response: cardSchema,
    status: 201,
    getGroupId: ({params}) => params.id,
    handle: ({context, params, body}) => issueCard(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cards/:id',
    summary: 'Get a card and its current token, by membership id',
    permission: 'manageMembers',
    params: idParamsSchema,
    response: cardSchema,
    handle: ({context, caller, params}) => getCard(context, caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/cards/:id',
    summary: 'Rename a card',
    permission: 'manageMembers',
    params: idParamsSchema,
    body: cardInputSchema,
    response: cardSchema,
    handle: ({context, caller, params, body}) =>
      renameCard(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/cards/:id/replace',
    summary: "Replace a lost card's token and end its sessions",
    permission: 'manageMembers',
    params: idParamsSchema,
    response: cardSchema,
    handle: ({context, caller, params}) =>
      replaceCard(context, caller, params.id),
  }),
];
