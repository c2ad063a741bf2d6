import type {
  AvailabilityCalendar,
  DayPeriod,
  DaySchedule,
  ItemLending,
  LendingAccess,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

/** An item, with the groupId of a member or the qrCode of a non-member. */
export interface ItemReference extends LendingAccess {
  itemId: string;
}

export function fetchItemLending(
  {itemId, ...access}: ItemReference,
  signal?: AbortSignal,
): Promise<ItemLending> {
  return apiClient.get(`/items/${itemId}/lending`, {params: access, signal});
}

export function fetchAvailability(
  {itemId, ...access}: ItemReference,
  period: DayPeriod,
  signal: AbortSignal,
): Promise<AvailabilityCalendar> {
  return apiClient.get(`/items/${itemId}/availability`, {
    params: {...access, ...period},
    signal,
  });
}

export function fetchDaySchedule(
  {itemId, ...access}: ItemReference,
  date: string,
  signal: AbortSignal,
): Promise<DaySchedule> {
  return apiClient.get(`/items/${itemId}/schedule`, {
    params: {...access, date},
    signal,
  });
}
