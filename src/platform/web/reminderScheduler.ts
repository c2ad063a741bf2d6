import type {ReminderScheduler} from '../types';

/** Browsers have no API for scheduled notifications; their users get reminders by email. */
export const reminderScheduler: ReminderScheduler = {
  maxPendingCount: 0,
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  listPendingReminders: async () => [],
  async scheduleReminder({id}) {
    throw new Error(`Cannot schedule reminder ${id}: maxPendingCount is 0`);
  },
  cancelReminder: async () => {},
  cancelAllReminders: async () => {},
  subscribeToPresses: () => () => {},
};
