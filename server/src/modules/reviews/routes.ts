import {
  createPageSchema,
  feedbackQuerySchema,
  feedbackScopeSchema,
  idParamsSchema,
  reviewInputSchema,
  reviewSchema,
  reviewSummarySchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {
  deleteReview,
  getReviewSummary,
  listReviews,
  saveReview,
} from './service';

export const reviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/items/:id/reviews',
    summary: "List a group's reviews of an item, newest first",
    permission: 'viewGroup',
    params: idParamsSchema,
    query: feedbackQuerySchema,
    response: createPageSchema(reviewSchema),
    getGroupId: ({query}) => query.groupId,
    handle: ({context, caller, params, query}) =>
      listReviews(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/items/:id/reviews/summary',
    summary: "Get an item's average rating in a group, and the caller's review",
    permission: 'viewGroup',
    params: idParamsSchema,
    query: feedbackScopeSchema,
    response: reviewSummarySchema,
    getGroupId: ({query}) => query.groupId,
    handle: ({context, caller, params, query}) =>
      getReviewSummary(context, caller, params.id, query.groupId),
  }),
  defineRoute({
    method: 'post',
    path: '/items/:id/reviews',
    summary: "Create or replace the caller's review of a borrowed item",
    permission: 'review',
    params: idParamsSchema,
    body: reviewInputSchema,
    response: reviewSchema,
    status: 201,
    getGroupId: ({body}) => body.groupId,
    handle: ({context, caller, params, body}) =>
      saveReview(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/:id',
    summary: 'Remove a review as an admin, or delete it as its author',
    permission: 'moderate',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      deleteReview(context, caller, params.id),
  }),
];
