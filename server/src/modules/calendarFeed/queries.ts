import {OPEN_STATUSES} from '@lendcrate/domain';
import {and, desc, eq, gt, inArray, or} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {items} from '../items/tables';
import {reservations, type ReservationRow} from '../reservations/tables';
import {calendarFeeds, type CalendarFeedRow} from './tables';

export async function selectFeed(
  db: Database,
  column: 'userId' | 'tokenHash',
  value: string,
): Promise<CalendarFeedRow | undefined> {
  const [row] = await db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds[column], value));
  return row;
}

export async function upsertFeed(
  db: Database,
  row: CalendarFeedRow,
): Promise<void> {
  await db
    .insert(calendarFeeds)
    .values(row)
    .onConflictDoUpdate({target: calendarFeeds.userId, set: row});
}

export async function deleteFeed(db: Database, userId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}

export function selectFeedLoans(
  db: Database,
  borrowerId: string,
  returnedSince: Date,
  limit: number,
): Promise<{reservation: ReservationRow; itemName: string}[]> {
  return db
    .select({reservation: reservations, itemName: items.name})
    .from(reservations)
    .innerJoin(items, eq(items.id, reservations.itemId))
    .where(
      and(
        eq(reservations.borrowerId, borrowerId),
        or(
          inArray(reservations.status, [...OPEN_STATUSES]),
          and(
            eq(reservations.status, 'returned'),
            gt(reservations.sortAt, returnedSince),
          ),
        ),
      ),
    )
    .orderBy(desc(reservations.sortAt))
    .limit(limit);
}
