import {
  auditEntrySchema,
  auditQuerySchema,
  createPageSchema,
  idParamsSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {listAuditEntries} from './service';

export const auditRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/audit-log',
    summary:
      "List the changes to a group's items, memberships and loans, newest first",
    permission: 'viewReports',
    params: idParamsSchema,
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listAuditEntries(context, params.id, query),
  }),
];
