/** A half-open interval [start, end) in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

/** Local calendar days as YYYY-MM-DD; endDate is inclusive. */
export interface DayPeriod {
  startDate: string;
  endDate: string;
}

/** Local HH:mm times within one day; endTime is exclusive and may be 24:00. */
export interface HourlyPeriod {
  date: string;
  startTime: string;
  endTime: string;
}

/** A period as requests state it. */
export type Period = DayPeriod | HourlyPeriod;

/** A period as responses state it; the times are null for whole days. */
export interface LocalPeriod extends DayPeriod {
  startTime: string | null;
  endTime: string | null;
}
