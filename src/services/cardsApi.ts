import type {Card, CardInput} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchCard(
  membershipId: string,
  signal?: AbortSignal,
): Promise<Card> {
  return apiClient.get(`/cards/${membershipId}`, {signal});
}

export function issueCard(groupId: string, input: CardInput): Promise<Card> {
  return apiClient.post(`/groups/${groupId}/cards`, input);
}

export function renameCard(
  membershipId: string,
  input: CardInput,
): Promise<Card> {
  return apiClient.patch(`/cards/${membershipId}`, input);
}

export function replaceCard(membershipId: string): Promise<Card> {
  return apiClient.post(`/cards/${membershipId}/replace`);
}
