import {
  dateSchema,
  type DayPeriod,
  type LocalPeriod,
  type Period,
} from '@lendcrate/domain';
import {SLOT_BOUNDARIES} from './slots';

/** A period while it is being chosen. */
export interface PeriodDraft {
  isHourly: boolean;
  dates: DayPeriod | null;
  startTime?: string;
  endTime?: string;
}

/** Drops invalid values, because they can come from an edited URL. */
export function createPeriodDraft(values: Partial<LocalPeriod>): PeriodDraft {
  const startDate = dateSchema.safeParse(values.startDate).data;
  const endDate = dateSchema.safeParse(values.endDate).data ?? '';
  const startTime = SLOT_BOUNDARIES.find(time => time === values.startTime);
  return {
    isHourly: startTime !== undefined,
    dates: startDate
      ? {startDate, endDate: endDate > startDate ? endDate : startDate}
      : null,
    startTime,
    endTime: SLOT_BOUNDARIES.find(time => time === values.endTime),
  };
}

/** Returns null while the draft is incomplete. */
export function getDraftPeriod({
  isHourly,
  dates,
  startTime,
  endTime,
}: PeriodDraft): Period | null {
  if (!dates || !isHourly) {
    return dates;
  }
  return startTime && endTime
    ? {date: dates.startDate, startTime, endTime}
    : null;
}
