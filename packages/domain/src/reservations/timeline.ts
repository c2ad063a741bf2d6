import {addCalendarDays, getDayEnd, getLocalDate} from '../time/timeZones';
import type {Interval} from '../time/types';
import {CHECKED_OUT_STATUSES, OPEN_STATUSES} from './constants';
import type {ItemSchedule, LendableItem, ReservedInterval} from './types';

interface Segment extends Interval {
  /** stock minus the reserved qty; negative where stock was lowered or a unit is late. */
  remainingQty: number;
  isBlocked: boolean;
}

/** Sorted, adjacent, non-empty segments that cover all time. Every availability answer is read from one. */
export type Timeline = readonly Segment[];

export interface Availability {
  /** The minimum over the interval; 0 when blocked. */
  availableQty: number;
  isBlocked: boolean;
}

export function addGraceDays(
  {start, end}: Interval,
  item: Pick<LendableItem, 'graceBefore' | 'graceAfter' | 'timeZone'>,
): Interval {
  return {
    start: addCalendarDays(start, -item.graceBefore, item.timeZone),
    end: addCalendarDays(end, item.graceAfter, item.timeZone),
  };
}

/** When an open reservation counts against stock. A late unit counts until the end of today. */
export function getCountedInterval(
  reservation: ReservedInterval,
  {item, now}: ItemSchedule,
): Interval {
  const isLate =
    reservation.end <= now && CHECKED_OUT_STATUSES.includes(reservation.status);
  const end = isLate
    ? getDayEnd(getLocalDate(now, item.timeZone), item.timeZone)
    : reservation.end;
  return addGraceDays({start: reservation.start, end}, item);
}

export function buildTimeline(schedule: ItemSchedule): Timeline {
  const changes: {instant: number; qty: number; blockCount: number}[] = [];
  function addChanges(
    {start, end}: Interval,
    qty: number,
    blockCount: number,
  ): void {
    changes.push(
      {instant: start, qty, blockCount},
      {instant: end, qty: -qty, blockCount: -blockCount},
    );
  }
  for (const reservation of schedule.reservations) {
    if (OPEN_STATUSES.includes(reservation.status)) {
      addChanges(getCountedInterval(reservation, schedule), reservation.qty, 0);
    }
  }
  for (const blockedRange of schedule.blockedRanges) {
    addChanges(blockedRange, 0, 1);
  }
  changes.sort((left, right) => left.instant - right.instant);

  const segments: Segment[] = [];
  let start = -Infinity;
  let remainingQty = schedule.item.stock;
  let activeBlockCount = 0;
  for (const change of changes) {
    if (change.instant > start) {
      segments.push({
        start,
        end: change.instant,
        remainingQty,
        isBlocked: activeBlockCount > 0,
      });
      start = change.instant;
    }
    remainingQty -= change.qty;
    activeBlockCount += change.blockCount;
  }
  segments.push({start, end: Infinity, remainingQty, isBlocked: false});
  return segments;
}

/** Binary search for the segment that contains instant. */
function findSegmentIndex(timeline: Timeline, instant: number): number {
  let low = 0;
  let high = timeline.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (instant < (timeline[middle]?.end ?? Infinity)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

function listSegments(timeline: Timeline, {start, end}: Interval): Timeline {
  return timeline.slice(
    findSegmentIndex(timeline, start),
    findSegmentIndex(timeline, end - 1) + 1,
  );
}

export function getAvailability(
  timeline: Timeline,
  interval: Interval,
): Availability {
  let availableQty = Infinity;
  for (const segment of listSegments(timeline, interval)) {
    if (segment.isBlocked) {
      return {availableQty: 0, isBlocked: true};
    }
    availableQty = Math.min(availableQty, segment.remainingQty);
  }
  return {availableQty: Math.max(availableQty, 0), isBlocked: false};
}

/** The first instant of interval at which qty is not available, or interval.end. */
export function findAvailabilityEnd(
  timeline: Timeline,
  interval: Interval,
  qty: number,
): number {
  const shortage = listSegments(timeline, interval).find(
    segment => segment.isBlocked || segment.remainingQty < qty,
  );
  return shortage ? Math.max(shortage.start, interval.start) : interval.end;
}

/** Whether a unit is free at any instant of interval. */
export function hasFreeInstant(
  timeline: Timeline,
  interval: Interval,
): boolean {
  return (
    interval.start < interval.end &&
    listSegments(timeline, interval).some(
      segment => !segment.isBlocked && segment.remainingQty > 0,
    )
  );
}

export function isOverbooked(timeline: Timeline, interval: Interval): boolean {
  return listSegments(timeline, interval).some(
    segment => segment.remainingQty < 0,
  );
}
