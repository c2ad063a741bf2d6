import {
  idParamsSchema,
  loanEndSchema,
  messageInputSchema,
  repairInputSchema,
  reservationSchema,
  returnInputSchema,
} from '@lendcrate/domain';
import type * as z from 'zod';
import {defineRoute, type Route, type RouteInput} from '../../http/defineRoute';
import {requireManager, requireReservationAccess} from './access';
import {blockForRepair, reportCondition} from './conditionService';
import {convertToReservation} from './converters';
import {extendReservation} from './extensionService';
import {getReservation} from './listService';
import {pickUpReservations} from './pickupService';
import {confirmReturn, rejectReturn, returnLoan} from './returnService';
import {
  cancelLockedReservation,
  lockReservation,
  type ReservationDetails,
} from './service';

interface ChangeDefinition<Body> {
  pathSegment: string;
  summary: string;
  /** `session` admits the borrower and managers; `manageLoans` only managers. */
  permission: 'session' | 'manageLoans';
  body?: z.ZodType<Body>;
  applyChange: (
    input: RouteInput<'session', unknown, unknown, Body>,
    locked: ReservationDetails,
  ) => Promise<ReservationDetails>;
}

/** A route that locks one reservation, changes it and returns it. */
function defineChangeRoute<Body = undefined>({
  pathSegment,
  applyChange,
  ...definition
}: ChangeDefinition<Body>): Route {
  return defineRoute({
    ...definition,
    method: 'post',
    path: `/reservations/:id/${pathSegment}`,
    params: idParamsSchema,
    response: reservationSchema,
    async handle(input) {
      const {context, caller, params} = input;
      const locked = await lockReservation(context, params.id);
      requireReservationAccess(caller, locked.reservation);
      if (definition.permission === 'manageLoans') {
        requireManager(caller, locked.reservation);
      }
      return convertToReservation(
        context,
        caller,
        await applyChange(input, locked),
      );
    },
  });
}

export const transitionRoutes = [
  defineRoute({
    method: 'post',
    path: '/reservations/:id/pickup',
    summary: 'Pick up a reservation',
    permission: 'session',
    params: idParamsSchema,
    response: reservationSchema,
    transactional: false,
    async handle({context, caller, params}) {
      const {id} = await getReservation(context, caller, params.id);
      await pickUpReservations(context, [id]);
      return getReservation(context, caller, id);
    },
  }),
  defineChangeRoute({
    pathSegment: 'return',
    summary: 'Return a loan, optionally with a condition report',
    permission: 'session',
    body: returnInputSchema,
    async applyChange({context, caller, body}, locked) {
      const returned = await returnLoan(context, locked);
      return body.condition
        ? reportCondition(context, caller, returned, body.condition)
        : returned;
    },
  }),
  defineChangeRoute({
    pathSegment: 'cancel',
    summary: 'Cancel a reservation that was not picked up',
    permission: 'session',
    applyChange: ({context, caller}, locked) =>
      cancelLockedReservation(
        context,
        locked,
        locked.reservation.borrowerId === caller.actorId ? 'borrower' : 'admin',
      ),
  }),
  defineChangeRoute({
    pathSegment: 'confirm',
    summary: 'Confirm a return',
    permission: 'manageLoans',
    applyChange: ({context}, locked) => confirmReturn(context, locked),
  }),
  defineChangeRoute({
    pathSegment: 'reject',
    summary: 'Reject a return, so that the borrower has the loan again',
    permission: 'manageLoans',
    applyChange: ({context}, locked) => rejectReturn(context, locked),
  }),
  defineChangeRoute({
    pathSegment: 'extend',
    summary: 'Extend a free reservation or loan',
    permission: 'session',
    body: loanEndSchema,
    applyChange: ({context, caller, body}, locked) =>
      extendReservation(context, caller, locked, body),
  }),
  defineChangeRoute({
    pathSegment: 'condition',
    summary: "Report an item's condition after returning it",
    permission: 'session',
    body: messageInputSchema,
    applyChange: ({context, caller, body}, locked) =>
      reportCondition(context, caller, locked, body),
  }),
  defineChangeRoute({
    pathSegment: 'block-for-repair',
    summary: 'Block the item of a condition report from today',
    permission: 'manageLoans',
    body: repairInputSchema,
    applyChange: ({context, caller, body}, locked) =>
      blockForRepair(context, caller, locked, body),
  }),
];
