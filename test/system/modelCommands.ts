import {requireSuccess} from '../../dev/apiClient';
import {submitCheckout} from '../../dev/paymentPages';
import {buildDays, getDate} from '../support/periods';
import {isCheckedOut} from './LendingModel';

/** Every clock step is a multiple of 7 minutes, so no elapsed time equals the 15- or the 60-minute limit. */
export const DAY_STEP_MINUTES = 1442;

export function getModelTime(model) {
  return new Date(Date.parse(getDate(1)) + model.minute * 60_000);
}

function buildRequest(
  {model, borrowers},
  {itemIndex, borrowerIndex, dayOffset, dayCount, qty},
) {
  const firstDay = model.today + dayOffset;
  return {
    item: model.items[itemIndex],
    borrower: borrowers[borrowerIndex],
    qty,
    firstDay,
    lastDay: firstDay + dayCount - 1,
  };
}

/** Posts request and copies the server's identifiers into it. */
async function postRequest({group}, path, request, client = request.borrower) {
  const {item, borrower, qty, firstDay, lastDay} = request;
  const response = await client.post(path, {
    itemId: item.id,
    groupId: group.id,
    membershipId: borrower.membershipId,
    qty,
    ...buildDays(firstDay, lastDay),
  });
  Object.assign(request, {
    id: response.body.id,
    checkoutUrl: response.body.checkoutUrl,
  });
  return response;
}

/** A command on one reservation, which is in one of statuses unless isAnyStatus is set. */
function defineReservationCommand(statuses, execute) {
  return (system, parameters) => {
    const candidates = system.model.reservations.filter(
      ({status}) => parameters.isAnyStatus || statuses.includes(status),
    );
    const reservation = candidates[parameters.targetIndex % candidates.length];
    if (!reservation) {
      return undefined;
    }
    const client = parameters.isByAdmin
      ? system.group.admin
      : reservation.borrower;
    const postAction = (action, body = undefined, sender = client) =>
      sender.post(`/reservations/${reservation.id}/${action}`, body);
    return execute({...system, ...parameters, reservation, client, postAction});
  };
}

/** Applies action to a reservation or, with isWholeBatch, to its batch. */
function defineBatchCommand(action, statuses, applyToModel) {
  return defineReservationCommand(
    statuses,
    async ({
      model,
      reservation,
      client,
      postAction,
      isByAdmin,
      isWholeBatch,
    }) => {
      const batchId = isWholeBatch && reservation.batchId;
      const reservations = batchId
        ? model.reservations.filter(candidate => candidate.batchId === batchId)
        : [reservation];
      return [
        applyToModel(model, reservations, isByAdmin),
        await (batchId
          ? client.post(`/reservation-batches/${batchId}/${action}`)
          : postAction(action)),
      ];
    },
  );
}

/** Each command changes the model and the server, and returns [expectedErrorCode, response] if it has a response. */
export const commands = {
  async reserveItem(system, parameters) {
    const request = buildRequest(system, parameters);
    return [
      system.model.createReservations([request]),
      await postRequest(system, '/reservations', request),
    ];
  },

  async startLoan(system, parameters) {
    const {model, group} = system;
    const request = buildRequest(system, {...parameters, dayOffset: 0});
    return [
      model.createReservations([request], {
        isFreeOnly: true,
        status: 'on_loan',
      }),
      await (parameters.isByAdmin
        ? postRequest(system, `/groups/${group.id}/loans`, request, group.admin)
        : postRequest(system, '/reservations/borrow-now', request)),
    ];
  },

  async reserveBatch(system, parameters) {
    const {model, group} = system;
    const {borrower, firstDay, lastDay} = buildRequest(system, parameters);
    const items = model.items
      .filter(item => !item.price)
      .toSorted((left, right) => (left.id < right.id ? -1 : 1));
    const requests = items.map(item => ({
      item,
      borrower,
      firstDay,
      lastDay,
      qty: 1,
    }));
    const response = await borrower.post('/reservation-batches', {
      groupId: group.id,
      items: items.map(({id}) => ({itemId: id})),
      ...buildDays(firstDay, lastDay),
    });
    response.body.reservations?.forEach(({id, batchId}, index) =>
      Object.assign(requests[index], {id, batchId}),
    );
    return [model.createReservations(requests), response];
  },

  async createWaitlistEntry(system, parameters) {
    const request = buildRequest(system, parameters);
    return [
      system.model.createWaitlistEntry(request),
      await postRequest(system, '/waitlist-entries', request),
    ];
  },

  payReservation: defineReservationCommand(
    ['pending_payment'],
    async ({model, reservation}) => {
      if (reservation.checkoutUrl) {
        model.payReservation(reservation);
        await submitCheckout(reservation.checkoutUrl);
      }
    },
  ),

  pickUpReservation: defineBatchCommand(
    'pickup',
    ['reserved'],
    (model, reservations) => model.pickUpReservations(reservations),
  ),

  /** Reserves the whole stock after a loan and tries to pick it up while that loan is late, which single commands rarely reach. */
  pickUpAfterLateLoan: defineReservationCommand(['on_loan'], async system => {
    const {
      model,
      reservation: {item, lastDay},
    } = system;
    const dayOffset = Math.max(lastDay - model.today, 0) + item.graceAfter + 1;
    const request = {
      ...buildRequest(system, {
        ...system,
        dayOffset,
        dayCount: 2,
        qty: item.stock,
      }),
      item,
    };
    const errorCode = model.createReservations([request]);
    const response = await postRequest(system, '/reservations', request);
    if (errorCode) {
      return [errorCode, response];
    }
    await commands.advanceClock(system, {
      minuteCount: dayOffset * DAY_STEP_MINUTES,
    });
    return [
      model.pickUpReservations([request]),
      await request.borrower.post(`/reservations/${request.id}/pickup`),
    ];
  }),

  returnLoan: defineBatchCommand(
    'return',
    ['on_loan', 'overdue'],
    (model, reservations, isByAdmin) =>
      model.returnLoans(reservations, isByAdmin),
  ),

  async returnByCode({model, group}, {itemIndex}) {
    const item = model.items[itemIndex];
    const loans = model.listOpenReservations(item).filter(isCheckedOut);
    if (loans.length === 1) {
      model.closeReservation(loans[0], 'returned');
    }
    return [
      loans.length === 0 ? 'not_on_loan' : undefined,
      await group.admin.post(`/groups/${group.id}/returns`, {
        code: item.qrCode,
      }),
    ];
  },

  confirmReturn: defineReservationCommand(
    ['returned_pending'],
    async ({model, group, reservation, postAction}) => [
      model.confirmReturn(reservation),
      await postAction('confirm', undefined, group.admin),
    ],
  ),

  rejectReturn: defineReservationCommand(
    ['returned_pending'],
    async ({model, group, reservation, postAction}) => [
      model.rejectReturn(reservation),
      await postAction('reject', undefined, group.admin),
    ],
  ),

  cancelReservation: defineReservationCommand(
    ['pending_payment', 'reserved'],
    async ({model, reservation, postAction, isByAdmin}) => [
      model.cancelReservation(reservation, isByAdmin),
      await postAction('cancel'),
    ],
  ),

  extendReservation: defineReservationCommand(
    ['reserved', 'on_loan', 'overdue'],
    async ({model, reservation, postAction, dayCount}) => {
      const lastDay = reservation.lastDay + dayCount;
      return [
        model.extendReservation(reservation, lastDay),
        await postAction('extend', {endDate: getDate(lastDay)}),
      ];
    },
  ),

  blockForRepair: defineReservationCommand(
    ['on_loan', 'overdue'],
    async ({model, group, reservation, postAction}) => {
      if (
        reservation.status !== 'on_loan' &&
        reservation.status !== 'overdue'
      ) {
        return undefined;
      }
      await requireSuccess(
        postAction(
          'return',
          {condition: {text: 'One leg is bent'}},
          group.admin,
        ),
      );
      const expectedErrorCode = model.returnLoans([reservation], true);
      reservation.item.blockedDays.add(model.today);
      return [
        expectedErrorCode,
        await postAction(
          'block-for-repair',
          {endDate: getDate(model.today), confirmConflicts: true},
          group.admin,
        ),
      ];
    },
  ),

  async advanceClock({model, server}, {minuteCount}) {
    model.advanceClock(minuteCount);
    await server.setClock(getModelTime(model));
  },
};
