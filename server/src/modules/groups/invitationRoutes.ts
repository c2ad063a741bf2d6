import {
  createPageSchema,
  groupSchema,
  idParamsSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenSchema,
  pageQuerySchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {
  createInvitation,
  joinGroup,
  listInvitations,
  previewInvitation,
  revokeInvitation,
} from './invitationService';

export const invitationRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/groups/:id/invitations',
    summary: 'Create an invitation that is valid for 14 days',
    permission: 'manageMembers',
    params: idParamsSchema,
    response: invitationSchema,
    status: 201,
    getGroupId: ({params}) => params.id,
    handle: ({context, params}) => createInvitation(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/invitations',
    summary: "List a group's open invitations",
    permission: 'manageMembers',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(invitationSchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listInvitations(context, params.id, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Revoke an invitation',
    permission: 'manageMembers',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      revokeInvitation(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/preview',
    summary: 'Get the name of the group that an invitation leads to',
    permission: 'account',
    failureLimit: 'typedCodeFailures',
    body: invitationTokenSchema,
    response: invitationPreviewSchema,
    transactional: false,
    handle: ({context, body}) => previewInvitation(context, body.token),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/join',
    summary: 'Join a group with an invitation',
    permission: 'account',
    failureLimit: 'typedCodeFailures',
    body: invitationTokenSchema,
    response: groupSchema,
    handle: ({context, caller, body}) => joinGroup(context, caller, body.token),
  }),
];
