import {
  createPageSchema,
  idParamsSchema,
  noticeInputSchema,
  noticeSchema,
  noticeUpdateSchema,
  pageQuerySchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {
  createNotice,
  deleteNotice,
  getNotice,
  listNotices,
  updateNotice,
} from './service';

export const noticeRoutes = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/notices',
    summary: "List a group's notices, pinned first and then newest first",
    permission: 'viewGroup',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listNotices(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/notices',
    summary: 'Post a notice',
    permission: 'manageNotices',
    params: idParamsSchema,
    body: noticeInputSchema,
    response: noticeSchema,
    status: 201,
    getGroupId: ({params}) => params.id,
    handle: ({context, params, body}) => createNotice(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/notices/:id',
    summary: 'Get a notice',
    permission: 'viewGroup',
    params: idParamsSchema,
    response: noticeSchema,
    handle: ({context, caller, params}) =>
      getNotice(context, caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/notices/:id',
    summary: 'Edit, pin or unpin a notice',
    permission: 'manageNotices',
    params: idParamsSchema,
    body: noticeUpdateSchema,
    response: noticeSchema,
    handle: ({context, caller, params, body}) =>
      updateNotice(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/notices/:id',
    summary: 'Delete a notice',
    permission: 'manageNotices',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      deleteNotice(context, caller, params.id),
  }),
];
