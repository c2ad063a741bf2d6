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

function sortByName(members: Member[]): Member[] {
  const collator = new Intl.Collator(undefined, {numeric: true});
  return [...members].sort((first, second) =>
    collator.compare(first.displayName, second.displayName),
  );
}

/** Every admin, member and card of the group, by name. Requires the admin role. */
export function useMembers(groupId: string): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: [...membersQueryKey, groupId],
    queryFn: ({signal}) => fetchMembers(groupId, signal),
    select: sortByName,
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
