import {
  calculateAlertTime,
  calculateReminderTimes,
  isReminderApplicable,
  REMINDER_KINDS,
  type Page,
  type ReminderAlert,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import type {ReservationEvents} from '../reservations/events';
import {getLocalPeriod} from '../reservations/service';
import type {ReservationRow} from '../reservations/tables';
import * as queries from './queries';

const MAX_LISTED_REMINDERS = 1000;

function convertToLoan({
  startAt,
  endAt,
  isHourly,
  status,
}: ReservationRow): Parameters<typeof calculateReminderTimes>[0] &
  Pick<ReservationRow, 'status'> {
  return {start: startAt.getTime(), end: endAt.getTime(), isHourly, status};
}

/** Replaces the reminders whose time changed. One whose new time is already past is skipped. */
export async function rescheduleReminders(
  {db, clock}: ServiceContext,
  {reservation, previous}: ReservationEvents['reservationChanged'],
): Promise<void> {
  if (reservation.closedAt) {
    return queries.deleteReminders(db, reservation.id, REMINDER_KINDS);
  }
  const times = calculateReminderTimes(convertToLoan(reservation));
  const previousTimes =
    previous && calculateReminderTimes(convertToLoan(previous));
  const changedKinds = REMINDER_KINDS.filter(
    kind => times[kind] !== previousTimes?.[kind],
  );
  if (previous && changedKinds.length > 0) {
    await queries.deleteReminders(db, reservation.id, changedKinds);
  }
  const kinds = changedKinds.filter(
    kind => times[kind] > clock.now().getTime(),
  );
  if (kinds.length > 0) {
    await queries.insertReminders(db, {
      reservationId: reservation.id,
      kinds,
      sendTimes: kinds.map(kind => new Date(times[kind])),
    });
  }
}

/** The caller's future alerts that apply unless a reservation changes, soonest first. */
export async function listReminderAlerts(
  {db, clock}: ServiceContext,
  caller: Caller,
): Promise<Page<ReminderAlert>> {
  const rows = await queries.selectBorrowerReminders(
    db,
    caller.actorId,
    MAX_LISTED_REMINDERS,
  );
  const alerts = rows.flatMap(({kind, reservation, itemName}) => {
    const loan = convertToLoan(reservation);
    const alertAt = calculateAlertTime(kind, loan, reservation.timeZone);
    return alertAt > clock.now().getTime() &&
      isReminderApplicable(kind, loan, alertAt)
      ? {
          kind,
          reservationId: reservation.id,
          itemName,
          period: getLocalPeriod(reservation),
          alertAt: new Date(alertAt).toISOString(),
        }
      : [];
  });
  return {
    data: alerts.sort((first, second) =>
      first.alertAt.localeCompare(second.alertAt),
    ),
    nextCursor: null,
  };
}
