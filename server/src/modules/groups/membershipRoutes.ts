import {
  createPageSchema,
  idParamsSchema,
  memberSchema,
  pageQuerySchema,
  roleUpdateSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {changeRole, endMembership, listMembers} from './membershipService';

export const membershipRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/members',
    summary: "List a group's members and cards",
    permission: 'manageMembers',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(memberSchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listMembers(context, params.id, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/memberships/:id',
    summary: "Change a member's role",
    permission: 'manageMembers',
    params: idParamsSchema,
    body: roleUpdateSchema,
    response: memberSchema,
    handle: ({context, caller, params, body}) =>
      changeRole(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/memberships/:id',
    summary:
      'Leave a group or, with manageMembers, remove a member or revoke a card',
    permission: 'leaveGroup',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      endMembership(context, caller, params.id),
  }),
];
