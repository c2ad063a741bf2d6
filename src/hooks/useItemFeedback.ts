import type {
  Comment,
  Review,
  ReviewInput,
  ReviewSummary,
} from '@lendcrate/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createComment,
  deleteComment,
  fetchComments,
} from '../services/commentsApi';
import {
  deleteReview,
  fetchReviews,
  fetchReviewSummary,
  saveReview,
} from '../services/reviewsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

export interface FeedbackScope {
  itemId: string;
  groupId: string;
}

const PAGE_SIZE = 10;
// A pickup invalidates the prefix 'items', which refreshes canReview.
const commentsQueryKey = ['items', 'comments'] as const;
const reviewsQueryKey = ['items', 'reviews'] as const;

export function useComments({
  itemId,
  groupId,
}: FeedbackScope): PagedQuery<Comment> {
  return usePagedQuery({
    queryKey: [...commentsQueryKey, itemId, groupId],
    fetchPage: (cursor, signal) =>
      fetchComments(itemId, {groupId, cursor, limit: PAGE_SIZE}, signal),
  });
}

/** The variable is the comment's text. */
export function useCreateComment({
  itemId,
  groupId,
}: FeedbackScope): ApiMutation<Comment, string> {
  return useApiMutation({
    mutationFn: (text: string) => createComment(itemId, {groupId, text}),
    invalidates: [commentsQueryKey],
  });
}

export function useDeleteComment(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: deleteComment,
    invalidates: [commentsQueryKey],
  });
}

export function useReviews({
  itemId,
  groupId,
}: FeedbackScope): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: [...reviewsQueryKey, itemId, groupId, 'list'],
    fetchPage: (cursor, signal) =>
      fetchReviews(itemId, {groupId, cursor, limit: PAGE_SIZE}, signal),
  });
}

export function useReviewSummary({
  itemId,
  groupId,
}: FeedbackScope): UseQueryResult<ReviewSummary> {
  return useQuery({
    queryKey: [...reviewsQueryKey, itemId, groupId, 'summary'],
    queryFn: ({signal}) => fetchReviewSummary(itemId, groupId, signal),
  });
}

export function useSaveReview(
  itemId: string,
): ApiMutation<Review, ReviewInput> {
  return useApiMutation({
    mutationFn: (input: ReviewInput) => saveReview(itemId, input),
    invalidates: [reviewsQueryKey],
  });
}

export function useDeleteReview(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: deleteReview,
    invalidates: [reviewsQueryKey],
  });
}
