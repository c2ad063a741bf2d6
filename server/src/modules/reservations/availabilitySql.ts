import {
  CHECKED_OUT_STATUSES,
  OPEN_STATUSES,
  type ReservationStatus,
} from '@lendcrate/domain';
import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import {blockedRanges, items} from '../items/tables';
import {formatStatusList, reservations} from './tables';

export function buildStatusSql(statuses: readonly ReservationStatus[]): SQL {
  return sql`${reservations.status} in ${formatStatusList(statuses)}`;
}

/**
 * The SQL form of getAvailableQtyNow, for a query over the items table.
 * A checked-out unit counts whatever its end: a late one counts through today.
 */
export function buildAvailableQtySql({
  now,
}: {
  now: Date | Placeholder;
}): SQL<number> {
  const instant = sql`${now}::timestamptz`;
  const isBlocked = sql`exists (
    select from ${blockedRanges}
    where ${blockedRanges.itemId} = ${items.id}
      and ${blockedRanges.startAt} <= ${instant} and ${blockedRanges.endAt} > ${instant})`;
  const reservedQty = sql`(
    select coalesce(sum(${reservations.qty}), 0) from ${reservations}
    where ${reservations.itemId} = ${items.id} and ${buildStatusSql(OPEN_STATUSES)}
      and ${reservations.graceStartAt} <= ${instant}
      and (${reservations.graceEndAt} > ${instant} or ${buildStatusSql(CHECKED_OUT_STATUSES)}))`;
  return sql<number>`(case when ${isBlocked} then 0 else greatest(${items.stock} - ${reservedQty}, 0)::integer end)`;
}
