import type {
  EmailSettingInput,
  EmailSettings,
  Notification,
  Page,
  ReminderAlert,
  UnreadCount,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';
import {httpClient} from './httpClient';

export function fetchNotifications(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Notification>> {
  return apiClient.get('/notifications', {params: {cursor}, signal});
}

export function fetchUnreadCount(signal: AbortSignal): Promise<UnreadCount> {
  return apiClient.get('/notifications/unread-count', {signal});
}

export function markNotificationsRead(newestId: string): Promise<void> {
  return apiClient.post(`/notifications/${newestId}/read`);
}

export function fetchEmailSettings(
  signal: AbortSignal,
): Promise<EmailSettings> {
  return apiClient.get('/email-settings', {signal});
}

export function updateEmailSetting(
  input: EmailSettingInput,
): Promise<EmailSettings> {
  return apiClient.patch('/email-settings', input);
}

/** Works without a session. */
export async function redeemUnsubscribeToken(
  token: string,
): Promise<EmailSettingInput> {
  const {data} = await httpClient.post<EmailSettingInput>(
    '/email-settings/unsubscribe',
    {},
    {params: {token}},
  );
  return data;
}

export function fetchReminderAlerts(
  signal: AbortSignal,
): Promise<Page<ReminderAlert>> {
  return apiClient.get('/reminders', {signal});
}
