export * from './calendarDates';
export * from './intervals';
export * from './periods';
export * from './timeZones';
export * from './types';
