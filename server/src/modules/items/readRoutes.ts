import {
  codeSchema,
  createPageSchema,
  hashtagQuerySchema,
  hashtagUsageSchema,
  idParamsSchema,
  isbnSchema,
  itemAccessQuerySchema,
  itemListQuerySchema,
  itemSchema,
  itemSummarySchema,
  pageQuerySchema,
} from '@lendcrate/domain';
import * as z from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {selectFailureLimit} from '../reservations/access';
import {getItem, getItemByCode, getItemByIsbn} from './detailService';
import {listArchivedItems, listHashtags, listItems} from './listService';

export const itemReadRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/items',
    summary: "List, search and filter a group's items",
    permission: 'viewGroup',
    params: idParamsSchema,
    query: itemListQuerySchema,
    response: createPageSchema(itemSummarySchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) => listItems(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/archived-items',
    summary: 'List the archived items that a group owns',
    permission: 'manageItems',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(itemSummarySchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listArchivedItems(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/hashtags',
    summary: "List a group's hashtags, most used first",
    permission: 'viewGroup',
    params: idParamsSchema,
    query: hashtagQuerySchema,
    response: createPageSchema(hashtagUsageSchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listHashtags(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/items/by-isbn/:isbn',
    summary: "Get a group's copy of a book",
    permission: 'viewGroup',
    params: idParamsSchema.extend({isbn: isbnSchema}),
    response: itemSchema,
    getGroupId: ({params}) => params.id,
    handle: ({context, caller, params}) =>
      getItemByIsbn(context, caller, params.id, params.isbn),
  }),
  defineRoute({
    method: 'get',
    path: '/items/by-code/:qrCode',
    summary: 'Get an item by its scanned or typed code',
    permission: 'session',
    failureLimit: 'typedCodeFailures',
    params: z.object({qrCode: codeSchema}),
    response: itemSchema,
    handle: ({context, caller, params}) =>
      getItemByCode(context, caller, params.qrCode),
  }),
  defineRoute({
    method: 'get',
    path: '/items/:id',
    summary: 'Get an item; non-members send its qrCode',
    permission: 'session',
    params: idParamsSchema,
    query: itemAccessQuerySchema,
    failureLimit: ({query}) => selectFailureLimit(query),
    response: itemSchema,
    handle: ({context, caller, params, query}) =>
      getItem(context, caller, params.id, query.qrCode),
  }),
];
