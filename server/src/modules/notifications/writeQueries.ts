import type {NotificationKind, WaitlistEntry} from '@lendcrate/domain';
import {and, eq, inArray, lt, lte, not, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {pipelineWrite} from '../../database/pipelining';
import {definePreparedQuery} from '../../database/preparedQuery';
import {notifications} from './tables';

export interface NotificationRequest {
  kind: NotificationKind;
  recipientId?: string;
  /** The admins of these groups are notified, each once. */
  adminGroupIds?: string[];
  reservationId?: string;
  messageId?: string;
  waitlistEntry?: WaitlistEntry;
}

/** requests is a JSON array of NotificationRequest. actorId is never a recipient. The select list follows the table's column order. */
export const insertNotifications = pipelineWrite(
  definePreparedQuery('insert_notifications', db =>
    db.insert(notifications).select(sql`
    select gen_random_uuid(), recipient.id, request.kind, ${sql.placeholder('actorId')}::uuid, recipient.group_id,
      request."reservationId", request."messageId", request."waitlistEntry", false, false, ${sql.placeholder('now')}::timestamptz
    from json_to_recordset(${sql.placeholder('requests')}::json) as request(
      kind text, "recipientId" uuid, "adminGroupIds" uuid[], "reservationId" uuid, "messageId" uuid, "waitlistEntry" jsonb
    )
    cross join lateral (
      select distinct on (id) id, group_id from (
        select request."recipientId" as id, null::uuid as group_id
        union all
        select user_id, group_id from memberships
        where group_id = any(request."adminGroupIds") and role = 'admin' and not revoked
      ) candidate
      where id is not null and id is distinct from ${sql.placeholder('actorId')}::uuid
      order by id, group_id nulls first
    ) recipient`),
  ),
);

/** Ordered by recipient, so that a batch boundary splits at most one recipient's email. */
export async function claimUndeliveredIds(
  db: Database,
  limit: number,
): Promise<string[]> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('deliver notifications'))`,
  );
  const pendingIds = db
    .select({id: notifications.id})
    .from(notifications)
    .where(not(notifications.isDelivered))
    .orderBy(notifications.recipientId)
    .limit(limit);
  const rows = await db
    .update(notifications)
    .set({isDelivered: true})
    .where(sql`${notifications.id} = any(array(${pendingIds}))`)
    .returning({id: notifications.id});
  return rows.map(row => row.id);
}

export async function markReadUntil(
  db: Database,
  recipientId: string,
  createdAt: Date,
): Promise<void> {
  await db
    .update(notifications)
    .set({isRead: true})
    .where(
      and(
        eq(notifications.recipientId, recipientId),
        not(notifications.isRead),
        lte(notifications.createdAt, createdAt),
      ),
    );
}

export async function deleteRecipientNotifications(
  db: Database,
  recipientId: string,
  groupId?: string,
): Promise<void> {
  await db
    .delete(notifications)
    .where(
      and(
        eq(notifications.recipientId, recipientId),
        groupId ? eq(notifications.groupId, groupId) : undefined,
      ),
    );
}

export async function deleteNotificationsBefore(
  db: Database,
  createdAt: Date,
  limit: number,
): Promise<void> {
  const expiredIds = db
    .select({id: notifications.id})
    .from(notifications)
    .where(lt(notifications.createdAt, createdAt))
    .limit(limit);
  await db.delete(notifications).where(inArray(notifications.id, expiredIds));
}
