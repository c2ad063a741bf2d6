import {
  DomainError,
  getDayInterval,
  getDayPeriod,
  ITEM_LIMITS,
  createFieldError,
  requireFound,
  type BlockedDates,
  type BlockedRange,
  type BlockedRangeInput,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {
  checkReservationConflicts,
  type ItemReduction,
} from '../reservations/conflictService';
import {lockItem, type ItemWithGroups} from './access';
import * as queries from './blockedRangeQueries';
import {publishItemChanges} from './changeEvents';
import type {BlockedRangeRow} from './tables';

function convertBlockedRange(
  {id, itemId, startAt, endAt}: BlockedRangeRow,
  timeZone: string,
): BlockedRange {
  return {
    id,
    itemId,
    start: startAt.toISOString(),
    end: endAt.toISOString(),
    ...getDayPeriod({start: startAt.getTime(), end: endAt.getTime()}, timeZone),
  };
}

function findByDates<Range extends BlockedDates>(
  ranges: readonly Range[],
  {startDate, endDate}: BlockedDates,
): Range | undefined {
  return ranges.find(
    range => range.startDate === startDate && range.endDate === endDate,
  );
}

function buildReduction(
  item: ItemWithGroups,
  dates: BlockedDates,
): ItemReduction {
  return {item, blockedRange: getDayInterval(dates, item.timeZone)};
}

/** The ranges that have not ended. */
export async function listBlockedRanges(
  {db, clock}: ServiceContext,
  item: ItemWithGroups,
): Promise<BlockedRange[]> {
  const rows = await queries.selectCurrentBlockedRanges(
    db,
    item.id,
    clock.now(),
  );
  return rows.map(row => convertBlockedRange(row, item.timeZone));
}

async function publishRanges(
  context: ServiceContext,
  item: ItemWithGroups,
  action: 'blocked' | 'unblocked',
  rows: BlockedRangeRow[],
): Promise<BlockedRange[]> {
  const ranges = rows.map(row => convertBlockedRange(row, item.timeZone));
  await publishItemChanges(
    context,
    item,
    ranges.map(({startDate, endDate}) => ({
      action,
      dateRange: {startDate, endDate},
    })),
  );
  return ranges;
}

async function insertRanges(
  context: ServiceContext,
  item: ItemWithGroups,
  dateRanges: BlockedDates[],
): Promise<BlockedRange[]> {
  const intervals = dateRanges.map(dates =>
    getDayInterval(dates, item.timeZone),
  );
  // A time zone can skip a whole day, as Pacific/Apia did on 2011-12-30.
  if (intervals.some(({start, end}) => start >= end)) {
    throw createFieldError(
      'startDate',
      'invalid',
      `startDate does not exist in timeZone ${item.timeZone}`,
    );
  }
  const rows = await queries.insertBlockedRanges(
    context.db,
    intervals.map(({start, end}) => ({
      itemId: item.id,
      startAt: new Date(start),
      endAt: new Date(end),
    })),
  );
  return publishRanges(context, item, 'blocked', rows);
}

async function deleteRanges(
  context: ServiceContext,
  item: ItemWithGroups,
  rangeIds: string[],
): Promise<BlockedRange[]> {
  const rows = await queries.deleteBlockedRanges(context.db, item.id, rangeIds);
  return publishRanges(context, item, 'unblocked', rows);
}

/** Checks no permission. Repeating a range returns the existing one. */
export async function addBlockedRange(
  context: ServiceContext,
  itemId: string,
  {confirmConflicts, ...dates}: BlockedRangeInput,
): Promise<BlockedRange> {
  const item = await lockItem(context, itemId);
  const currentRanges = await listBlockedRanges(context, item);
  const existingRange = findByDates(currentRanges, dates);
  if (existingRange) {
    return existingRange;
  }
  const maximum = ITEM_LIMITS.blockedRangeCount;
  if (currentRanges.length >= maximum) {
    throw new DomainError(
      'blocked_range_limit_reached',
      `itemId ${itemId} already has ${maximum} blocked ranges`,
      {details: {maximum}},
    );
  }
  const [range] = await insertRanges(context, item, [dates]);
  await checkReservationConflicts(
    context,
    [buildReduction(item, dates)],
    confirmConflicts,
  );
  return range!;
}

/** Call with item locked. */
export async function removeBlockedRange(
  context: ServiceContext,
  item: ItemWithGroups,
  rangeId: string,
): Promise<void> {
  const [range] = await deleteRanges(context, item, [rangeId]);
  requireFound(range, `rangeId ${rangeId}`);
}

/**
 * Makes dateRanges the item's current ranges. Call with item locked, and check
 * the returned additions for conflicts.
 */
export async function replaceBlockedRanges(
  context: ServiceContext,
  item: ItemWithGroups,
  dateRanges: BlockedDates[],
): Promise<ItemReduction[]> {
  const currentRanges = await listBlockedRanges(context, item);
  const removedRanges = currentRanges.filter(
    range => !findByDates(dateRanges, range),
  );
  const addedDates = dateRanges.filter(
    dates =>
      findByDates(dateRanges, dates) === dates &&
      !findByDates(currentRanges, dates),
  );
  if (removedRanges.length > 0) {
    await deleteRanges(
      context,
      item,
      removedRanges.map(({id}) => id),
    );
  }
  if (addedDates.length > 0) {
    await insertRanges(context, item, addedDates);
  }
  return addedDates.map(dates => buildReduction(item, dates));
}
