import {
  commentInputSchema,
  commentSchema,
  createPageSchema,
  feedbackQuerySchema,
  idParamsSchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {createComment, deleteComment, listComments} from './service';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/items/:id/comments',
    summary: "List a group's comments on an item, newest first",
    permission: 'viewGroup',
    params: idParamsSchema,
    query: feedbackQuerySchema,
    response: createPageSchema(commentSchema),
    getGroupId: ({query}) => query.groupId,
    handle: ({context, caller, params, query}) =>
      listComments(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/items/:id/comments',
    summary: 'Comment on an item',
    permission: 'comment',
    params: idParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
    status: 201,
    getGroupId: ({body}) => body.groupId,
    handle: ({context, caller, params, body}) =>
      createComment(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    summary: 'Remove a comment as an admin, or delete it as its author',
    permission: 'moderate',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      deleteComment(context, caller, params.id),
  }),
];
