import {
  idParamsSchema,
  reservationBatchInputSchema,
  reservationBatchSchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {
  checkBatch,
  createBatch,
  getBatch,
  pickUpBatch,
  returnBatch,
} from './batchService';

export const batchRoutes = [
  defineRoute({
    method: 'post',
    path: '/reservation-batches',
    summary: 'Reserve several free items for one period, all or none',
    permission: 'borrow',
    body: reservationBatchInputSchema,
    getGroupId: ({body}) => body.groupId,
    response: reservationBatchSchema,
    status: 201,
    handle: ({context, caller, body}) => createBatch(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/reservation-batches/quote',
    summary: 'Get the error, if any, that reserving several items would give',
    permission: 'borrow',
    body: reservationBatchInputSchema,
    getGroupId: ({body}) => body.groupId,
    transactional: false,
    handle: ({context, caller, body}) => checkBatch(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reservation-batches/:id',
    summary: 'Get the reservations that were made together',
    permission: 'session',
    params: idParamsSchema,
    response: reservationBatchSchema,
    handle: ({context, caller, params}) => getBatch(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reservation-batches/:id/pickup',
    summary: "Pick up a batch's reservations, all or none",
    permission: 'session',
    params: idParamsSchema,
    response: reservationBatchSchema,
    transactional: false,
    handle: ({context, caller, params}) =>
      pickUpBatch(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reservation-batches/:id/return',
    summary: "Return a batch's loans",
    permission: 'session',
    params: idParamsSchema,
    response: reservationBatchSchema,
    handle: ({context, caller, params}) =>
      returnBatch(context, caller, params.id),
  }),
];
