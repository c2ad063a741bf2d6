import {OPEN_STATUSES, UPCOMING_STATUSES} from '@lendcrate/domain';
import {and, eq, lte, or, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildStatusSql} from './availabilitySql';
import {listScopeConditions, type ReservationScope} from './queries';
import {reservations} from './tables';

/** In item id order, which is the lock order. */
export function listUpcomingIds(
  db: Database,
  borrowerId: string,
  membershipId: string,
): Promise<{id: string}[]> {
  return db
    .select({id: reservations.id})
    .from(reservations)
    .where(
      and(
        eq(reservations.borrowerId, borrowerId),
        eq(reservations.borrowerMembershipId, membershipId),
        buildStatusSql(UPCOMING_STATUSES),
      ),
    )
    .orderBy(reservations.itemId);
}

export type ExpiringStatus = 'pending_payment' | 'reserved' | 'on_loan';

/** The reservations that are still in status at their payment deadline or their end. */
export async function listExpiredIds(
  db: Database,
  status: ExpiringStatus,
  now: Date,
): Promise<string[]> {
  const deadline =
    status === 'pending_payment'
      ? reservations.paymentDeadline
      : reservations.endAt;
  const rows = await db
    .select({id: reservations.id})
    .from(reservations)
    .where(and(buildStatusSql([status]), lte(deadline, now)))
    .orderBy(deadline);
  return rows.map(row => row.id);
}

/** With itemId, groupId selects only the reservations that were made in that group. */
export type OpenReservationFilter =
  | ReservationScope
  | {itemId: string; groupId?: string}
  | {ownerGroupId: string};

function listFilterConditions(
  filter: OpenReservationFilter,
): (SQL | undefined)[] {
  if ('itemId' in filter) {
    return [
      and(
        eq(reservations.itemId, filter.itemId),
        filter.groupId ? eq(reservations.groupId, filter.groupId) : undefined,
      ),
    ];
  }
  if ('ownerGroupId' in filter) {
    return listScopeConditions({groupId: filter.ownerGroupId}).map(condition =>
      and(condition, eq(reservations.ownerGroupId, filter.ownerGroupId)),
    );
  }
  return listScopeConditions(filter);
}

export async function hasOpenReservations(
  db: Database,
  filter: OpenReservationFilter,
): Promise<boolean> {
  const rows = await db
    .select({id: reservations.id})
    .from(reservations)
    .where(
      and(or(...listFilterConditions(filter)), buildStatusSql(OPEN_STATUSES)),
    )
    .limit(1);
  return rows.length > 0;
}
