export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A local calendar day can be shorter or longer. */
export const DAY_MS = 24 * HOUR_MS;
export const SLOT_MINUTES = 30;

/** Adds dayCount calendar days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Counts calendar days; both dates are inclusive. */
export function countDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** Lists startDate to endDate, inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  return Array.from({length: countDays(startDate, endDate)}, (_, index) =>
    addDays(startDate, index),
  );
}

/** Formats 0 to 1440 minutes as HH:mm. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
