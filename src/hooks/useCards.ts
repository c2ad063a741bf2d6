import type {Card, CardInput} from '@lendcrate/domain';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchCard,
  issueCard,
  renameCard,
  replaceCard,
} from '../services/cardsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {groupsQueryKey} from './useGroups';
import {membersQueryKey} from './useMembers';

function buildCardQueryKey(membershipId: string): QueryKey {
  return [...membersQueryKey, 'card', membershipId];
}

export function useCard(membershipId: string): UseQueryResult<Card> {
  return useQuery({
    queryKey: buildCardQueryKey(membershipId),
    queryFn: ({signal}) => fetchCard(membershipId, signal),
    gcTime: 0,
    meta: {persist: false},
  });
}

/** Renames the card with membershipId, or issues a new one without it. */
export function useSaveCard(
  groupId: string,
  membershipId?: string,
): ApiMutation<Card, CardInput> {
  return useApiMutation({
    mutationFn: (input: CardInput) =>
      membershipId
        ? renameCard(membershipId, input)
        : issueCard(groupId, input),
    invalidates: [membersQueryKey, groupsQueryKey],
  });
}

export function useReplaceCard(membershipId: string): ApiMutation<Card> {
  const queryClient = useQueryClient();
  const queryKey = buildCardQueryKey(membershipId);
  return useApiMutation({
    mutationFn: () => replaceCard(membershipId),
    onSuccess: card => queryClient.setQueryData(queryKey, card),
    invalidates: [queryKey],
  });
}
