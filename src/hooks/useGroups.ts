import type {Group, GroupInput, GroupUpdate} from '@lendcrate/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import {
  createGroup,
  deleteGroup,
  fetchGroups,
  joinGroup,
  leaveGroup,
  updateGroup,
} from '../services/groupsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';

export const groupsQueryKey = ['groups'] as const;

/** Every group of the caller. Disabled while signed out. */
export function useGroups(): UseQueryResult<Group[]> {
  const {profile} = useSession();
  return useQuery({
    queryKey: groupsQueryKey,
    queryFn: ({signal}) => fetchGroups(signal),
    enabled: profile !== null,
    // No cached item list can be shown without its group.
    meta: {isEssential: true},
  });
}

/** Undefined while the groups load, and when the caller is not a member. */
export function useGroup(
  groupId: string | null | undefined,
): Group | undefined {
  return useGroups().data?.find(group => group.id === groupId);
}

/** Puts the saved group in the cached list, so that Home can open it before the refetch. */
function useGroupSave<Variables>(
  mutationFn: (variables: Variables) => Promise<Group>,
): ApiMutation<Group, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: [groupsQueryKey],
    onSuccess(saved) {
      queryClient.setQueryData<Group[]>(groupsQueryKey, (groups = []) =>
        groups.some(group => group.id === saved.id)
          ? groups.map(group => (group.id === saved.id ? saved : group))
          : [...groups, saved],
      );
    },
  });
}

function useGroupRemoval(
  mutationFn: (group: Group) => Promise<void>,
): ApiMutation<void, Group> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    // The empty prefix matches every query: loans, favourites and items all depend on membership.
    invalidates: [[]],
    onSuccess(_result, removed) {
      queryClient.setQueryData<Group[]>(groupsQueryKey, groups =>
        groups?.filter(group => group.id !== removed.id),
      );
    },
  });
}

export function useCreateGroup(): ApiMutation<Group, GroupInput> {
  return useGroupSave(createGroup);
}

/** The variable is the invitation token. */
export function useJoinGroup(): ApiMutation<Group, string> {
  return useGroupSave(joinGroup);
}

export function useUpdateGroup(
  groupId: string,
): ApiMutation<Group, GroupUpdate> {
  return useGroupSave((update: GroupUpdate) => updateGroup(groupId, update));
}

export function useDeleteGroup(): ApiMutation<void, Group> {
  return useGroupRemoval(deleteGroup);
}

export function useLeaveGroup(): ApiMutation<void, Group> {
  return useGroupRemoval(leaveGroup);
}
