import {and, eq, gt, inArray} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {blockedRanges, items, type BlockedRangeRow} from './tables';

/** The item's ranges that end after now, by start. */
export function selectCurrentBlockedRanges(
  db: Database,
  itemId: string,
  now: Date,
): Promise<BlockedRangeRow[]> {
  return db
    .select()
    .from(blockedRanges)
    .where(and(eq(blockedRanges.itemId, itemId), gt(blockedRanges.endAt, now)))
    .orderBy(blockedRanges.startAt, blockedRanges.endAt);
}

export async function hasCurrentBlockedRanges(
  db: Database,
  ownerGroupId: string,
  now: Date,
): Promise<boolean> {
  const rows = await db
    .select({id: blockedRanges.id})
    .from(blockedRanges)
    .innerJoin(items, eq(items.id, blockedRanges.itemId))
    .where(
      and(eq(items.ownerGroupId, ownerGroupId), gt(blockedRanges.endAt, now)),
    )
    .limit(1);
  return rows.length > 0;
}

export function insertBlockedRanges(
  db: Database,
  rows: Omit<BlockedRangeRow, 'id'>[],
): Promise<BlockedRangeRow[]> {
  return db.insert(blockedRanges).values(rows).returning();
}

export function deleteBlockedRanges(
  db: Database,
  itemId: string,
  rangeIds: string[],
): Promise<BlockedRangeRow[]> {
  return db
    .delete(blockedRanges)
    .where(
      and(
        eq(blockedRanges.itemId, itemId),
        inArray(blockedRanges.id, rangeIds),
      ),
    )
    .returning();
}
