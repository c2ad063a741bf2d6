import {
  EMAIL_CATEGORIES,
  NOTIFICATION_KINDS,
  type WaitlistEntry,
} from '@lendcrate/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';

/** The in-app list and, until isDelivered, the outbox for email and push. Names are joined when read. */
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    /** A user id, or the membership id of a card. */
    recipientId: uuid().notNull(),
    kind: text({enum: NOTIFICATION_KINDS}).notNull(),
    actorId: uuid(),
    /** Set when the recipient is notified as an admin of this group. */
    groupId: uuid(),
    reservationId: uuid(),
    messageId: uuid(),
    waitlistEntry: jsonb().$type<WaitlistEntry>(),
    isRead: boolean().notNull().default(false),
    isDelivered: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    index('notifications_recipient').on(
      table.recipientId,
      table.createdAt,
      table.id,
    ),
    index('notifications_unread')
      .on(table.recipientId)
      .where(sql`not is_read`),
    index('notifications_undelivered')
      .on(table.recipientId)
      .where(sql`not is_delivered`),
    index('notifications_created').on(table.createdAt),
  ],
);

export const emailOptOuts = pgTable(
  'email_opt_outs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    category: text({enum: EMAIL_CATEGORIES}).notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.category]})],
);

export type NotificationRow = typeof notifications.$inferSelect;
