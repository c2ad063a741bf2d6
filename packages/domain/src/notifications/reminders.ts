import type {ReservationStatus} from '../reservations/constants';
import {addDays, DAY_MS, HOUR_MS} from '../time/calendarDates';
import {getDayPeriod} from '../time/intervals';
import {getInstant} from '../time/timeZones';
import type {Interval} from '../time/types';
import type {ReminderKind} from './kinds';

const DAY_LOAN_ALERT_TIME = '08:00';

type Loan = Interval & {isHourly: boolean};

/** Epoch milliseconds. */
export function calculateReminderTimes({
  start,
  end,
  isHourly,
}: Loan): Record<ReminderKind, number> {
  const leadMs = isHourly ? HOUR_MS : DAY_MS;
  return {pickup: start - leadMs, due: end - leadMs, overdue: end + HOUR_MS};
}

/** When the device alerts. A day loan's reminders fall at night, so they alert in the morning of that local day. */
export function calculateAlertTime(
  kind: ReminderKind,
  loan: Loan,
  timeZone: string,
): number {
  if (loan.isHourly) {
    return calculateReminderTimes(loan)[kind];
  }
  const {startDate, endDate} = getDayPeriod(loan, timeZone);
  const dates = {
    pickup: addDays(startDate, -1),
    due: endDate,
    overdue: addDays(endDate, 1),
  };
  return getInstant(dates[kind], DAY_LOAN_ALERT_TIME, timeZone);
}

/** Whether a reminder still tells the borrower something true at now. */
export function isReminderApplicable(
  kind: ReminderKind,
  {status, end}: {status: ReservationStatus; end: number},
  now: number,
): boolean {
  if (kind === 'overdue') {
    return (status === 'on_loan' || status === 'overdue') && now >= end;
  }
  return status === (kind === 'pickup' ? 'reserved' : 'on_loan') && now < end;
}
