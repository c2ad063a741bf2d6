import {
  createPageSchema,
  idParamsSchema,
  messageInputSchema,
  messageSchema,
  pageQuerySchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {listMessages, postMessage} from './service';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/reservations/:id/messages',
    summary:
      "List a reservation's messages, newest first, as its borrower or an admin",
    permission: 'session',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
    handle: ({context, caller, params, query}) =>
      listMessages(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/:id/messages',
    summary: "Send a message as a reservation's borrower or an admin",
    permission: 'session',
    params: idParamsSchema,
    body: messageInputSchema,
    rateLimit: 'messages',
    response: messageSchema,
    status: 201,
    handle: ({context, caller, params, body}) =>
      postMessage(context, caller, params.id, body),
  }),
];
