import {
  CARD_IMPORT_FIELDS,
  CARD_TABLE_FORMAT,
  cardImportOptionsSchema,
  cardImportResultSchema,
  dryRunQuerySchema,
  idParamsSchema,
  IMPORT_LIMITS,
  isbnImportInputSchema,
  isbnImportResultSchema,
  ITEM_TABLE_FORMAT,
  ITEM_VALUE_FIELDS,
  itemExportQuerySchema,
  itemImportOptionsSchema,
  itemImportQuerySchema,
  itemImportResultSchema,
} from '@lendcrate/domain';
import {CSV_CONTENT_TYPE, sendCsv} from '../../http/csvResponse';
import {defineRoute, type Route} from '../../http/defineRoute';
import {importCards} from './cardImportService';
import {exportItems} from './exportService';
import {readImportTable} from './files/tableReader';
import {importIsbns} from './isbnImportService';
import {importItems} from './itemImportService';

function defineTemplateRoute(
  resource: 'items' | 'cards',
  headers: readonly string[],
): Route {
  return defineRoute({
    method: 'get',
    path: `/${resource}/import/template`,
    summary: `Download an empty file for importing ${resource}`,
    permission: 'account',
    produces: CSV_CONTENT_TYPE,
    handle: ({response}) =>
      sendCsv(response, {
        fileName: `${resource}-template.csv`,
        headers,
        batches: [],
      }),
  });
}

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/items/import',
    summary: 'Create and update items from a CSV, TSV or XLSX file',
    permission: 'manageItems',
    rateLimit: 'imports',
    query: itemImportQuerySchema,
    body: itemImportOptionsSchema,
    maxFileBytes: IMPORT_LIMITS.fileBytes,
    response: itemImportResultSchema,
    getGroupId: ({query}) => query.groupId,
    prepare: ({file, body}) =>
      readImportTable(file.buffer, ITEM_TABLE_FORMAT, body),
    handle: ({context, query, body}, table) =>
      importItems(context, query, table, body),
  }),
  defineRoute({
    method: 'post',
    path: '/items/import/isbns',
    summary: 'Add books, or copies of them, by ISBN',
    permission: 'manageItems',
    query: itemImportQuerySchema,
    body: isbnImportInputSchema,
    response: isbnImportResultSchema,
    getGroupId: ({query}) => query.groupId,
    handle: ({context, query, body}) => importIsbns(context, query, body),
  }),
  defineRoute({
    method: 'get',
    path: '/items/export',
    summary: 'Download the items that a group owns',
    permission: 'manageItems',
    rateLimit: 'downloads',
    query: itemExportQuerySchema,
    produces: CSV_CONTENT_TYPE,
    getGroupId: ({query}) => query.groupId,
    handle: async ({context, query, response}) =>
      sendCsv(response, await exportItems(context, query.groupId)),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/cards/import',
    summary: 'Issue membership cards from a CSV, TSV or XLSX file',
    permission: 'manageMembers',
    rateLimit: 'imports',
    params: idParamsSchema,
    query: dryRunQuerySchema,
    body: cardImportOptionsSchema,
    maxFileBytes: IMPORT_LIMITS.fileBytes,
    response: cardImportResultSchema,
    getGroupId: ({params}) => params.id,
    prepare: ({file, body}) =>
      readImportTable(file.buffer, CARD_TABLE_FORMAT, body),
    handle: ({context, params, query}, table) =>
      importCards(context, {groupId: params.id, ...query}, table),
  }),
  defineTemplateRoute('items', ITEM_VALUE_FIELDS),
  defineTemplateRoute('cards', CARD_IMPORT_FIELDS),
];
