import {
  cardSheetRequestSchema,
  idParamsSchema,
  labelSheetRequestSchema,
} from '@lendcrate/domain';
import type {Response} from 'express';
import {defineRoute, type Route} from '../../http/defineRoute';
import {createCardSheet, createLabelSheet} from './service';

function sendPdf(response: Response, fileName: string, bytes: Buffer): void {
  response.attachment(fileName).set('Cache-Control', 'no-store').send(bytes);
}

// These routes write nothing. They use POST because a selection of ids does not fit in a URL.
const sheetRouteOptions = {
  method: 'post',
  params: idParamsSchema,
  produces: 'application/pdf',
  rateLimit: 'downloads',
  transactional: false,
} as const;

export const printingRoutes: Route[] = [
  defineRoute({
    ...sheetRouteOptions,
    path: '/groups/:id/label-sheets',
    summary:
      "Render QR labels for a selection, a folder or all of a group's items",
    permission: 'manageItems',
    body: labelSheetRequestSchema,
    getGroupId: ({params}) => params.id,
    handle: async ({context, params, body, response}) =>
      sendPdf(
        response,
        'labels.pdf',
        await createLabelSheet(context, params.id, body),
      ),
  }),
  defineRoute({
    ...sheetRouteOptions,
    path: '/groups/:id/card-sheets',
    summary: 'Render membership cards',
    permission: 'manageMembers',
    body: cardSheetRequestSchema,
    getGroupId: ({params}) => params.id,
    handle: async ({context, params, body, response}) =>
      sendPdf(
        response,
        'cards.pdf',
        await createCardSheet(context, params.id, body),
      ),
  }),
];
