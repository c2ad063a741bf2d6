import type {
  Comment,
  CommentInput,
  FeedbackQuery,
  Page,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchComments(
  itemId: string,
  params: FeedbackQuery,
  signal?: AbortSignal,
): Promise<Page<Comment>> {
  return apiClient.get(`/items/${itemId}/comments`, {params, signal});
}

export function createComment(
  itemId: string,
  input: CommentInput,
): Promise<Comment> {
  return apiClient.post(`/items/${itemId}/comments`, input);
}

export function deleteComment(commentId: string): Promise<void> {
  return apiClient.delete(`/comments/${commentId}`);
}
