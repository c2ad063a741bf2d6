import {addDays} from '../time/calendarDates';

/** Returns the YYYY-MM month of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** endDate is inclusive. */
export function getMonthRange(month: string): {
  startDate: string;
  endDate: string;
} {
  return {
    startDate: `${month}-01`,
    endDate: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}
