import {
  CHECKED_OUT_STATUSES,
  OPEN_STATUSES,
  type Interval,
} from '@lendcrate/domain';
import {
  and,
  eq,
  gt,
  inArray,
  lt,
  ne,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {buildActorNameSql} from '../auth/actorName';
import {groups, memberships} from '../groups/tables';
import {itemGroups, items} from '../items/tables';
import {buildStatusSql} from './availabilitySql';
import {lendingItemColumns, type LendingItem} from './scheduleQueries';
import {reservations, type ReservationRow} from './tables';

const MAX_UNPAGED_ROWS = 100;

export interface ReservationDetails {
  reservation: ReservationRow;
  item: LendingItem;
  groupName: string;
  borrowerName: string;
}

/** A borrower's reservations, or those that a group's admins manage. */
export type ReservationScope = {borrowerId: string} | {groupId: string};

const reservationGroups = alias(groups, 'reservation_groups');

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the builder's type.
export function selectDetails(db: Database) {
  return db
    .select({
      reservation: reservations,
      item: lendingItemColumns,
      groupName: reservationGroups.name,
      borrowerName: buildActorNameSql(reservations.borrowerId),
    })
    .from(reservations)
    .innerJoin(items, eq(items.id, reservations.itemId))
    .innerJoin(groups, eq(groups.id, reservations.ownerGroupId))
    .innerJoin(
      reservationGroups,
      eq(reservationGroups.id, reservations.groupId),
    );
}

/** Disjoint conditions, each of which matches one index. */
export function listScopeConditions(scope: ReservationScope): SQL[] {
  return 'borrowerId' in scope
    ? [eq(reservations.borrowerId, scope.borrowerId)]
    : [
        eq(reservations.groupId, scope.groupId),
        sql`(${eq(reservations.ownerGroupId, scope.groupId)} and ${ne(reservations.ownerGroupId, reservations.groupId)})`,
      ];
}

const selectDetailsById = definePreparedQuery('select_reservation', db =>
  selectDetails(db).where(
    eq(reservations.id, sql.placeholder('reservationId')),
  ),
);

export async function findReservationDetails(
  db: Database,
  reservationId: string,
): Promise<ReservationDetails | undefined> {
  const [details] = await selectDetailsById(db, {reservationId});
  return details;
}

/** In item id order, which is the lock order. */
export function listBatchDetails(
  db: Database,
  batchId: string,
): Promise<ReservationDetails[]> {
  return selectDetails(db)
    .where(eq(reservations.batchId, batchId))
    .orderBy(reservations.itemId);
}

export function listOpenDetails(
  db: Database,
  itemIds: string[],
): Promise<ReservationDetails[]> {
  return selectDetails(db)
    .where(
      and(
        sql`${reservations.itemId} = any(${sql.param(itemIds)}::uuid[])`,
        buildStatusSql(OPEN_STATUSES),
      ),
    )
    .orderBy(reservations.startAt, reservations.id);
}

function listFirstOpenDetails(
  db: Database,
  ...conditions: (SQL | undefined)[]
): Promise<ReservationDetails[]> {
  return selectDetails(db)
    .where(and(buildStatusSql(OPEN_STATUSES), ...conditions))
    .orderBy(reservations.startAt, reservations.id)
    .limit(MAX_UNPAGED_ROWS);
}

export function listBorrowerItemDetails(
  db: Database,
  borrowerId: string,
  itemId: string,
): Promise<ReservationDetails[]> {
  return listFirstOpenDetails(
    db,
    eq(reservations.itemId, itemId),
    eq(reservations.borrowerId, borrowerId),
  );
}

/** A late loan is listed on each day that has begun. */
export function listDayDetails(
  db: Database,
  itemId: string,
  day: Interval,
  now: number,
): Promise<ReservationDetails[]> {
  return listFirstOpenDetails(
    db,
    eq(reservations.itemId, itemId),
    lt(reservations.startAt, new Date(day.end)),
    or(
      gt(reservations.endAt, new Date(day.start)),
      day.start <= now ? buildStatusSql(CHECKED_OUT_STATUSES) : undefined,
    ),
  );
}

export function listCheckedOutDetails(
  db: Database,
  groupId: string,
  itemIds: string[],
): Promise<ReservationDetails[]> {
  return listFirstOpenDetails(
    db,
    inArray(reservations.itemId, itemIds),
    buildStatusSql(CHECKED_OUT_STATUSES),
    or(...listScopeConditions({groupId})),
  );
}

/** The group's items that have code as their qrCode, or isbn13 as their ISBN. */
export function listItemsByCode(
  db: Database,
  groupId: string,
  code: {qrCode: string} | {isbn13: string},
): Promise<{id: string; name: string}[]> {
  return db
    .select({id: items.id, name: items.name})
    .from(items)
    .innerJoin(itemGroups, eq(itemGroups.itemId, items.id))
    .where(
      and(
        eq(itemGroups.groupId, groupId),
        'qrCode' in code
          ? eq(items.qrCode, code.qrCode)
          : eq(itemGroups.isbn13, code.isbn13),
      ),
    )
    .limit(MAX_UNPAGED_ROWS);
}

export async function findActiveMember(
  db: Database,
  groupId: string,
  membershipId: string,
): Promise<{userId: string | null; name: string} | undefined> {
  const [member] = await db
    .select({
      userId: memberships.userId,
      name: buildActorNameSql(
        sql`coalesce(${memberships.userId}, ${memberships.id})`,
      ),
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.id, membershipId),
        eq(memberships.groupId, groupId),
        not(memberships.revoked),
      ),
    );
  return member;
}
