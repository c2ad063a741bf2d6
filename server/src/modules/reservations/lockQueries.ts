import {eq, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {users} from '../auth/tables';
import {groups, memberships} from '../groups/tables';
import {items} from '../items/tables';
import {reservations} from './tables';

// Lock order: groups, user, membership, then items by id. The item's lock covers its
// reservations. Under READ COMMITTED a statement that waited for a lock keeps its old
// snapshot, so whatever the lock protects must be read by a later statement.

const lockedGroupIds = sql`array(
  select ${groups.id} from ${groups}
  where ${groups.id} = any(array[${items.ownerGroupId}, ${sql.placeholder('groupId')}::uuid]) for key share)`;
const isUserActive = sql`(
  select ${users.authSubject} is not null from ${users} where ${users.id} = ${sql.placeholder('userId')} for share)`;
const isMembershipActive = sql`(
  select not ${memberships.revoked} from ${memberships} where ${memberships.id} = ${sql.placeholder('membershipId')} for share)`;

// PostgreSQL evaluates the select list before it locks the item row.
const selectBorrowerAndItem = definePreparedQuery(
  'lock_borrower_and_item',
  db =>
    db
      .select({
        groupIds: sql`${lockedGroupIds}`,
        isActive: sql<boolean>`coalesce(${isUserActive}, true) and coalesce(${isMembershipActive}, true)`,
      })
      .from(items)
      .where(eq(items.id, sql.placeholder('itemId')))
      .for('no key update'),
);

/**
 * Locks the item, and holds off member removal, account and group deletion and time
 * zone changes until commit. Returns false when the item or the borrower is gone.
 * It must stay one statement, queued synchronously: lockSchedule pipelines its read behind it.
 */
export async function lockBorrowerAndItem(
  db: Database,
  borrower: {
    groupId: string;
    userId: string | null;
    membershipId: string | null;
  },
  itemId: string,
): Promise<boolean> {
  const [row] = await selectBorrowerAndItem(db, {...borrower, itemId});
  return row?.isActive ?? false;
}

const selectReservedItem = definePreparedQuery('lock_reserved_item', db =>
  db
    .select({id: items.id})
    .from(items)
    .innerJoin(reservations, eq(reservations.itemId, items.id))
    .where(eq(reservations.id, sql.placeholder('reservationId')))
    .for('no key update', {of: items}),
);

export async function lockReservedItem(
  db: Database,
  reservationId: string,
): Promise<void> {
  await selectReservedItem(db, {reservationId});
}
