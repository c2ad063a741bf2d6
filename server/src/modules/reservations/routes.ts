import {
  borrowNowInputSchema,
  createdReservationSchema,
  createPageSchema,
  extensionOptionsSchema,
  idParamsSchema,
  loanSummarySchema,
  quoteInputSchema,
  quoteSchema,
  reservationInputSchema,
  reservationListQuerySchema,
  reservationSchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {getCheckoutUrl} from '../payments/service';
import {selectFailureLimit} from './access';
import {createReservation, quoteReservation} from './creationService';
import {getExtensionOptions} from './extensionService';
import {borrowItemNow} from './immediateLoanService';
import {getLoanSummary, getReservation, listReservations} from './listService';

export const reservationRoutes = [
  defineRoute({
    method: 'post',
    path: '/reservations',
    summary: 'Reserve an item',
    permission: 'session',
    body: reservationInputSchema,
    response: createdReservationSchema,
    status: 201,
    failureLimit: ({body}) => selectFailureLimit(body),
    handle: async ({context, caller, body}) => ({
      ...(await createReservation(context, caller, body)),
      checkoutUrl: null,
    }),
    afterCommit: async ({context}, reservation) =>
      reservation.status === 'pending_payment'
        ? {
            ...reservation,
            checkoutUrl: await getCheckoutUrl(context, reservation.id),
          }
        : reservation,
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/quote',
    summary:
      'Get the fee of a reservation, or the error that making it would give',
    permission: 'session',
    body: quoteInputSchema,
    response: quoteSchema,
    transactional: false,
    failureLimit: ({body}) => selectFailureLimit(body),
    handle: ({context, caller, body}) =>
      quoteReservation(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/borrow-now',
    summary: 'Reserve and pick up a free item',
    permission: 'session',
    body: borrowNowInputSchema,
    response: reservationSchema,
    status: 201,
    failureLimit: ({body}) => selectFailureLimit(body),
    handle: ({context, caller, body}) => borrowItemNow(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations',
    summary: "List the caller's reservations",
    permission: 'session',
    query: reservationListQuerySchema,
    response: createPageSchema(reservationSchema),
    handle: ({context, caller, query}) =>
      listReservations(context, caller, {borrowerId: caller.actorId}, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations/summary',
    summary: "Count the caller's due, overdue and unconfirmed loans",
    permission: 'session',
    response: loanSummarySchema,
    handle: ({context, caller}) =>
      getLoanSummary(context, {borrowerId: caller.actorId}),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations/:id',
    summary: 'Get a reservation',
    permission: 'session',
    params: idParamsSchema,
    response: reservationSchema,
    handle: ({context, caller, params}) =>
      getReservation(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations/:id/extension',
    summary: 'Get the latest end that a reservation can be extended to',
    permission: 'session',
    params: idParamsSchema,
    response: extensionOptionsSchema,
    handle: ({context, caller, params}) =>
      getExtensionOptions(context, caller, params.id),
  }),
];
