import {listDates, type LoanEnd, type LocalPeriod} from '@lendcrate/domain';
import {SLOT_BOUNDARIES} from './slots';

/** An end value is an HH:mm time for an hourly period, and a YYYY-MM-DD date otherwise. */
export function getEndValue({endDate, endTime}: LocalPeriod): string {
  return endTime ?? endDate;
}

export function buildLoanEnd(period: LocalPeriod, endValue: string): LoanEnd {
  return period.endTime ? {endTime: endValue} : {endDate: endValue};
}

/** Lists the end values from the first day or slot of period to its end. */
export function listEndValues({
  startDate,
  endDate,
  startTime,
  endTime,
}: LocalPeriod): string[] {
  return startTime && endTime
    ? SLOT_BOUNDARIES.filter(time => time > startTime && time <= endTime)
    : listDates(startDate, endDate);
}

/** Returns selectedValue while it is within longestPeriod, and the latest end otherwise. */
export function resolveEndValue(
  longestPeriod: LocalPeriod,
  selectedValue: string | undefined,
): string {
  return (
    listEndValues(longestPeriod).find(value => value === selectedValue) ??
    getEndValue(longestPeriod)
  );
}
