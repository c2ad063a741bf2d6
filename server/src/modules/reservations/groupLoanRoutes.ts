import {
  createPageSchema,
  groupLoanQuerySchema,
  idParamsSchema,
  lendInputSchema,
  loanSummarySchema,
  reservationSchema,
  scannedReturnInputSchema,
  scannedReturnSchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {lendItem} from './immediateLoanService';
import {getLoanSummary, listReservations} from './listService';
import {returnByCode} from './returnService';

export const groupLoanRoutes = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/loans',
    summary: 'List the reservations made in a group or of its items',
    permission: 'manageLoans',
    params: idParamsSchema,
    getGroupId: ({params}) => params.id,
    query: groupLoanQuerySchema,
    response: createPageSchema(reservationSchema),
    handle: ({context, caller, params, query}) =>
      listReservations(
        context,
        caller,
        {groupId: params.id},
        {...query, view: query.view ?? 'open'},
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/loans/summary',
    summary: "Count a group's due, overdue and unconfirmed loans",
    permission: 'manageLoans',
    params: idParamsSchema,
    getGroupId: ({params}) => params.id,
    response: loanSummarySchema,
    handle: ({context, params}) =>
      getLoanSummary(context, {groupId: params.id}),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/loans',
    summary: 'Lend a free item to a member or a card',
    permission: 'manageLoans',
    params: idParamsSchema,
    getGroupId: ({params}) => params.id,
    body: lendInputSchema,
    response: reservationSchema,
    status: 201,
    handle: ({context, caller, params, body}) =>
      lendItem(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/returns',
    summary: 'Take an item back by its QR code or ISBN',
    permission: 'manageLoans',
    params: idParamsSchema,
    getGroupId: ({params}) => params.id,
    body: scannedReturnInputSchema,
    response: scannedReturnSchema,
    handle: ({context, caller, params, body}) =>
      returnByCode(context, caller, params.id, body.code),
  }),
];
