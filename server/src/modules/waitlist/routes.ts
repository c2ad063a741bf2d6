import {
  createPageSchema,
  idParamsSchema,
  quoteInputSchema,
  waitlistEntrySchema,
  waitlistQuerySchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {selectFailureLimit} from '../reservations/access';
import {
  createWaitlistEntry,
  deleteWaitlistEntry,
  listWaitlistEntries,
} from './service';

export const waitlistRoutes = [
  defineRoute({
    method: 'post',
    path: '/waitlist-entries',
    summary: 'Ask to be notified when an item is free for a period',
    permission: 'session',
    body: quoteInputSchema,
    response: waitlistEntrySchema,
    status: 201,
    failureLimit: ({body}) => selectFailureLimit(body),
    handle: ({context, caller, body}) =>
      createWaitlistEntry(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/waitlist-entries',
    summary: "List the caller's waitlist entries",
    permission: 'session',
    query: waitlistQuerySchema,
    response: createPageSchema(waitlistEntrySchema),
    handle: ({context, caller, query}) =>
      listWaitlistEntries(context, caller, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/waitlist-entries/:id',
    summary: 'Delete a waitlist entry',
    permission: 'session',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      deleteWaitlistEntry(context, caller, params.id),
  }),
];
