import type {GroupAction} from '@lendcrate/domain';
import type {Request, Response} from 'express';
import type * as z from 'zod';
import type {AccountCaller, Caller} from '../core/caller';
import type {ServiceContext} from '../core/context';
import type {RateLimitName} from './rateLimits';

/** `session` admits accounts and cards; `account` refuses cards with 403. */
export type Permission = 'public' | 'session' | 'account' | GroupAction;

type CallerFor<Required extends Permission> = Required extends 'public'
  ? null
  : Required extends 'account'
    ? AccountCaller
    : Caller;

export interface UploadedFile {
  buffer: Buffer;
  originalname: string;
}

export interface RouteInput<
  Required extends Permission = Permission,
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  context: ServiceContext;
  caller: CallerFor<Required>;
  params: Params;
  query: Query;
  body: Body;
  /** The multipart field `file`. Set only on routes that declare maxFileBytes. */
  file: UploadedFile;
  request: Request;
  response: Response;
}

interface RouteDefinition<
  Required extends Permission,
  Params,
  Query,
  Body,
  Prepared,
  Result,
  Input = RouteInput<Required, Params, Query, Body>,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  permission: Required;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** JSON, or the text fields of a multipart request. */
  body?: z.ZodType<Body>;
  /** Makes the request multipart, with one required `file`. */
  maxFileBytes?: number;
  /** Leaves `request.body` as a Buffer. */
  hasRawBody?: boolean;
  /** Types the result and documents it. The result is sent as returned, so it must hold no private field. */
  response?: z.ZodType<Result>;
  /** The content type of a route whose handler writes to `response` itself. */
  produces?: string;
  /** Defaults to 200, or to 204 without a response schema. */
  status?: number;
  /** Counted on every request, per caller or else per address. */
  rateLimit?: RateLimitName;
  /** Counted when the route answers 401 or 404. A function selects the limit per request. */
  failureLimit?: RateLimitName | ((input: Input) => RateLimitName | undefined);
  /**
   * The group in which a GroupAction permission is checked. Without it the
   * service calls requireGroupPermission once it has loaded the resource.
   */
  getGroupId?: (input: Input) => string;
  /** Defaults to true except for GET. A transactional route honours Idempotency-Key. */
  transactional?: boolean;
  /** Slow work before the transaction begins. */
  prepare?: (input: Input) => Promise<Prepared>;
  handle: (input: Input, prepared: Prepared) => Promise<NoInfer<Result>>;
  /** Network calls, made without row locks. Also runs when a stored result is replayed. */
  afterCommit?: (
    input: Input,
    result: NoInfer<Result>,
  ) => Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<
  Permission,
  unknown,
  unknown,
  unknown,
  unknown,
  unknown
>;

/** Declares a route's schemas, permission and handler, and infers the handler's types from the schemas. */
export function defineRoute<
  Required extends Permission,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Prepared = undefined,
  Result = void,
>(
  definition: RouteDefinition<Required, Params, Query, Body, Prepared, Result>,
): Route {
  return definition as unknown as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.produces ? 200 : 204);
}
