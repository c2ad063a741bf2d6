import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// Only the native module is replaced, so notifee's own validators check every argument.
const triggersById = new Map();
let authorizationStatus;
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: async (notification, trigger) =>
    triggersById.set(notification.id, {notification, trigger}),
  getTriggerNotifications: async () => [...triggersById.values()],
  cancelNotification: async id => triggersById.delete(id),
  cancelAllNotificationsWithIds: async ([id]) => triggersById.delete(id),
  cancelAllNotifications: async () => triggersById.clear(),
  getNotificationSettings: async () => ({authorizationStatus}),
  requestPermission: async () => ({
    authorizationStatus: (authorizationStatus = 0),
  }),
  getInitialNotification: jest.fn(async () => null),
};
NativeModules.NotifeeApiModule = nativeModule;

const {
  AlarmType,
  AuthorizationStatus,
  EventType,
} = require('@notifee/react-native');
const {
  registerNotificationHandlers,
  reminderScheduler,
} = require('../../src/platform/native/reminderScheduler');

const reminder = {
  id: 'reservation-1:due',
  reservationId: 'reservation-1',
  title: 'Cable <b> & plug',
  body: 'Due tomorrow',
  alertAtMs: Date.now() + 86_400_000,
};

function emitEvent(type) {
  const {notification} = triggersById.get(reminder.id);
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: {notification},
  });
}

const flushPromises = () => new Promise(setImmediate);

beforeAll(registerNotificationHandlers);
beforeEach(async () => {
  await reminderScheduler.cancelAllReminders();
  await reminderScheduler.scheduleReminder(reminder, 'Reminders');
});

it('lists, replaces and cancels reminders by id', async () => {
  const movedReminder = {
    ...reminder,
    alertAtMs: reminder.alertAtMs + 3_600_000,
  };
  const otherReminder = {...reminder, id: 'reservation-1:overdue'};

  await reminderScheduler.scheduleReminder(movedReminder, 'Reminders');
  await reminderScheduler.scheduleReminder(otherReminder, 'Reminders');
  expect(await reminderScheduler.listPendingReminders()).toEqual([
    movedReminder,
    otherReminder,
  ]);

  await reminderScheduler.cancelReminder(reminder.id);
  expect(await reminderScheduler.listPendingReminders()).toEqual([
    otherReminder,
  ]);

  await reminderScheduler.cancelAllReminders();
  expect(await reminderScheduler.listPendingReminders()).toEqual([]);
});

it('sets an inexact alarm and escapes markup where notifee renders HTML', () => {
  expect(triggersById.get(reminder.id)).toMatchObject({
    notification: {
      title: Platform.select({
        ios: reminder.title,
        android: 'Cable &lt;b> &amp; plug',
      }),
    },
    trigger: {
      timestamp: reminder.alertAtMs,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  });
  expect(reminderScheduler.maxPendingCount).toBe(
    Platform.select({ios: 64, android: 50}),
  );
});

it('distinguishes a permission that was never requested from a denied one', async () => {
  authorizationStatus = Platform.select({
    ios: AuthorizationStatus.NOT_DETERMINED,
    android: AuthorizationStatus.DENIED,
  });
  expect(await reminderScheduler.getPermission()).toBe('undetermined');
  expect(await reminderScheduler.requestPermission()).toBe('denied');

  authorizationStatus = AuthorizationStatus.AUTHORIZED;
  expect(await reminderScheduler.getPermission()).toBe('granted');
});

it('delivers the press that launched the app once, then each later press', async () => {
  if (Platform.OS === 'android') {
    nativeModule.getInitialNotification.mockResolvedValueOnce(
      triggersById.get(reminder.id),
    );
  }
  emitEvent(EventType.PRESS);
  const listener = jest.fn();

  const unsubscribe = reminderScheduler.subscribeToPresses(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['reservation-1']]);

  emitEvent(EventType.DELIVERED);
  emitEvent(EventType.PRESS);
  unsubscribe();
  emitEvent(EventType.PRESS);
  expect(listener).toHaveBeenCalledTimes(2);
});

it('discards an undelivered press when all reminders are cancelled', async () => {
  const listener = jest.fn();
  emitEvent(EventType.PRESS);

  await reminderScheduler.cancelAllReminders();
  const unsubscribe = reminderScheduler.subscribeToPresses(listener);
  await flushPromises();
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});
