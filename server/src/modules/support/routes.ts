import {supportTicketInputSchema, supportTicketSchema} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {createTicket} from './service';

export const supportRoutes = [
  defineRoute({
    method: 'post',
    path: '/support',
    summary: 'Store a support ticket and mail it to the operator',
    permission: 'session',
    body: supportTicketInputSchema,
    rateLimit: 'supportTickets',
    response: supportTicketSchema,
    status: 201,
    handle: ({context, caller, body}) => createTicket(context, caller, body),
  }),
];
