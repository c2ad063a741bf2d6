import type {FeedbackQuery, ReviewSummary} from '@lendcrate/domain';
import {
  and,
  count,
  eq,
  getTableColumns,
  isNotNull,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {buildActorNameSql} from '../auth/actorName';
import type {WithAuthorName} from '../posts/postFields';
import {reservations} from '../reservations/tables';
import {reviews, type NewReviewRow, type ReviewRow} from './tables';

function buildScopeCondition(itemId: string, groupId: string): SQL | undefined {
  return and(eq(reviews.groupId, groupId), eq(reviews.itemId, itemId));
}

export function selectReviewPage(
  db: Database,
  itemId: string,
  {groupId, ...page}: FeedbackQuery,
): Promise<WithAuthorName<ReviewRow>[]> {
  const query = db
    .select({
      ...getTableColumns(reviews),
      authorName: buildActorNameSql(reviews.authorId),
    })
    .from(reviews);
  return selectInstantPage(query, buildScopeCondition(itemId, groupId), page, [
    reviews.createdAt,
    reviews.id,
    'desc',
  ]);
}

/** The aggregates skip removed reviews, whose rating is null. */
export async function selectRatingStatistics(
  db: Database,
  itemId: string,
  groupId: string,
): Promise<Pick<ReviewSummary, 'averageRating' | 'reviewCount'>> {
  const [statistics] = await db
    .select({
      averageRating: sql<number | null>`avg(${reviews.rating})::float8`,
      reviewCount: count(reviews.rating),
    })
    .from(reviews)
    .where(buildScopeCondition(itemId, groupId));
  return statistics!;
}

export async function selectReviewByAuthor(
  db: Database,
  itemId: string,
  authorId: string,
): Promise<ReviewRow | undefined> {
  const [review] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.authorId, authorId), eq(reviews.itemId, itemId)));
  return review;
}

export async function hasPickedUpLoan(
  db: Database,
  itemId: string,
  borrowerId: string,
): Promise<boolean> {
  const rows = await db
    .select({id: reservations.id})
    .from(reservations)
    .where(
      and(
        eq(reservations.itemId, itemId),
        eq(reservations.borrowerId, borrowerId),
        isNotNull(reservations.pickedUpAt),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** Returns undefined when the author's review of the item was removed. */
export async function upsertReview(
  db: Database,
  review: NewReviewRow,
): Promise<ReviewRow | undefined> {
  const {groupId, rating, text} = review;
  const [row] = await db
    .insert(reviews)
    .values(review)
    .onConflictDoUpdate({
      target: [reviews.authorId, reviews.itemId],
      set: {groupId, rating, text},
      setWhere: not(reviews.deleted),
    })
    .returning();
  return row;
}

export async function lockReview(
  db: Database,
  id: string,
): Promise<ReviewRow | undefined> {
  const [review] = await db
    .select()
    .from(reviews)
    .where(eq(reviews.id, id))
    .for('update');
  return review;
}

export async function markReviewRemoved(
  db: Database,
  id: string,
): Promise<void> {
  await db
    .update(reviews)
    .set({deleted: true, rating: null, text: null})
    .where(eq(reviews.id, id));
}

export async function deleteReviews(
  db: Database,
  key: 'id' | 'groupId' | 'authorId',
  value: string,
): Promise<void> {
  await db.delete(reviews).where(eq(reviews[key], value));
}
