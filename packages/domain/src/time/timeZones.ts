import {Temporal} from 'temporal-polyfill';
import {addDays, MINUTE_MS, SLOT_MINUTES} from './calendarDates';

const MAX_CACHE_ENTRIES = 20_000;

/** Temporal conversions are slow, and requests repeat the same few hundred dates. */
function memoizeConversion<Input, Result>(
  convert: (input: Input, timeZone: string) => Result,
): (input: Input, timeZone: string) => Result {
  const cachesByTimeZone = new Map<string, Map<Input, Result>>();
  let entryCount = 0;
  return (input, timeZone) => {
    let result = cachesByTimeZone.get(timeZone)?.get(input);
    if (result === undefined) {
      if (entryCount >= MAX_CACHE_ENTRIES) {
        cachesByTimeZone.clear();
        entryCount = 0;
      }
      result = convert(input, timeZone);
      const cache = cachesByTimeZone.get(timeZone) ?? new Map<Input, Result>();
      cachesByTimeZone.set(timeZone, cache.set(input, result));
      entryCount++;
    }
    return result;
  };
}

const formatEpochMinute = memoizeConversion(
  (epochMinute: number, timeZone: string) =>
    Temporal.Instant.fromEpochMilliseconds(epochMinute * MINUTE_MS)
      .toZonedDateTimeISO(timeZone)
      .toPlainDateTime()
      .toString(),
);

/** Without a time, the result is the start of the day. */
const parseLocalDateTime = memoizeConversion(
  (dateTime: string, timeZone: string) =>
    Temporal.ZonedDateTime.from(`${dateTime}[${timeZone}]`).epochMilliseconds,
);

/** The YYYY-MM-DD date of an instant in epoch milliseconds. */
export function getLocalDate(instant: number, timeZone: string): string {
  return formatEpochMinute(Math.floor(instant / MINUTE_MS), timeZone).slice(
    0,
    10,
  );
}

/** The HH:mm time of an instant in epoch milliseconds. */
export function getLocalTime(instant: number, timeZone: string): string {
  return formatEpochMinute(Math.floor(instant / MINUTE_MS), timeZone).slice(
    11,
    16,
  );
}

/** `YYYY-MM-DD HH:mm`. UTC offsets are whole quarter hours, so one conversion serves 15 minutes. */
export function getLocalDateTime(instant: number, timeZone: string): string {
  const epochMinute = Math.floor(instant / MINUTE_MS);
  const extraMinutes = epochMinute % 15;
  const text = formatEpochMinute(epochMinute - extraMinutes, timeZone);
  const minute = Number(text.slice(14, 16)) + extraMinutes;
  return text.slice(0, 14).replace('T', ' ') + String(minute).padStart(2, '0');
}

/** The first instant of date, which is not 00:00 where a transition skips midnight. */
export function getDayStart(date: string, timeZone: string): number {
  return parseLocalDateTime(date, timeZone);
}

/** The exclusive end of date. */
export function getDayEnd(date: string, timeZone: string): number {
  return getDayStart(addDays(date, 1), timeZone);
}

/** A repeated time takes its first occurrence; a skipped one moves forward by the length of the gap. */
export function getInstant(
  date: string,
  time: string,
  timeZone: string,
): number {
  return time === '24:00'
    ? getDayEnd(date, timeZone)
    : parseLocalDateTime(`${date}T${time}`, timeZone);
}

export function isExistingTime(
  date: string,
  time: string,
  timeZone: string,
): boolean {
  return (
    time === '24:00' ||
    getLocalTime(getInstant(date, time, timeZone), timeZone) === time
  );
}

/** The HH:mm start of the 30-minute slot that contains instant. */
export function getSlotTime(instant: number, timeZone: string): string {
  const [hour, minute] = getLocalTime(instant, timeZone).split(':');
  return `${hour}:${Number(minute) < SLOT_MINUTES ? '00' : SLOT_MINUTES}`;
}

/** Keeps the local time, except that the start of a day maps to the start of a day. */
export function addCalendarDays(
  instant: number,
  dayCount: number,
  timeZone: string,
): number {
  if (dayCount === 0) {
    return instant;
  }
  const date = getLocalDate(instant, timeZone);
  const targetDate = addDays(date, dayCount);
  return instant === getDayStart(date, timeZone)
    ? getDayStart(targetDate, timeZone)
    : getInstant(targetDate, getLocalTime(instant, timeZone), timeZone);
}
