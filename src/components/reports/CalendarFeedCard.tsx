export function CalendarFeedCard(): null {
  return null;
}
