export * from './calendarDates';
export * from './types';
