import {
  DomainError,
  errorStatuses,
  parseInput,
  type GroupAction,
} from '@lendcrate/domain';
import {Router, type RequestHandler} from 'express';
import {requireGroupPermission} from '../core/caller';
import type {ServiceContext} from '../core/context';
import {runTransaction} from '../database/transaction';
import {findRequestCaller, requireSession} from './authentication';
import {
  getSuccessStatus,
  type Route,
  type RouteInput,
  type UploadedFile,
} from './defineRoute';
import {
  findStoredResult,
  readIdempotentRequest,
  runIdempotentTransaction,
} from './idempotency';
import {createRateLimiter, type RateLimiter} from './rateLimits';
import {createBodyReader} from './requestBody';

async function executeRoute(route: Route, input: RouteInput): Promise<unknown> {
  if (!(route.transactional ?? route.method !== 'get')) {
    return route.handle(input, await route.prepare?.(input));
  }
  const idempotentRequest = readIdempotentRequest(input);
  // Processing a file is slow, so its repeat is worth detecting with an extra query.
  const stored =
    idempotentRequest && route.maxFileBytes
      ? await findStoredResult(input.context, idempotentRequest)
      : null;
  if (stored) {
    return stored.result;
  }
  const prepared = await route.prepare?.(input);
  const runHandler = (context: ServiceContext): Promise<unknown> =>
    route.handle({...input, context}, prepared);
  return idempotentRequest
    ? runIdempotentTransaction(input.context, idempotentRequest, runHandler)
    : runTransaction(input.context, runHandler);
}

function isCredentialFailure(error: unknown): boolean {
  return (
    error instanceof DomainError &&
    [401, 404].includes(errorStatuses[error.code])
  );
}

function createRouteHandler(
  context: ServiceContext,
  rateLimiter: RateLimiter,
  route: Route,
): RequestHandler {
  const isPublic = route.permission === 'public';
  const readBody =
    route.body || route.maxFileBytes || route.hasRawBody
      ? createBodyReader(route)
      : undefined;

  return async (request, response) => {
    const caller = isPublic ? null : await findRequestCaller(context, request);
    const limitKey = caller?.actorId ?? request.ip ?? 'unknown';
    await rateLimiter.consumePoint(
      caller ? 'requests' : 'anonymousRequests',
      limitKey,
    );
    if (!isPublic) {
      requireSession(caller, route.permission);
    }
    if (route.rateLimit) {
      await rateLimiter.consumePoint(route.rateLimit, limitKey);
    }

    await readBody?.(request, response);
    const input: RouteInput = {
      context: {...context, actorId: caller?.actorId ?? null},
      caller,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      file: request.file as UploadedFile,
      request,
      response,
    };
    if (caller && route.getGroupId) {
      requireGroupPermission(
        caller,
        route.getGroupId(input),
        route.permission as GroupAction,
      );
    }

    const failureLimit =
      typeof route.failureLimit === 'function'
        ? route.failureLimit(input)
        : route.failureLimit;
    if (failureLimit) {
      await rateLimiter.requireRemainingPoint(failureLimit, limitKey);
    }
    const committedResult = await executeRoute(route, input).catch(
      async (error: unknown) => {
        if (failureLimit && isCredentialFailure(error)) {
          await rateLimiter.consumePoint(failureLimit, limitKey);
        }
        throw error;
      },
    );
    const result = route.afterCommit
      ? await route.afterCommit(input, committedResult)
      : committedResult;

    if (route.response) {
      response
        .status(getSuccessStatus(route))
        .set('Cache-Control', 'no-store')
        .json(result);
    } else if (!route.produces) {
      response.status(getSuccessStatus(route)).end();
    }
  };
}

export function createRouter(context: ServiceContext, routes: Route[]): Router {
  const router = Router();
  const rateLimiter = createRateLimiter(context);
  // ':' sorts before letters, so descending order matches /items/export before /items/:id.
  for (const route of routes.toSorted((first, second) =>
    first.path < second.path ? 1 : -1,
  )) {
    router[route.method](
      route.path,
      createRouteHandler(context, rateLimiter, route),
    );
  }
  return router;
}
