import type {Member} from '@lendcrate/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  changeRole,
  fetchMembers,
  removeMember,
  type RoleChange,
} from '../services/membersApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {groupsQueryKey} from './useGroups';

export const membersQueryKey = ['members'] as const;

/** Every admin, member and card of the group. Requires the admin role. */
export function useMembers(groupId: string): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: [...membersQueryKey, groupId],
    queryFn: ({signal}) => fetchMembers(groupId, signal),
    // People join from their own devices, which invalidates nothing here.
    staleTime: 0,
  });
}

export function useChangeRole(): ApiMutation<Member, RoleChange> {
  return useApiMutation({
    mutationFn: changeRole,
    invalidates: [membersQueryKey, groupsQueryKey],
  });
}

/** Removes a member or revokes a card. The variable is the membership id. */
export function useRemoveMember(): ApiMutation<void, string> {
  // Removal also cancels reservations and revokes invitations, so every query is invalidated.
  return useApiMutation({mutationFn: removeMember, invalidates: [[]]});
}
