import {
  idParamsSchema,
  reportQuerySchema,
  usageReportSchema,
} from '@lendcrate/domain';
import {CSV_CONTENT_TYPE, sendCsv} from '../../http/csvResponse';
import {defineRoute, type Route} from '../../http/defineRoute';
import {exportLoanHistory} from './historyService';
import {getUsageReport} from './usageService';

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/report',
    summary: "Get a group's usage over 12 months",
    permission: 'viewReports',
    params: idParamsSchema,
    query: reportQuerySchema,
    response: usageReportSchema,
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      getUsageReport(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/loans/export',
    summary: "Download a group's loan history as CSV",
    permission: 'viewReports',
    rateLimit: 'downloads',
    params: idParamsSchema,
    produces: CSV_CONTENT_TYPE,
    getGroupId: ({params}) => params.id,
    handle: ({context, params, response}) =>
      sendCsv(response, exportLoanHistory(context, params.id)),
  }),
];
