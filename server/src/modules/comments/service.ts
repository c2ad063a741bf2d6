import {randomUUID} from 'node:crypto';
import {
  requireFound,
  type Comment,
  type CommentInput,
  type FeedbackQuery,
  type Page,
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
import type {CommentRow} from './tables';

function convertComment(
  row: WithAuthorName<CommentRow>,
  caller: Caller,
): Comment {
  return {
    ...convertPostFields(row, caller),
    text: row.text,
    isRemoved: row.deletedBy !== null,
  };
}

export async function listComments(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  query: FeedbackQuery,
): Promise<Page<Comment>> {
  await requireFeedbackAccess(context, caller, itemId, query.groupId);
  const rows = await queries.selectCommentPage(context.db, itemId, query);
  return buildPage(rows, query.limit, getPostSortKeys, row =>
    convertComment(row, caller),
  );
}

export async function createComment(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  input: CommentInput,
): Promise<Comment> {
  await requireItemAccess(context, caller, itemId, {groupId: input.groupId});
  await lockActiveUser(context, caller.userId);
  const comment = {
    id: randomUUID(),
    itemId,
    ...input,
    authorId: caller.actorId,
    deletedBy: null,
    createdAt: context.clock.now(),
  };
  await queries.insertComment(context.db, comment);
  return convertComment({...comment, authorName: caller.displayName}, caller);
}

/** An admin's deletion leaves a removed entry in the list; any other author's leaves none. */
export async function deleteComment(
  {db}: ServiceContext,
  caller: Caller,
  commentId: string,
): Promise<void> {
  const {groupId, authorId, deletedBy} = requireFound(
    await queries.lockComment(db, commentId),
    `commentId ${commentId}`,
  );
  requireGroupPermission(
    caller,
    groupId,
    authorId === caller.actorId ? 'comment' : 'moderate',
  );
  if (deletedBy) {
    return;
  }
  if (hasGroupPermission(caller, groupId, 'moderate')) {
    await queries.markCommentRemoved(db, commentId, caller.actorId);
  } else {
    await queries.deleteComments(db, 'id', commentId);
  }
}
