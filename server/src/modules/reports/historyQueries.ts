import type {ReservationStatus} from '@lendcrate/domain';
import {and, asc, eq, ne, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildActorNameSql} from '../auth/actorName';
import {items} from '../items/tables';
import {reservations, type ReservationRow} from '../reservations/tables';

/** One range of an index on reservations. */
export interface HistorySection {
  groupId: string;
  status: ReservationStatus;
  /** True for the group's items that were reserved through another group. */
  isShared: boolean;
}

export interface HistoryRow {
  reservation: ReservationRow;
  itemName: string;
  borrowerName: string;
}

export function selectHistoryBatch(
  db: Database,
  {groupId, status, isShared}: HistorySection,
  after: ReservationRow | undefined,
  limit: number,
): Promise<HistoryRow[]> {
  return db
    .select({
      reservation: reservations,
      itemName: items.name,
      borrowerName: buildActorNameSql(reservations.borrowerId),
    })
    .from(reservations)
    .innerJoin(items, eq(items.id, reservations.itemId))
    .where(
      and(
        isShared
          ? and(
              eq(reservations.ownerGroupId, groupId),
              ne(reservations.ownerGroupId, reservations.groupId),
            )
          : eq(reservations.groupId, groupId),
        eq(reservations.status, status),
        after &&
          sql`(${reservations.sortAt}, ${reservations.id}) > (${after.sortAt}::timestamptz, ${after.id}::uuid)`,
      ),
    )
    .orderBy(asc(reservations.sortAt), asc(reservations.id))
    .limit(limit);
}
