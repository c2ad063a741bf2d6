import type {FeedbackQuery} from '@lendcrate/domain';
import {and, eq, getTableColumns} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {buildActorNameSql} from '../auth/actorName';
import type {WithAuthorName} from '../posts/postFields';
import {comments, type CommentRow} from './tables';

export function selectCommentPage(
  db: Database,
  itemId: string,
  {groupId, ...page}: FeedbackQuery,
): Promise<WithAuthorName<CommentRow>[]> {
  const query = db
    .select({
      ...getTableColumns(comments),
      authorName: buildActorNameSql(comments.authorId),
    })
    .from(comments);
  return selectInstantPage(
    query,
    and(eq(comments.groupId, groupId), eq(comments.itemId, itemId)),
    page,
    [comments.createdAt, comments.id, 'desc'],
  );
}

export async function lockComment(
  db: Database,
  id: string,
): Promise<CommentRow | undefined> {
  const [comment] = await db
    .select()
    .from(comments)
    .where(eq(comments.id, id))
    .for('update');
  return comment;
}

export async function insertComment(
  db: Database,
  comment: CommentRow,
): Promise<void> {
  await db.insert(comments).values(comment);
}

export async function markCommentRemoved(
  db: Database,
  id: string,
  deletedBy: string,
): Promise<void> {
  await db
    .update(comments)
    .set({text: null, deletedBy})
    .where(eq(comments.id, id));
}

export async function deleteComments(
  db: Database,
  key: 'id' | 'groupId' | 'authorId',
  value: string,
): Promise<void> {
  await db.delete(comments).where(eq(comments[key], value));
}
