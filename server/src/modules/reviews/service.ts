import {
  DomainError,
  requireFound,
  type FeedbackQuery,
  type Page,
  type Review,
  type ReviewInput,
  type ReviewSummary,
} from '@lendcrate/domain';
import {
  hasGroupPermission,
  requireGroupPermission,
  type Caller,
} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {lockActiveUser} from '../accounts/userService';
import {requireItemAccess} from '../items/access';
import {requireFeedbackAccess} from '../posts/feedbackAccess';
import {
  convertPostFields,
  getPostSortKeys,
  type WithAuthorName,
} from '../posts/postFields';
import * as queries from './queries';
import type {ReviewRow} from './tables';

function convertReview(row: WithAuthorName<ReviewRow>, caller: Caller): Review {
  const {groupId, rating, text, deleted} = row;
  return {
    ...convertPostFields(row, caller),
    groupId,
    rating,
    text,
    isRemoved: deleted,
  };
}

function convertOwnReview(row: ReviewRow, caller: Caller): Review {
  return convertReview({...row, authorName: caller.displayName}, caller);
}

export async function listReviews(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  query: FeedbackQuery,
): Promise<Page<Review>> {
  await requireFeedbackAccess(context, caller, itemId, query.groupId);
  const rows = await queries.selectReviewPage(context.db, itemId, query);
  return buildPage(rows, query.limit, getPostSortKeys, row =>
    convertReview(row, caller),
  );
}

export async function getReviewSummary(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  groupId: string,
): Promise<ReviewSummary> {
  const {db} = context;
  const {item} = await requireFeedbackAccess(context, caller, itemId, groupId);
  const ownReview = await queries.selectReviewByAuthor(
    db,
    itemId,
    caller.actorId,
  );
  return {
    ...(await queries.selectRatingStatistics(db, itemId, groupId)),
    canReview:
      hasGroupPermission(caller, groupId, 'review') &&
      !item.archivedAt &&
      !ownReview?.deleted &&
      (await queries.hasPickedUpLoan(db, itemId, caller.actorId)),
    ownReview: ownReview ? convertOwnReview(ownReview, caller) : null,
  };
}

/** Replaces the caller's existing review of the item. */
export async function saveReview(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  input: ReviewInput,
): Promise<Review> {
  const {db, clock} = context;
  const authorId = caller.actorId;
  await requireItemAccess(context, caller, itemId, {groupId: input.groupId});
  await lockActiveUser(context, authorId);
  if (!(await queries.hasPickedUpLoan(db, itemId, authorId))) {
    throw new DomainError(
      'review_requires_loan',
      `userId ${authorId} has no picked-up loan of itemId ${itemId}`,
    );
  }
  const review = await queries.upsertReview(db, {
    ...input,
    itemId,
    authorId,
    createdAt: clock.now(),
  });
  if (!review) {
    throw new DomainError(
      'review_removed',
      `An admin removed the review of itemId ${itemId} by userId ${authorId}`,
    );
  }
  return convertOwnReview(review, caller);
}

/** A removed review keeps its row even when its author deletes it, so that it cannot be posted again. */
export async function deleteReview(
  {db}: ServiceContext,
  caller: Caller,
  reviewId: string,
): Promise<void> {
  const {groupId, authorId, deleted} = requireFound(
    await queries.lockReview(db, reviewId),
    `reviewId ${reviewId}`,
  );
  const isAuthor = authorId === caller.actorId;
  requireGroupPermission(caller, groupId, isAuthor ? 'review' : 'moderate');
  if (isAuthor && !deleted) {
    await queries.deleteReviews(db, 'id', reviewId);
  } else {
    await queries.markReviewRemoved(db, reviewId);
  }
}
