import type {Message, MessageContent, Page} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchMessages(
  reservationId: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<Message>> {
  return apiClient.get(`/reservations/${reservationId}/messages`, {
    params: {cursor},
    signal,
  });
}

export function sendMessage(
  reservationId: string,
  content: MessageContent,
): Promise<Message> {
  return apiClient.post(`/reservations/${reservationId}/messages`, content);
}
