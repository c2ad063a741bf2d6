import {
  convertToLocalPeriod,
  getLocalDate,
  getPeriod,
  hasPermission,
  listReservationActions,
  requireFound,
  STATUSES_BY_VIEW,
} from '@lendcrate/domain';
import {findMembership} from './store';

export function getReservationAccess(context, {borrowerId, groupId}) {
  const role = findMembership(context, groupId)?.role;
  return {
    isOwn: borrowerId === context.caller.actorId,
    isAccessRevoked: !role,
    isManager: hasPermission(role, 'manageLoans'),
    canEditItem: hasPermission(role, 'manageItems'),
  };
}

export function requireReservation(context, reservationId) {
  const reservation = context.store.reservations.get(reservationId);
  const access = reservation && getReservationAccess(context, reservation);
  return requireFound(
    access?.isOwn || access?.isManager ? reservation : null,
    `reservationId ${reservationId}`,
  );
}

/** Latest created first. */
export function listOwnReservations(
  {store, caller},
  {view = undefined, itemId = undefined},
) {
  return store.reservations
    .findAll({borrowerId: caller.actorId, ...(itemId && {itemId})})
    .filter(({status}) => !view || STATUSES_BY_VIEW[view].includes(status))
    .reverse();
}

export function convertToReservation(context, reservation) {
  const {items, groups, now} = context.store;
  const item = items.get(reservation.itemId);
  const {name: groupName, timeZone, currency} = groups.get(reservation.groupId);
  const access = getReservationAccess(context, reservation);
  return {
    ...reservation,
    ...convertToLocalPeriod(getPeriod(reservation, timeZone)),
    start: new Date(reservation.start),
    end: new Date(reservation.end),
    itemName: item.name,
    itemPhotoUrl: item.photoUrl,
    groupName,
    timeZone,
    currency,
    today: getLocalDate(now, timeZone),
    isOwn: access.isOwn,
    qrCode: null,
    batchId: null,
    checkoutUrl: null,
    paymentSecondsLeft: null,
    actions: listReservationActions({reservation, item, access, now}),
  };
}
