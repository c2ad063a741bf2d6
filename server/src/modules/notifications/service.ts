import {
  DAY_MS,
  requireFound,
  type Notification,
  type Page,
  type PageQuery,
  type UnreadCount,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {getLocalPeriod} from '../reservations/service';
import {
  countUnread,
  selectNotificationsByIds,
  selectRecipientPage,
  type NotificationDetails,
} from './readQueries';
import {
  deleteNotificationsBefore,
  insertNotifications,
  markReadUntil,
  type NotificationRequest,
} from './writeQueries';

export type {NotificationRequest};

const MAX_UNREAD_COUNT = 100;
const RETENTION_MS = 90 * DAY_MS;
const DELETION_BATCH_SIZE = 10_000;

/** Stores the notifications in the transaction of context; deliverNotifications then sends email and push. */
export async function sendNotifications(
  {db, actorId, clock}: ServiceContext,
  requests: NotificationRequest[],
): Promise<void> {
  if (requests.length > 0) {
    await insertNotifications(db, {
      actorId,
      now: clock.now(),
      requests: JSON.stringify(requests),
    });
  }
}

export function convertNotification({
  notification,
  reservation,
  ...names
}: NotificationDetails): Notification {
  const {id, kind, reservationId, groupId, waitlistEntry, isRead} =
    notification;
  return {
    id,
    kind,
    reservationId,
    groupId,
    waitlistEntry,
    period: reservation ? getLocalPeriod(reservation) : waitlistEntry,
    itemName: names.itemName ?? waitlistEntry?.itemName ?? '',
    groupName: names.groupName ?? '',
    borrowerName: names.borrowerName ?? '',
    actorName: names.actorName ?? '',
    messageText: names.messageText ?? '',
    isRead,
    createdAt: notification.createdAt.toISOString(),
  };
}

export async function listNotifications(
  {db}: ServiceContext,
  caller: Caller,
  page: PageQuery,
): Promise<Page<Notification>> {
  const rows = await selectRecipientPage(db, caller.actorId, page);
  return buildPage(
    rows,
    page.limit,
    ({notification}) => [notification.createdAt, notification.id],
    convertNotification,
  );
}

export async function getUnreadCount(
  {db}: ServiceContext,
  caller: Caller,
): Promise<UnreadCount> {
  return {unreadCount: await countUnread(db, caller.actorId, MAX_UNREAD_COUNT)};
}

/** Marks notificationId and every older one as read. */
export async function markNotificationsRead(
  {db}: ServiceContext,
  caller: Caller,
  notificationId: string,
): Promise<void> {
  const rows = await selectNotificationsByIds(db, [notificationId]);
  const {notification} = requireFound(
    rows.find(row => row.notification.recipientId === caller.actorId),
    `notificationId ${notificationId}`,
  );
  await markReadUntil(db, caller.actorId, notification.createdAt);
}

export function deleteExpiredNotifications({
  db,
  clock,
}: ServiceContext): Promise<void> {
  return deleteNotificationsBefore(
    db,
    new Date(clock.now().getTime() - RETENTION_MS),
    DELETION_BATCH_SIZE,
  );
}
