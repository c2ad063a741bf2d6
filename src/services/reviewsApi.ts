import type {
  FeedbackQuery,
  Page,
  Review,
  ReviewInput,
  ReviewSummary,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchReviews(
  itemId: string,
  params: FeedbackQuery,
  signal?: AbortSignal,
): Promise<Page<Review>> {
  return apiClient.get(`/items/${itemId}/reviews`, {params, signal});
}

export function fetchReviewSummary(
  itemId: string,
  groupId: string,
  signal?: AbortSignal,
): Promise<ReviewSummary> {
  return apiClient.get(`/items/${itemId}/reviews/summary`, {
    params: {groupId},
    signal,
  });
}

/** Creates the caller's review of the item, or replaces it. */
export function saveReview(
  itemId: string,
  input: ReviewInput,
): Promise<Review> {
  return apiClient.post(`/items/${itemId}/reviews`, input);
}

export function deleteReview(reviewId: string): Promise<void> {
  return apiClient.delete(`/reviews/${reviewId}`);
}
