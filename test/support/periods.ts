import {addDays} from '@lendcrate/domain';

/** Day 1 is 1 March 2027, on which every server test starts. */
export function getDate(dayNumber) {
  return addDays('2027-03-01', dayNumber - 1);
}

export function getTimestamp(dayNumber, time = '09:00') {
  return `${getDate(dayNumber)}T${time}:00Z`;
}

export function buildDays(firstDay, lastDay = firstDay) {
  return {startDate: getDate(firstDay), endDate: getDate(lastDay)};
}

export function buildHours(dayNumber, startTime, endTime) {
  return {date: getDate(dayNumber), startTime, endTime};
}
