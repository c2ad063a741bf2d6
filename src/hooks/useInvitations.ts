import type {Invitation, InvitationPreview} from '@lendcrate/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createInvitation,
  fetchInvitationPreview,
  fetchInvitations,
  revokeInvitation,
} from '../services/invitationsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';

const invitationsQueryKey = ['invitations'] as const;

function sortNewestFirst(invitations: Invitation[]): Invitation[] {
  return [...invitations].sort(
    (first, second) =>
      Date.parse(second.expiresAt) - Date.parse(first.expiresAt),
  );
}

export function useInvitations(groupId: string): UseQueryResult<Invitation[]> {
  return useQuery({
    queryKey: [...invitationsQueryKey, groupId],
    queryFn: ({signal}) => fetchInvitations(groupId, signal),
    select: sortNewestFirst,
    meta: {persist: false},
  });
}

export function useInvitationPreview(
  token: string,
): UseQueryResult<InvitationPreview> {
  return useQuery({
    queryKey: [...invitationsQueryKey, 'preview', token],
    queryFn: ({signal}) => fetchInvitationPreview(token, signal),
    meta: {persist: false},
  });
}

export function useCreateInvitation(groupId: string): ApiMutation<Invitation> {
  return useApiMutation({
    mutationFn: () => createInvitation(groupId),
    invalidates: [invitationsQueryKey],
  });
}

/** The variable is the invitation id. */
export function useRevokeInvitation(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: revokeInvitation,
    invalidates: [invitationsQueryKey],
  });
}
