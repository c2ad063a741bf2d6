import type {CalendarFeed} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchCalendarFeed(signal: AbortSignal): Promise<CalendarFeed> {
  return apiClient.get('/calendar-feed', {signal});
}

export function createCalendarFeed(): Promise<CalendarFeed> {
  return apiClient.post('/calendar-feed');
}

export async function revokeCalendarFeed(): Promise<CalendarFeed> {
  await apiClient.delete('/calendar-feed');
  return {url: null};
}
