import {
  calculateFee,
  checkAvailability,
  checkDateLimits,
  convertToLocalPeriod,
  countPeriodDays,
  createRefusal,
  DAY_MS,
  findNextAvailablePeriod,
  getInterval,
  getStatusAfterReturn,
  isHourlyPeriod,
  parseInput,
  parsePeriod,
  reservationInputSchema,
  reservationListQuerySchema,
  resolvePickupStart,
  shouldApplyTransition,
} from '@lendcrate/domain';
import {buildSchedule, requireItem} from './items';
import {
  convertToReservation,
  getReservationAccess,
  listOwnReservations,
  requireReservation,
} from './reservations';
import {paginateRows, requirePermission} from './store';

function evaluateRequest(context) {
  const {store, body} = context;
  const {itemId, groupId, qty, ...periodFields} = parseInput(
    reservationInputSchema,
    body,
  );
  const period = parsePeriod(periodFields);
  const item = requireItem(context, itemId);
  const membership = requirePermission(context, groupId, 'borrow');
  checkDateLimits(item, period, store.now);
  const schedule = buildSchedule(store, item);
  const interval = getInterval(period, item.timeZone);
  const nextAvailable = findNextAvailablePeriod(schedule, {period, qty});
  checkAvailability(
    schedule,
    interval,
    qty,
    nextAvailable && convertToLocalPeriod(nextAvailable),
  );
  const fee = calculateFee(item, {period, qty});
  if (fee > 0) {
    throw createRefusal(
      item,
      'payout_account_not_ready',
      'The in-memory server has no payout accounts',
    );
  }
  return {item, membership, period, interval, qty, fee};
}

/** Each function returns the fields that its transition changes. */
const changesByTransition = {
  pickup: ({store}, reservation) => ({
    start: resolvePickupStart(
      buildSchedule(store, store.items.get(reservation.itemId), reservation.id),
      reservation,
    ),
    status: 'on_loan',
    pickedUpAt: new Date(store.now),
  }),
  return: ({store}, {itemId, groupId}, isOwn) => ({
    status: getStatusAfterReturn({
      userReturn: store.items.get(itemId).userReturn,
      userReturnDefault: store.groups.get(groupId).userReturnDefault,
      isOwn,
    }),
    returnedAt: new Date(store.now),
  }),
  confirm: () => ({status: 'returned'}),
  cancel: (_context, _reservation, isOwn) => ({
    status: 'cancelled',
    cancelReason: isOwn ? 'borrower' : 'admin',
  }),
};

function applyTransition(context, transition) {
  const reservation = requireReservation(context, context.params.id);
  if (transition === 'confirm') {
    requirePermission(context, reservation.groupId, 'manageLoans');
  }
  if (shouldApplyTransition(transition, reservation)) {
    const {isOwn} = getReservationAccess(context, reservation);
    Object.assign(
      reservation,
      changesByTransition[transition](context, reservation, isOwn),
    );
  }
  return convertToReservation(context, reservation);
}

export const reservationRoutes = {
  'POST /reservations/quote': context => {
    const {item, period, qty, fee} = evaluateRequest(context);
    const {currency} = context.store.groups.get(item.ownerGroupId);
    return {
      fee,
      currency,
      price: item.price ?? 0,
      qty,
      dayCount: countPeriodDays(period),
    };
  },

  'POST /reservations': context => {
    const {store, caller, response} = context;
    const {item, membership, period, interval, qty, fee} =
      evaluateRequest(context);
    const reservation = store.reservations.insert({
      ...interval,
      itemId: item.id,
      groupId: membership.groupId,
      borrowerId: caller.actorId,
      borrowerUserId: caller.userId,
      borrowerMembershipId: membership.id,
      borrowerName: caller.displayName,
      isHourly: isHourlyPeriod(period),
      status: 'reserved',
      qty,
      fee,
      cancelReason: null,
      conditionNote: null,
      pickedUpAt: null,
      returnedAt: null,
      createdAt: new Date(store.now),
    });
    response.status(201);
    return convertToReservation(context, reservation);
  },

  'GET /reservations': context => {
    const reservations = listOwnReservations(
      context,
      parseInput(reservationListQuerySchema, context.query),
    );
    return paginateRows(
      reservations.map(reservation =>
        convertToReservation(context, reservation),
      ),
      context.query,
    );
  },

  'GET /reservations/summary': context => {
    const loans = listOwnReservations(context, {view: 'active'});
    const heldLoans = loans.filter(({status}) => status !== 'returned_pending');
    return {
      dueCount: heldLoans.filter(({end}) => end <= context.store.now + DAY_MS)
        .length,
      overdueCount: heldLoans.filter(({status}) => status === 'overdue').length,
      toConfirmCount: loans.length - heldLoans.length,
    };
  },

  'GET /reservations/:id': context =>
    convertToReservation(
      context,
      requireReservation(context, context.params.id),
    ),
  'POST /reservations/:id/pickup': context =>
    applyTransition(context, 'pickup'),
  'POST /reservations/:id/return': context =>
    applyTransition(context, 'return'),
  'POST /reservations/:id/confirm': context =>
    applyTransition(context, 'confirm'),
  'POST /reservations/:id/cancel': context =>
    applyTransition(context, 'cancel'),
};
