import type {PageQuery} from '@lendcrate/domain';
import {and, asc, eq, isNull, not, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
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
  {cursor, limit, groupId}: PageQuery & {groupId?: string},
): Promise<JoinedGroupRow[]> {
  return db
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
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(
      and(
        sql`coalesce(${memberships.userId}, ${memberships.id}) = ${actorId}`,
        not(memberships.revoked),
        groupId ? eq(groups.id, groupId) : undefined,
        buildInstantCursorCondition(
          cursor,
          memberships.createdAt,
          memberships.id,
          'asc',
        ),
      ),
    )
    .orderBy(asc(memberships.createdAt), asc(memberships.id))
    .limit(limit + 1);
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
