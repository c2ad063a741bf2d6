import {getFractionDigits} from '@lendcrate/domain';

/** Local to the item's time zone. endDate is inclusive; the times are set for hourly periods. */
export interface DisplayPeriod {
  startDate: string;
  endDate: string;
  startTime?: string | null;
  endTime?: string | null;
}

/** `date` is YYYY-MM-DD, `time` is HH:mm and `instant` is ISO 8601. Examples are for en-US. */
export interface Formatters {
  /** `Sun, Jan 10`, with the year when it is not the current one. */
  formatDate(date: string): string;
  /** `Sunday, January 10, 2027` */
  formatFullDate(date: string): string;
  /** `January 2027` for month `2027-01`. */
  formatMonth(month: string): string;
  /** `Sun` */
  formatWeekday(date: string): string;
  /** `2:30 PM` */
  formatTime(time: string): string;
  /** `Jan 10, 2:30 PM`, in the device's time zone. */
  formatInstant(instant: string): string;
  /** `Jan 10, 2027`, in the device's time zone. */
  formatInstantDate(instant: string): string;
  /** `Sun, Jan 10 – Tue, Jan 12` or `Sun, Jan 10 · 2:30 PM – 4:00 PM` */
  formatPeriod(period: DisplayPeriod): string;
  /** `$12.50` for amount 1250, in minor units. */
  formatMoney(amount: number, currency: string): string;
  formatNumber(value: number): string;
}

/** Defers construction until the first call, because Intl constructors are slow on Hermes. */
function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (isoText: string) => string {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return isoText => {
    dateFormat ??= new Intl.DateTimeFormat(locale, options);
    return dateFormat.format(new Date(isoText));
  };
}

function isCurrentYear(isoText: string): boolean {
  return isoText.startsWith(String(new Date().getFullYear()));
}

export function createFormatters(locale: string): Formatters {
  // Date-only ISO strings parse as UTC midnight, so formatting in UTC preserves the calendar date.
  const createUtcFormatter = (options: Intl.DateTimeFormatOptions) =>
    createDateFormatter(locale, {...options, timeZone: 'UTC'});
  const dayOptions = {month: 'short', day: 'numeric'} as const;
  const yearOptions = {...dayOptions, year: 'numeric'} as const;
  const timeOptions = {hour: 'numeric', minute: '2-digit'} as const;

  const formatDateWithoutYear = createUtcFormatter({
    ...dayOptions,
    weekday: 'short',
  });
  const formatDateWithYear = createUtcFormatter({
    ...yearOptions,
    weekday: 'short',
  });
  const formatDateWithoutWeekday = createUtcFormatter(yearOptions);
  const formatUtcTime = createUtcFormatter(timeOptions);
  const formatInstantWithoutYear = createDateFormatter(locale, {
    ...dayOptions,
    ...timeOptions,
  });
  const formatInstantWithYear = createDateFormatter(locale, {
    ...yearOptions,
    ...timeOptions,
  });
  const numberFormat = new Intl.NumberFormat(locale);
  const moneyFormats = new Map<string, Intl.NumberFormat>();

  function formatDate(date: string): string {
    return isCurrentYear(date)
      ? formatDateWithoutYear(date)
      : formatDateWithYear(date);
  }

  function formatTime(time: string): string {
    const text = formatUtcTime(
      `1970-01-01T${time === '24:00' ? '00:00' : time}:00Z`,
    );
    // A 24-hour locale would show the end of the day as 0:00.
    return time === '24:00' && text.startsWith('0') ? time : text;
  }

  function formatPeriod({
    startDate,
    endDate,
    startTime,
    endTime,
  }: DisplayPeriod): string {
    if (startTime && endTime) {
      return `${formatDate(startDate)} · ${formatTime(startTime)} – ${formatTime(endTime)}`;
    }
    // Two years and two weekdays do not fit on one line of a phone.
    const formatEndpoint = [startDate, endDate].every(isCurrentYear)
      ? formatDateWithoutYear
      : formatDateWithoutWeekday;
    return startDate === endDate
      ? formatDate(startDate)
      : `${formatEndpoint(startDate)} – ${formatEndpoint(endDate)}`;
  }

  function formatMoney(amount: number, currency: string): string {
    const digitCount = getFractionDigits(currency);
    const moneyFormat =
      moneyFormats.get(currency) ??
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
    moneyFormats.set(currency, moneyFormat);
    return moneyFormat.format(amount / 10 ** digitCount);
  }

  return {
    formatDate,
    formatFullDate: createUtcFormatter({
      ...yearOptions,
      month: 'long',
      weekday: 'long',
    }),
    formatMonth: createUtcFormatter({year: 'numeric', month: 'long'}),
    formatWeekday: createUtcFormatter({weekday: 'short'}),
    formatTime,
    formatInstant: instant =>
      isCurrentYear(instant)
        ? formatInstantWithoutYear(instant)
        : formatInstantWithYear(instant),
    formatInstantDate: createDateFormatter(locale, yearOptions),
    formatPeriod,
    formatMoney,
    formatNumber: value => numberFormat.format(value),
  };
}
