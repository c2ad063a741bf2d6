import {
  CHECKED_OUT_STATUSES,
  UPCOMING_STATUSES,
  type Interval,
  type LendableItem,
  type ReservedInterval,
} from '@lendcrate/domain';
import {eq, sql, type Column, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildEpochMsSql, buildJsonRowSql} from '../../database/jsonRow';
import {definePreparedQuery} from '../../database/preparedQuery';
import {groups} from '../groups/tables';
import {blockedRanges, itemGroups, items} from '../items/tables';
import {buildStatusSql} from './availabilitySql';
import {reservations} from './tables';

/** An item with the settings that it takes from its owner group. */
export interface LendingItem extends LendableItem {
  ownerGroupId: string;
  photoUploadId: string | null;
  qrCode: string;
  allowNonMembers: boolean;
  userReturn: boolean | null;
  archivedAt: Date | null;
  currency: string;
  userReturnDefault: boolean;
  isPayoutReady: boolean;
}

/** Selects a LendingItem from items joined with their owner groups. */
export const lendingItemColumns = {
  id: items.id,
  name: items.name,
  ownerGroupId: items.ownerGroupId,
  photoUploadId: items.photoUploadId,
  qrCode: items.qrCode,
  stock: items.stock,
  maxDays: items.maxDays,
  graceBefore: items.graceBefore,
  graceAfter: items.graceAfter,
  hourly: items.hourly,
  allowNonMembers: items.allowNonMembers,
  price: items.price,
  userReturn: items.userReturn,
  archivedAt: items.archivedAt,
  timeZone: groups.timeZone,
  currency: groups.currency,
  userReturnDefault: groups.userReturnDefault,
  isPayoutReady: groups.isPayoutReady,
};

export interface ScheduleRow {
  item: LendingItem;
  /** The groups that list the item. */
  groupNamesById: Record<string, string>;
  reservations: ReservedInterval[];
  blockedRanges: Interval[];
}

function buildIntervalSql(start: Column, end: Column): SQL {
  return sql`${buildEpochMsSql(start)} as start, ${buildEpochMsSql(end)} as "end"`;
}

function buildJsonArraySql<Row>(query: SQL): SQL<Row[]> {
  return sql<
    Row[]
  >`(select coalesce(json_agg(element), '[]') from (${query}) element)`;
}

const windowStart = sql`${sql.placeholder('windowStart')}::timestamptz`;
const windowEnd = sql`${sql.placeholder('windowEnd')}::timestamptz`;

function buildReservedIntervalsSql(condition: SQL): SQL {
  return sql`
    select ${buildIntervalSql(reservations.startAt, reservations.endAt)}, ${reservations.status}, sum(${reservations.qty}) as qty
    from ${reservations}
    where ${reservations.itemId} = ${items.id} and ${condition}
      and ${reservations.id} is distinct from ${sql.placeholder('excludedId')}
    group by ${reservations.endAt}, ${reservations.startAt}, ${reservations.status}`;
}

// The extra day covers a calendar day that is longer than 24 hours.
const upcomingInWindow = sql`${buildStatusSql(UPCOMING_STATUSES)}
  and ${reservations.endAt} > ${windowStart} - make_interval(days => ${items.graceAfter} + 1)
  and ${reservations.startAt} < ${windowEnd} + make_interval(days => ${items.graceBefore} + 1)`;

const selectSchedule = definePreparedQuery('select_item_schedule', db =>
  db
    .select({
      item: buildJsonRowSql(lendingItemColumns),
      groupNamesById: sql<Record<string, string>>`(
        select coalesce(json_object_agg(listing_group.id, listing_group.name), '{}')
        from ${itemGroups} join ${groups} listing_group on listing_group.id = ${itemGroups.groupId}
        where ${itemGroups.itemId} = ${items.id})`,
      reservations: buildJsonArraySql<ReservedInterval>(sql`
        ${buildReservedIntervalsSql(upcomingInWindow)}
        union all ${buildReservedIntervalsSql(buildStatusSql(CHECKED_OUT_STATUSES))}`),
      blockedRanges: buildJsonArraySql<Interval>(sql`
        select ${buildIntervalSql(blockedRanges.startAt, blockedRanges.endAt)} from ${blockedRanges}
        where ${blockedRanges.itemId} = ${items.id}
          and ${blockedRanges.endAt} > ${windowStart} and ${blockedRanges.startAt} < ${windowEnd}`),
    })
    .from(items)
    .innerJoin(groups, eq(groups.id, items.ownerGroupId))
    .where(eq(items.id, sql.placeholder('itemId'))),
);

/** Reads, in one snapshot, the item, its checked-out units and whatever else can affect window. */
export async function findSchedule(
  db: Database,
  itemId: string,
  window: Interval,
  excludedId: string | null,
): Promise<ScheduleRow | undefined> {
  const [row] = await selectSchedule(db, {
    itemId,
    excludedId,
    windowStart: new Date(window.start),
    windowEnd: new Date(window.end),
  });
  return row;
}
