import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {errorStatuses} from '@lendcrate/domain';
import * as z from 'zod';
import {getSuccessStatus, type Route} from '../../http/defineRoute';

const detailsSchema = z.record(z.string(), z.unknown()).optional();
const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(errorStatuses)),
      message: z.string(),
      details: detailsSchema,
      fieldErrors: z
        .record(
          z.string(),
          z.object({
            code: z.string(),
            message: z.string(),
            details: detailsSchema,
          }),
        )
        .optional(),
    }),
  })
  .meta({id: 'ErrorResponse'});
const fileFieldSchema = z.object({file: z.string().meta({format: 'binary'})});

function describeRequestBody({
  body,
  maxFileBytes,
}: Route): NonNullable<RouteConfig['request']>['body'] {
  if (maxFileBytes) {
    return {
      content: {
        'multipart/form-data': {
          schema: body ? fileFieldSchema.and(body) : fileFieldSchema,
        },
      },
    };
  }
  return body && {content: {'application/json': {schema: body}}};
}

function describeRoute(route: Route): RouteConfig {
  const content = route.produces
    ? {[route.produces]: {schema: z.string().meta({format: 'binary'})}}
    : route.response && {'application/json': {schema: route.response}};
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: `Permission: ${route.permission}`,
    tags: route.path.split('/').slice(1, 2),
    security: route.permission === 'public' ? [] : [{bearer: []}],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      body: describeRequestBody(route),
    },
    responses: {
      [getSuccessStatus(route)]: {description: 'Success', content},
      default: {
        description: 'Error',
        content: {'application/json': {schema: errorResponseSchema}},
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): Record<string, unknown> {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: {type: 'http', scheme: 'bearer'},
    },
    ...routes.map(route => ({
      type: 'route' as const,
      route: describeRoute(route),
    })),
  ]);
  return {
    ...generator.generateDocument({
      openapi: '3.1.0',
      info: {title: 'Lendcrate API', version: '1'},
    }),
  };
}
