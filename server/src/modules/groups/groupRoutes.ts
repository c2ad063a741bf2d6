import {
  createPageSchema,
  dateSchema,
  groupInputSchema,
  groupSchema,
  groupUpdateSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@lendcrate/domain';
import * as z from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {
  createGroup,
  deleteGroup,
  getGroup,
  getGroupToday,
  listGroups,
  updateGroup,
} from './groupService';

export const groupRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups',
    summary: "List the caller's groups",
    permission: 'session',
    query: pageQuerySchema,
    response: createPageSchema(groupSchema),
    handle: ({context, caller, query}) => listGroups(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: '/groups',
    summary: 'Create a group with the caller as its admin',
    permission: 'account',
    rateLimit: 'groupCreations',
    body: groupInputSchema,
    response: groupSchema,
    status: 201,
    handle: ({context, caller, body}) => createGroup(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id',
    summary: 'Get a group',
    permission: 'viewGroup',
    params: idParamsSchema,
    response: groupSchema,
    getGroupId: ({params}) => params.id,
    handle: ({context, caller, params}) => getGroup(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/today',
    summary: "Get the current date in a group's time zone",
    permission: 'viewGroup',
    params: idParamsSchema,
    response: z.object({today: dateSchema}),
    getGroupId: ({params}) => params.id,
    handle: async ({context, params}) => ({
      today: await getGroupToday(context, params.id),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/groups/:id',
    summary: "Change a group's settings",
    permission: 'manageGroup',
    params: idParamsSchema,
    body: groupUpdateSchema,
    response: groupSchema,
    getGroupId: ({params}) => params.id,
    handle: ({context, caller, params, body}) =>
      updateGroup(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:id',
    summary: 'Delete a group',
    permission: 'manageGroup',
    params: idParamsSchema,
    getGroupId: ({params}) => params.id,
    handle: ({context, params}) => deleteGroup(context, params.id),
  }),
];
