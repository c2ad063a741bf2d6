import type {Invitation, InvitationPreview} from '@lendcrate/domain';
import {apiClient} from './apiClient';
import {fetchAllPages} from './fetchAllPages';

export function fetchInvitations(
  groupId: string,
  signal?: AbortSignal,
): Promise<Invitation[]> {
  return fetchAllPages(`/groups/${groupId}/invitations`, {signal});
}

export function fetchInvitationPreview(
  token: string,
  signal?: AbortSignal,
): Promise<InvitationPreview> {
  return apiClient.post(
    '/invitations/preview',
    {token},
    {signal, isReadOnly: true},
  );
}

export function createInvitation(groupId: string): Promise<Invitation> {
  return apiClient.post(`/groups/${groupId}/invitations`);
}

export function revokeInvitation(invitationId: string): Promise<void> {
  return apiClient.delete(`/invitations/${invitationId}`);
}
