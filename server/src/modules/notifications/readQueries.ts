import type {EmailCategory, Locale, PageQuery} from '@lendcrate/domain';
import {and, count, desc, eq, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {buildActorNameSql} from '../auth/actorName';
import {users} from '../auth/tables';
import {groups} from '../groups/tables';
import {items} from '../items/tables';
import {messages} from '../messages/tables';
import {reservations, type ReservationRow} from '../reservations/tables';
import {emailOptOuts, notifications, type NotificationRow} from './tables';

export interface NotificationDetails {
  notification: NotificationRow;
  reservation: Pick<
    ReservationRow,
    'startAt' | 'endAt' | 'isHourly' | 'timeZone'
  > | null;
  itemName: string | null;
  groupName: string | null;
  borrowerName: string | null;
  actorName: string | null;
  messageText: string | null;
  /** Null for a card and for a deleted account. */
  email: string | null;
  locale: Locale | null;
  optOuts: EmailCategory[];
}

/** Newest first. */
function selectDetails(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<NotificationDetails[]> {
  return db
    .select({
      notification: notifications,
      reservation: {
        startAt: reservations.startAt,
        endAt: reservations.endAt,
        isHourly: reservations.isHourly,
        timeZone: reservations.timeZone,
      },
      itemName: items.name,
      groupName: groups.name,
      borrowerName: buildActorNameSql(reservations.borrowerId),
      actorName: buildActorNameSql(notifications.actorId),
      messageText: messages.text,
      email: users.authSubject,
      locale: users.locale,
      optOuts: sql<
        EmailCategory[]
      >`array(select category from ${emailOptOuts} where user_id = ${users.id})`,
    })
    .from(notifications)
    .leftJoin(reservations, eq(reservations.id, notifications.reservationId))
    .leftJoin(items, eq(items.id, reservations.itemId))
    .leftJoin(groups, eq(groups.id, notifications.groupId))
    .leftJoin(messages, eq(messages.id, notifications.messageId))
    .leftJoin(users, eq(users.id, notifications.recipientId))
    .where(condition)
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
}

export function selectRecipientPage(
  db: Database,
  recipientId: string,
  {cursor, limit}: PageQuery,
): Promise<NotificationDetails[]> {
  return selectDetails(
    db,
    and(
      eq(notifications.recipientId, recipientId),
      buildInstantCursorCondition(
        cursor,
        notifications.createdAt,
        notifications.id,
        'desc',
      ),
    ),
    limit + 1,
  );
}

export function selectNotificationsByIds(
  db: Database,
  ids: string[],
): Promise<NotificationDetails[]> {
  return selectDetails(
    db,
    sql`${notifications.id} = any(${sql.param(ids)}::uuid[])`,
    ids.length,
  );
}

export async function countUnread(
  db: Database,
  recipientId: string,
  limit: number,
): Promise<number> {
  const unread = db
    .select({id: notifications.id})
    .from(notifications)
    .where(
      and(
        eq(notifications.recipientId, recipientId),
        not(notifications.isRead),
      ),
    )
    .limit(limit)
    .as('unread');
  const [row] = await db.select({unreadCount: count()}).from(unread);
  return row?.unreadCount ?? 0;
}
