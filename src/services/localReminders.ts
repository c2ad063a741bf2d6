import type {LocalReminder, ReminderScheduler} from '../platform/types';
import {createTaskQueue} from '../utils/createTaskQueue';

interface Reconciliation {
  scheduler: ReminderScheduler;
  /** Soonest first. */
  reminders: LocalReminder[];
  channelName: string;
  /** Aborted when newer reminders arrive or the session ends. */
  signal: AbortSignal;
}

const enqueueReconciliation = createTaskQueue();

function isSameReminder(first: LocalReminder, second: LocalReminder): boolean {
  return (['id', 'title', 'body', 'alertAtMs'] as const).every(
    field => first[field] === second[field],
  );
}

/** The system prompt appears only once there is something to remind of. */
async function obtainPermission(
  scheduler: ReminderScheduler,
): Promise<boolean> {
  const permission = await scheduler.getPermission();
  return (
    (permission === 'undetermined'
      ? await scheduler.requestPermission()
      : permission) === 'granted'
  );
}

async function applyReminders({
  scheduler,
  reminders,
  channelName,
  signal,
}: Reconciliation): Promise<void> {
  const expected = reminders
    .filter(reminder => reminder.alertAtMs > Date.now())
    .slice(0, scheduler.maxPendingCount);
  const pending = await scheduler.listPendingReminders();
  // Cancelling first keeps the count within maxPendingCount.
  for (const {id} of pending) {
    if (!signal.aborted && !expected.some(reminder => reminder.id === id)) {
      await scheduler.cancelReminder(id);
    }
  }

  const missing = expected.filter(
    reminder => !pending.some(other => isSameReminder(reminder, other)),
  );
  if (
    missing.length === 0 ||
    signal.aborted ||
    !(await obtainPermission(scheduler))
  ) {
    return;
  }
  for (const reminder of missing) {
    if (!signal.aborted) {
      await scheduler.scheduleReminder(reminder, channelName);
    }
  }
}

/** Makes the device's pending notifications equal to reminders. Calls run one after another. */
export function reconcileLocalReminders(
  reconciliation: Reconciliation,
): Promise<void> {
  return enqueueReconciliation(() => applyReminders(reconciliation));
}
