import type {PageQuery} from '@lendcrate/domain';
import {and, eq, isNull, not, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {groups, memberships, type GroupRow, type MembershipRow} from './tables';

export type GroupLockStrength = 'update' | 'no key update' | 'key share';

export interface JoinedGroupRow {
  group: GroupRow;
  membership: Pick<MembershipRow, 'id' | 'role' | 'createdAt'>;
  memberCount: number;
}

/** The groups of actorId, in the order of joining. */
export function selectJoinedGroups(
  db: Database,
  actorId: string,
  {groupId, ...page}: PageQuery & {groupId?: string},
): Promise<JoinedGroupRow[]> {
  const query = db
    .select({
      group: groups,
      membership: {
        id: memberships.id,
        role: memberships.role,
        createdAt: memberships.createdAt,
      },
      memberCount: sql<number>`(select count(*)::int from memberships active where active.group_id = ${groups.id} and not active.revoked)`,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId));
  return selectInstantPage(
    query,
    and(
      sql`coalesce(${memberships.userId}, ${memberships.id}) = ${actorId}`,
      not(memberships.revoked),
      groupId ? eq(groups.id, groupId) : undefined,
    ),
    page,
    [memberships.createdAt, memberships.id, 'asc'],
  );
}

export async function selectGroup(
  db: Database,
  groupId: string,
  lockStrength?: GroupLockStrength,
): Promise<GroupRow | undefined> {
  const query = db
    .select()
    .from(groups)
    .where(and(eq(groups.id, groupId), isNull(groups.deletedAt)));
  const [group] = await (lockStrength ? query.for(lockStrength) : query);
  return group;
}

export async function insertGroup(
  db: Database,
  group: typeof groups.$inferInsert,
): Promise<void> {
  await db.insert(groups).values(group);
}

export async function updateGroupRow(
  db: Database,
  groupId: string,
  values: Partial<GroupRow>,
): Promise<void> {
  await db.update(groups).set(values).where(eq(groups.id, groupId));
}
