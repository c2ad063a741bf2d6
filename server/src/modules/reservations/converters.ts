import {
  addGraceDays,
  convertToLocalPeriod,
  getLocalDate,
  getPeriod,
  listReservationActions,
  type Interval,
  type LendableItem,
  type LocalPeriod,
  type Reservation,
  type ReservationState,
  type ScheduleEntry,
} from '@lendcrate/domain';
import {hasGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildThumbnailUrl} from '../uploads/service';
import {canViewReservation, getReservationAccess} from './access';
import type {ReservationDetails} from './queries';
import type {ReservationRow} from './tables';

export function convertToState(
  row: ReservationRow,
): ReservationRow & ReservationState {
  return {...row, start: row.startAt.getTime(), end: row.endAt.getTime()};
}

/** Every write of a period goes through this, so the grace interval always follows it. */
export function convertToPeriodColumns(
  interval: Interval,
  item: LendableItem,
): Pick<ReservationRow, 'startAt' | 'endAt' | 'graceStartAt' | 'graceEndAt'> {
  const grace = addGraceDays(interval, item);
  return {
    startAt: new Date(interval.start),
    endAt: new Date(interval.end),
    graceStartAt: new Date(grace.start),
    graceEndAt: new Date(grace.end),
  };
}

export function getLocalPeriod({
  startAt,
  endAt,
  isHourly,
  timeZone,
}: Pick<
  ReservationRow,
  'startAt' | 'endAt' | 'isHourly' | 'timeZone'
>): LocalPeriod {
  return convertToLocalPeriod(
    getPeriod(
      {start: startAt.getTime(), end: endAt.getTime(), isHourly},
      timeZone,
    ),
  );
}

export function convertToReservation(
  {clock, config}: ServiceContext,
  caller: Caller,
  details: ReservationDetails,
): Reservation {
  const {reservation, item, groupName, borrowerName} = details;
  const now = clock.now().getTime();
  const access = getReservationAccess(caller, details);
  const {status, paymentDeadline} = reservation;
  return {
    id: reservation.id,
    itemId: item.id,
    itemName: item.name,
    itemPhotoUrl: buildThumbnailUrl(config, item.photoUploadId),
    groupId: reservation.groupId,
    groupName: hasGroupPermission(caller, reservation.groupId, 'viewGroup')
      ? groupName
      : null,
    qrCode:
      access.isOwn && !reservation.borrowerMembershipId ? item.qrCode : null,
    batchId: reservation.batchId,
    borrowerName,
    borrowerUserId: reservation.borrowerUserId,
    borrowerMembershipId: reservation.borrowerMembershipId,
    isOwn: access.isOwn,
    status,
    qty: reservation.qty,
    start: reservation.startAt.toISOString(),
    end: reservation.endAt.toISOString(),
    ...getLocalPeriod(reservation),
    timeZone: reservation.timeZone,
    today: getLocalDate(now, reservation.timeZone),
    fee: reservation.fee,
    currency: reservation.currency,
    paymentSecondsLeft:
      status === 'pending_payment' && paymentDeadline
        ? Math.max(Math.ceil((paymentDeadline.getTime() - now) / 1000), 0)
        : null,
    cancelReason: reservation.cancelReason,
    conditionNote: reservation.conditionNote,
    pickedUpAt: reservation.pickedUpAt?.toISOString() ?? null,
    returnedAt: reservation.returnedAt?.toISOString() ?? null,
    createdAt: reservation.createdAt.toISOString(),
    actions: listReservationActions({
      reservation: convertToState(reservation),
      item: {price: item.price, isArchived: item.archivedAt !== null},
      access,
      now,
    }),
  };
}

export function convertToScheduleEntry(
  caller: Caller,
  {reservation, borrowerName}: ReservationDetails,
): ScheduleEntry {
  const canView = canViewReservation(caller, reservation);
  const isSameGroup =
    reservation.borrowerMembershipId !== null &&
    hasGroupPermission(caller, reservation.groupId, 'viewGroup');
  return {
    id: canView ? reservation.id : null,
    borrowerName: canView || isSameGroup ? borrowerName : null,
    isOwn: reservation.borrowerId === caller.actorId,
    qty: reservation.qty,
    ...getLocalPeriod(reservation),
  };
}
