export const REMINDER_KINDS = ['pickup', 'due', 'overdue'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Each has one email switch. */
export const EMAIL_CATEGORIES = [
  'reminders',
  'messages',
  'changes',
  'payments',
  'newReservations',
  'adminTasks',
] as const;
export type EmailCategory = (typeof EMAIL_CATEGORIES)[number];

export const EMAIL_CATEGORIES_BY_KIND = {
  pickup: 'reminders',
  due: 'reminders',
  overdue: 'reminders',
  message: 'messages',
  cancelled: 'changes',
  conflict: 'changes',
  returnRejected: 'changes',
  waitlist: 'changes',
  paid: 'payments',
  refunded: 'payments',
  refundFailed: 'payments',
  payoutAccount: 'payments',
  reserved: 'newReservations',
  borrowed: 'newReservations',
  returnToConfirm: 'adminTasks',
  cardOverdue: 'adminTasks',
  condition: 'adminTasks',
  refundDecision: 'adminTasks',
} as const satisfies Record<string, EmailCategory>;

export type NotificationKind = keyof typeof EMAIL_CATEGORIES_BY_KIND;
export const NOTIFICATION_KINDS = Object.keys(EMAIL_CATEGORIES_BY_KIND) as [
  NotificationKind,
  ...NotificationKind[],
];
