import type {Member, RoleUpdate} from '@lendcrate/domain';
import {apiClient} from './apiClient';
import {fetchAllPages} from './fetchAllPages';

export type RoleChange = RoleUpdate & {membershipId: string};

export function fetchMembers(
  groupId: string,
  signal?: AbortSignal,
): Promise<Member[]> {
  return fetchAllPages(`/groups/${groupId}/members`, {signal});
}

export function changeRole({membershipId, role}: RoleChange): Promise<Member> {
  return apiClient.patch(`/memberships/${membershipId}`, {role});
}

export function removeMember(membershipId: string): Promise<void> {
  return apiClient.delete(`/memberships/${membershipId}`);
}
