import type {PageQuery, Role} from '@lendcrate/domain';
import {and, asc, eq, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {users} from '../auth/tables';
import {memberships, type MembershipRow} from './tables';

export type NewMembership = typeof memberships.$inferInsert;
export type MemberRow = Pick<
  MembershipRow,
  'id' | 'userId' | 'role' | 'createdAt'
> & {displayName: string};

interface MembershipFilter {
  id?: string;
  groupId?: string;
  userId?: string;
  role?: Role;
}

function buildActiveCondition({
  id,
  groupId,
  userId,
  role,
}: MembershipFilter): SQL | undefined {
  return and(
    not(memberships.revoked),
    id === undefined ? undefined : eq(memberships.id, id),
    groupId === undefined ? undefined : eq(memberships.groupId, groupId),
    userId === undefined ? undefined : eq(memberships.userId, userId),
    role === undefined ? undefined : eq(memberships.role, role),
  );
}

/** Ordered by groupId, the order in which groups are locked. */
export function selectActiveMemberships(
  db: Database,
  filter: MembershipFilter,
): Promise<MembershipRow[]> {
  return db
    .select()
    .from(memberships)
    .where(buildActiveCondition(filter))
    .orderBy(asc(memberships.groupId));
}

export async function countActiveMemberships(
  db: Database,
  filter: MembershipFilter,
): Promise<number> {
  return db.$count(memberships, buildActiveCondition(filter));
}

export function selectMembers(
  db: Database,
  filter: MembershipFilter,
  page: PageQuery,
): Promise<MemberRow[]> {
  const query = db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      role: memberships.role,
      createdAt: memberships.createdAt,
      displayName: sql<string>`coalesce(${users.displayName}, ${memberships.cardLabel})`,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId));
  return selectInstantPage(query, buildActiveCondition(filter), page, [
    memberships.createdAt,
    memberships.id,
    'asc',
  ]);
}

/** A returning user gets their earlier row back, with the new role. */
export function upsertMemberships(
  db: Database,
  rows: NewMembership[],
): Promise<MembershipRow[]> {
  return db
    .insert(memberships)
    .values(rows)
    .onConflictDoUpdate({
      target: [memberships.userId, memberships.groupId],
      set: {
        revoked: false,
        role: sql`excluded.role`,
        createdAt: sql`excluded.created_at`,
      },
    })
    .returning();
}

export function updateActiveMemberships(
  db: Database,
  filter: {id: string} | {groupId: string},
  values: Partial<MembershipRow>,
): Promise<MembershipRow[]> {
  return db
    .update(memberships)
    .set(values)
    .where(buildActiveCondition(filter))
    .returning();
}
