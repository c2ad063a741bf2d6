import type {Message, MessageContent} from '@lendcrate/domain';
import {fetchMessages, sendMessage} from '../services/messagesApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

/** Each refetch also renews the signed image URLs. */
const REFETCH_INTERVAL_MS = 10_000;

/** Newest first. */
export function useMessages(reservationId: string): PagedQuery<Message> {
  return usePagedQuery({
    queryKey: ['messages', reservationId],
    fetchPage: (cursor, signal) => fetchMessages(reservationId, cursor, signal),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useSendMessage(
  reservationId: string,
): ApiMutation<Message, MessageContent> {
  return useApiMutation({
    mutationFn: (content: MessageContent) =>
      sendMessage(reservationId, content),
    invalidates: [['messages', reservationId]],
  });
}
