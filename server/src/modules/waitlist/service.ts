import {
  checkDateLimits,
  createRefusal,
  DomainError,
  getDayEnd,
  getInterval,
  isAvailable,
  isHourlyPeriod,
  MAX_WAITLIST_ENTRIES,
  MINUTE_MS,
  parsePeriod,
  SLOT_MINUTES,
  type Page,
  type QuoteInput,
  type WaitlistEntry,
  type WaitlistQuery,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {requireUnarchivedItem} from '../reservations/creationService';
import {
  getPeriodWindow,
  lockVisibleSchedule,
} from '../reservations/scheduleService';
import {getLocalPeriod} from '../reservations/service';
import * as queries from './queries';

export function convertToEntry({
  entry,
  item,
}: queries.WaitlistEntryDetails): WaitlistEntry {
  return {
    id: entry.id,
    itemId: entry.itemId,
    itemName: item.name,
    groupId: entry.groupId,
    qrCode: entry.borrowerMembershipId ? null : item.qrCode,
    qty: entry.qty,
    ...getLocalPeriod(entry),
  };
}

/** Takes the item's lock, so a concurrent cancellation either precedes the check or finds the entry. */
export async function createWaitlistEntry(
  context: ServiceContext,
  caller: Caller,
  input: QuoteInput,
): Promise<WaitlistEntry> {
  const {qty} = input;
  const period = parsePeriod(input);
  const schedule = await lockVisibleSchedule(
    context,
    caller,
    input,
    getPeriodWindow(period),
  );
  const {item, borrower, now} = schedule;
  requireUnarchivedItem(item);
  checkDateLimits(item, period, now);
  const interval = getInterval(period, item.timeZone);
  if (isAvailable(schedule, interval, qty)) {
    throw createRefusal(
      item,
      'already_available',
      `qty ${qty} is available in the period`,
    );
  }
  const entry = await queries.upsertEntry(context.db, {
    itemId: item.id,
    groupId: borrower.groupId,
    borrowerId: borrower.id,
    borrowerMembershipId: borrower.membershipId,
    qty,
    startAt: new Date(interval.start),
    endAt: new Date(interval.end),
    isHourly: isHourlyPeriod(period),
    timeZone: item.timeZone,
    expiresAt: new Date(
      isHourlyPeriod(period)
        ? interval.start + SLOT_MINUTES * MINUTE_MS
        : getDayEnd(period.startDate, item.timeZone),
    ),
  });
  const entryCount = await queries.countBorrowerEntries(
    context.db,
    borrower.id,
  );
  if (entryCount > MAX_WAITLIST_ENTRIES) {
    throw new DomainError(
      'waitlist_limit_reached',
      `entryCount ${entryCount} exceeds ${MAX_WAITLIST_ENTRIES}`,
      {details: {maximum: MAX_WAITLIST_ENTRIES}},
    );
  }
  return convertToEntry({entry, item});
}

export async function listWaitlistEntries(
  context: ServiceContext,
  caller: Caller,
  query: WaitlistQuery,
): Promise<Page<WaitlistEntry>> {
  const rows = await queries.listBorrowerEntries(
    context.db,
    caller.actorId,
    query,
  );
  return buildPage(
    rows,
    query.limit,
    ({entry}) => [entry.startAt, entry.id],
    convertToEntry,
  );
}

export async function deleteWaitlistEntry(
  context: ServiceContext,
  caller: Caller,
  entryId: string,
): Promise<void> {
  if (
    (await queries.deleteEntries(context.db, {
      id: entryId,
      borrowerId: caller.actorId,
    })) === 0
  ) {
    throw new DomainError(
      'not_found',
      `waitlistEntryId ${entryId} was not found`,
    );
  }
}
