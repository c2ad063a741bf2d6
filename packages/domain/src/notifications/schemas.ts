import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common/fieldSchemas';
import {
  localPeriodSchema,
  waitlistEntrySchema,
} from '../reservations/responseSchemas';
import {EMAIL_CATEGORIES, NOTIFICATION_KINDS, REMINDER_KINDS} from './kinds';

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  reservationId: idSchema.nullable(),
  /** Set when the recipient was notified as an admin of this group. */
  groupId: idSchema.nullable(),
  waitlistEntry: waitlistEntrySchema.nullable(),
  period: localPeriodSchema.nullable(),
  /** Each text is empty where it does not apply to kind. */
  itemName: z.string(),
  groupName: z.string(),
  borrowerName: z.string(),
  actorName: z.string(),
  messageText: z.string(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.output<typeof notificationSchema>;

/** The count stops at 100. */
export const unreadCountSchema = z.object({unreadCount: z.int()});
export type UnreadCount = z.output<typeof unreadCountSchema>;

export const emailCategorySchema = z.enum(EMAIL_CATEGORIES);
export const emailSettingsSchema = z.record(emailCategorySchema, z.boolean());
export type EmailSettings = z.output<typeof emailSettingsSchema>;

export const emailSettingInputSchema = z.object({
  category: emailCategorySchema,
  isEnabled: z.boolean(),
});
export type EmailSettingInput = z.output<typeof emailSettingInputSchema>;

export const unsubscribeQuerySchema = z.object({
  token: createTextSchema(1, 200),
});
export const pushTokenSchema = z.object({token: createTextSchema(1, 4096)});

/** An alert that the device schedules for itself. */
export const reminderAlertSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  reservationId: idSchema,
  itemName: z.string(),
  period: localPeriodSchema,
  alertAt: instantSchema,
});
export type ReminderAlert = z.output<typeof reminderAlertSchema>;
