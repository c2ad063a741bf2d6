import type {Group, GroupInput, GroupUpdate} from '@lendcrate/domain';
import {apiClient} from './apiClient';
import {fetchAllPages} from './fetchAllPages';

export function fetchGroups(signal?: AbortSignal): Promise<Group[]> {
  return fetchAllPages('/groups', {signal});
}

export function createGroup(input: GroupInput): Promise<Group> {
  return apiClient.post('/groups', input);
}

export function joinGroup(token: string): Promise<Group> {
  return apiClient.post('/groups/join', {token});
}

export function updateGroup(
  groupId: string,
  update: GroupUpdate,
): Promise<Group> {
  return apiClient.patch(`/groups/${groupId}`, update);
}

export function deleteGroup({id}: Group): Promise<void> {
  return apiClient.delete(`/groups/${id}`);
}

export function leaveGroup({membershipId}: Group): Promise<void> {
  return apiClient.delete(`/memberships/${membershipId}`);
}
