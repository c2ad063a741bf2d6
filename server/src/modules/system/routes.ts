import {sql} from 'drizzle-orm';
import * as z from 'zod';
import {listRoutes} from '../../core/serverModule';
import {defineRoute, type Route} from '../../http/defineRoute';
import {buildOpenApiDocument} from './openApi';

let openApiDocument: Record<string, unknown> | undefined;

export const systemRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server is ready and the database answers',
    permission: 'public',
    response: z.object({status: z.literal('ok')}),
    async handle({context}) {
      await context.db.execute(sql`select 1`);
      return {status: 'ok' as const};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Get this OpenAPI document',
    permission: 'public',
    response: z.record(z.string(), z.unknown()),
    async handle({context}) {
      openApiDocument ??= buildOpenApiDocument(listRoutes(context.modules));
      return openApiDocument;
    },
  }),
];
