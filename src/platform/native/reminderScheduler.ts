import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {
  LocalReminder,
  ReminderPermission,
  ReminderScheduler,
} from '../types';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'device.isNotificationPermissionRequested';
const isAndroid = Platform.OS === 'android';

const pressListeners = new Set<(reservationId: string) => void>();
let undeliveredReservationId: string | null = null;

function readReminder(notification?: Notification): LocalReminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

/** Notifee renders title and body as HTML on Android. */
function escapeMarkup(text: string): string {
  return isAndroid
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function deliverPress(): void {
  const reservationId = undeliveredReservationId;
  if (reservationId && pressListeners.size > 0) {
    undeliveredReservationId = null;
    pressListeners.forEach(listener => listener(reservationId));
  }
}

function recordPress(notification?: Notification): void {
  undeliveredReservationId =
    readReminder(notification)?.reservationId ?? undeliveredReservationId;
  deliverPress();
}

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    recordPress(detail.notification);
  }
}

/** Called by index.js: notifee delivers events before, or without, a mounted App. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

async function getPermission(): Promise<ReminderPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  const wasRequested = isAndroid
    ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
    : authorizationStatus === AuthorizationStatus.DENIED;
  return wasRequested ? 'denied' : 'undetermined';
}

export const reminderScheduler: ReminderScheduler = {
  maxPendingCount: isAndroid ? 50 : 64,
  getPermission,
  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermission();
  },
  async listPendingReminders() {
    const entries = await notifee.getTriggerNotifications();
    return entries.flatMap(
      ({notification}) => readReminder(notification) ?? [],
    );
  },
  async scheduleReminder(reminder, channelName) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id: reminder.id,
        title: escapeMarkup(reminder.title),
        body: escapeMarkup(reminder.body),
        data: {reminder: JSON.stringify(reminder)},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.alertAtMs,
        // This inexact type fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },
  cancelReminder: id => notifee.cancelNotification(id),
  async cancelAllReminders() {
    undeliveredReservationId = null;
    await notifee.cancelAllNotifications();
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    if (isAndroid) {
      // iOS reports the press that launched the app as a foreground event instead.
      void notifee
        .getInitialNotification()
        .then(initial => recordPress(initial?.notification));
    } else {
      deliverPress();
    }
    return () => {
      pressListeners.delete(listener);
    };
  },
};
