import type {ReservationStatus} from '@lendcrate/domain';
import {and, asc, eq, ne, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildJsonRowSql} from '../../database/jsonRow';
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

const historyColumns = {
  id: reservations.id,
  qty: reservations.qty,
  status: reservations.status,
  startAt: reservations.startAt,
  endAt: reservations.endAt,
  isHourly: reservations.isHourly,
  timeZone: reservations.timeZone,
  pickedUpAt: reservations.pickedUpAt,
  returnedAt: reservations.returnedAt,
  cancelReason: reservations.cancelReason,
  fee: reservations.fee,
  currency: reservations.currency,
  conditionNote: reservations.conditionNote,
  sortAt: reservations.sortAt,
};

export interface HistoryRow extends Pick<
  ReservationRow,
  keyof typeof historyColumns
> {
  itemName: string;
  borrowerName: string;
}

const historyRow = buildJsonRowSql({
  ...historyColumns,
  itemName: items.name,
  borrowerName: buildActorNameSql(reservations.borrowerId),
});

export async function selectHistoryBatch(
  db: Database,
  {groupId, status, isShared}: HistorySection,
  after: HistoryRow | undefined,
  limit: number,
): Promise<HistoryRow[]> {
  const results = await db
    .select({row: historyRow})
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
  return results.map(({row}) => row);
}
