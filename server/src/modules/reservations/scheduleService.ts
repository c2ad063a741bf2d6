import {
  convertToLocalPeriod,
  DAY_MS,
  DomainError,
  ITEM_LIMITS,
  MAX_ADVANCE_DAYS,
  requireFound,
  type Interval,
  type ItemSchedule,
  type LendingAccess,
  type Period,
} from '@lendcrate/domain';
import {hasGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {createBorrower, identifyBorrower, type Borrower} from './access';
import {lockBorrowerAndItem} from './lockQueries';
import {
  findSchedule,
  type LendingItem,
  type ScheduleRow,
} from './scheduleQueries';

export type Schedule = ScheduleRow & Pick<ItemSchedule, 'now'>;

/** A schedule read under the item's lock, for a borrower who may reserve the item. */
export interface LockedSchedule extends Schedule {
  borrower: Borrower;
  groupName: string;
}

/** An interval that contains period in every time zone. */
export function getPeriodWindow(period: Period): Interval {
  const {startDate, endDate} = convertToLocalPeriod(period);
  return {
    start: Date.parse(startDate) - DAY_MS,
    end: Date.parse(endDate) + 2 * DAY_MS,
  };
}

/** An interval that contains every period that can be reserved now. */
export function getReservableWindow({clock}: ServiceContext): Interval {
  const now = clock.now().getTime();
  return {
    start: now - 2 * DAY_MS,
    end: now + (MAX_ADVANCE_DAYS + ITEM_LIMITS.maxDays + 2) * DAY_MS,
  };
}

/** The result is complete only within window, and omits the reservation excludedId. */
export async function loadSchedule(
  context: ServiceContext,
  itemId: string,
  window: Interval,
  excludedId: string | null = null,
): Promise<Schedule> {
  const row = await findSchedule(context.db, itemId, window, excludedId);
  return {
    ...requireFound(row, `itemId ${itemId}`),
    now: context.clock.now().getTime(),
  };
}

/** Reads without a lock. Throws 404 unless the caller can borrow the item. */
export async function loadVisibleSchedule(
  context: ServiceContext,
  caller: Caller,
  access: LendingAccess & {itemId: string},
  window: Interval,
): Promise<Schedule> {
  const schedule = await loadSchedule(context, access.itemId, window);
  identifyBorrower(caller, schedule, access);
  return schedule;
}

/** Locks the item, then reads its schedule in a separate statement, whose snapshot is taken after the lock. */
export async function lockSchedule(
  context: ServiceContext,
  borrower: Borrower,
  itemId: string,
  window: Interval,
): Promise<LockedSchedule> {
  // The statements are pipelined in this order, and the second starts when the first has ended.
  const [isBorrowerActive, schedule] = await Promise.all([
    lockBorrowerAndItem(context.db, borrower, itemId),
    loadSchedule(context, itemId, window),
  ]);
  const groupName = schedule.groupNamesById[borrower.groupId];
  if (
    !isBorrowerActive ||
    groupName === undefined ||
    !(borrower.membershipId || schedule.item.allowNonMembers)
  ) {
    throw new DomainError('not_found', `itemId ${itemId} was not found`);
  }
  return {...schedule, borrower, groupName};
}

/** lockSchedule with the caller as the borrower. Unless access has only a groupId, identifying them takes one more query. */
export async function lockVisibleSchedule(
  context: ServiceContext,
  caller: Caller,
  access: LendingAccess & {itemId: string},
  window: Interval,
): Promise<LockedSchedule> {
  const {itemId, groupId, qrCode} = access;
  const borrower =
    groupId && !qrCode && hasGroupPermission(caller, groupId, 'borrow')
      ? createBorrower(caller, groupId)
      : identifyBorrower(
          caller,
          await loadSchedule(context, itemId, window),
          access,
        );
  return lockSchedule(context, borrower, itemId, window);
}

/** Whether item has a price that its owner group cannot collect. */
export function isPayoutMissing(
  {paymentGateway}: ServiceContext,
  item: LendingItem,
): boolean {
  return Boolean(item.price) && !(item.isPayoutReady && paymentGateway);
}
