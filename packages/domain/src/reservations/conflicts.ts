import type {Interval} from '../time/types';
import {buildTimeline, getCountedInterval, isOverbooked} from './timeline';
import type {ItemSchedule, ReservedInterval} from './types';

export interface AvailabilityReduction {
  /** The lowered stock. */
  stock?: number;
  /** An added blocked range. */
  blockedRange?: Interval;
}

/** Returns a predicate for the open reservations of schedule that reduction conflicts with. */
export function createConflictPredicate(
  schedule: ItemSchedule,
  {stock, blockedRange}: AvailabilityReduction,
): (reservation: ReservedInterval) => boolean {
  // Grace days only space out new requests: without them, a shortage is a unit that a borrower cannot have.
  const reduced = {
    ...schedule,
    item: {
      ...schedule.item,
      stock: stock ?? Infinity,
      graceBefore: 0,
      graceAfter: 0,
    },
  };
  const timeline = buildTimeline(reduced);
  return reservation => {
    // Its borrower has handed the item back, so the change takes nothing from them.
    if (reservation.status === 'returned_pending') {
      return false;
    }
    const counted = getCountedInterval(reservation, reduced);
    const start = Math.max(counted.start, schedule.now);
    const {end} = counted;
    const isBlocked =
      blockedRange !== undefined &&
      start < blockedRange.end &&
      blockedRange.start < end;
    return start < end && (isBlocked || isOverbooked(timeline, {start, end}));
  };
}
