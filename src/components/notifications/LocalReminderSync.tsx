export function LocalReminderSync(): null {
  return null;
}
