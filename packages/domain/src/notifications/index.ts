export * from './kinds';
export * from './reminders';
export * from './schemas';
export * from './texts';
