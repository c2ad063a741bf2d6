import {
  calculateFee,
  checkAvailability,
  checkDateLimits,
  checkUnitsOnHand,
  convertToLocalPeriod,
  countPeriodDays,
  createRefusal,
  findNextAvailablePeriod,
  getInterval,
  hasMessageContent,
  isAvailable,
  isHourlyPeriod,
  MINUTE_MS,
  parsePeriod,
  PAYMENT_TIMEOUT_MINUTES,
  type MessageContent,
  type PeriodRequest,
  type Quote,
  type QuoteInput,
  type Reservation,
  type ReservationInput,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {convertToPeriodColumns, convertToReservation} from './converters';
import {type ReservationDetails} from './queries';
import type {LendingItem} from './scheduleQueries';
import {
  isPayoutMissing,
  getPeriodWindow,
  getReservableWindow,
  loadSchedule,
  loadVisibleSchedule,
  lockVisibleSchedule,
  type LockedSchedule,
  type Schedule,
} from './scheduleService';
import {insertReservation} from './writeQueries';

interface ReservationRequest extends PeriodRequest {
  isPickedUp?: boolean;
  batchId?: string;
  message?: MessageContent;
}

export function requireUnarchivedItem(item: LendingItem): void {
  if (item.archivedAt) {
    throw createRefusal(item, 'item_archived', 'archivedAt is set');
  }
}

/** Applies every rule to a new request. Quotes and reservations share it, so they always agree. */
export async function evaluateRequest(
  context: ServiceContext,
  schedule: Schedule,
  request: PeriodRequest,
): Promise<Quote> {
  const {item, now} = schedule;
  const {period, qty} = request;
  requireUnarchivedItem(item);
  checkDateLimits(item, period, now);
  const interval = getInterval(period, item.timeZone);
  if (!isAvailable(schedule, interval, qty)) {
    // Only a refusal reads the whole schedule, to name the next free period.
    const nextAvailable = findNextAvailablePeriod(
      await loadSchedule(context, item.id, getReservableWindow(context)),
      request,
    );
    checkAvailability(
      schedule,
      interval,
      qty,
      nextAvailable && convertToLocalPeriod(nextAvailable),
    );
  }
  const fee = calculateFee(item, request);
  if (isPayoutMissing(context, item)) {
    throw createRefusal(
      item,
      'payout_account_not_ready',
      'The owner group has no ready payout account',
    );
  }
  return {
    fee,
    currency: item.currency,
    price: item.price ?? 0,
    qty,
    dayCount: countPeriodDays(period),
  };
}

/** The only path that inserts a reservation. */
export async function reserveLockedItem(
  context: ServiceContext,
  schedule: LockedSchedule,
  request: ReservationRequest,
): Promise<ReservationDetails> {
  const {item, borrower, groupName, now} = schedule;
  const {period, qty, isPickedUp, message} = request;
  const {fee, currency} = await evaluateRequest(context, schedule, request);
  if (isPickedUp) {
    checkUnitsOnHand(schedule, qty);
  }
  const freeStatus = isPickedUp ? 'on_loan' : 'reserved';
  const reservation = await insertReservation(context.db, {
    itemId: item.id,
    groupId: borrower.groupId,
    ownerGroupId: item.ownerGroupId,
    borrowerId: borrower.id,
    borrowerUserId: borrower.userId,
    borrowerMembershipId: borrower.membershipId,
    batchId: request.batchId ?? null,
    qty,
    ...convertToPeriodColumns(getInterval(period, item.timeZone), item),
    isHourly: isHourlyPeriod(period),
    timeZone: item.timeZone,
    status: fee > 0 ? 'pending_payment' : freeStatus,
    fee,
    currency,
    paymentDeadline:
      fee > 0 ? new Date(now + PAYMENT_TIMEOUT_MINUTES * MINUTE_MS) : null,
    pickedUpAt: isPickedUp ? new Date(now) : null,
    createdAt: new Date(now),
  });
  await publishEvent(context, 'reservationChanged', {
    action: 'created',
    reservation,
    previous: null,
    item,
    message: message && hasMessageContent(message) ? message : undefined,
  });
  return {reservation, item, groupName, borrowerName: borrower.name};
}

export async function quoteReservation(
  context: ServiceContext,
  caller: Caller,
  input: QuoteInput,
): Promise<Quote> {
  const period = parsePeriod(input);
  const schedule = await loadVisibleSchedule(
    context,
    caller,
    input,
    getPeriodWindow(period),
  );
  return evaluateRequest(context, schedule, {period, qty: input.qty});
}

export async function createReservation(
  context: ServiceContext,
  caller: Caller,
  input: ReservationInput,
): Promise<Reservation> {
  const period = parsePeriod(input);
  const schedule = await lockVisibleSchedule(
    context,
    caller,
    input,
    getPeriodWindow(period),
  );
  const details = await reserveLockedItem(context, schedule, {
    period,
    qty: input.qty,
    message: input.message,
  });
  return convertToReservation(context, caller, details);
}
