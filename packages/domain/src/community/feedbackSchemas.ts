import * as z from 'zod';
import {createTextSchema, idSchema} from '../common/fieldSchemas';
import {pageQuerySchema} from '../common/pageSchemas';
import {postSchema} from './postSchemas';
import {MAX_RATING} from './ratings';

/** Each group that an item is shared with has its own comments and reviews. */
export const feedbackScopeSchema = z.object({groupId: idSchema});
export const feedbackQuerySchema = pageQuerySchema.extend(
  feedbackScopeSchema.shape,
);
export type FeedbackQuery = z.output<typeof feedbackQuerySchema>;

export const commentInputSchema = feedbackScopeSchema.extend({
  text: createTextSchema(1, 2000),
});
export type CommentInput = z.output<typeof commentInputSchema>;

export const commentSchema = postSchema.extend({
  /** Null when isRemoved is true. */
  text: z.string().nullable(),
  isRemoved: z.boolean(),
});
export type Comment = z.output<typeof commentSchema>;

export const reviewInputSchema = feedbackScopeSchema.extend({
  rating: z.int().min(1).max(MAX_RATING),
  text: createTextSchema(0, 1000).default(''),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewSchema = commentSchema.extend({
  groupId: idSchema,
  /** Null when isRemoved is true. */
  rating: z.int().nullable(),
});
export type Review = z.output<typeof reviewSchema>;

export const reviewSummarySchema = z.object({
  /** Removed reviews count toward neither averageRating nor reviewCount. */
  averageRating: z.number().nullable(),
  reviewCount: z.int(),
  canReview: z.boolean(),
  /** The caller's one review of the item, which may belong to another of their groups. */
  ownReview: reviewSchema.nullable(),
});
export type ReviewSummary = z.output<typeof reviewSummarySchema>;
