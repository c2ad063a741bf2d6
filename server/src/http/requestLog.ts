import {randomUUID} from 'node:crypto';
import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../core/logger';

/** Names the route pattern, because paths, queries and headers carry tokens. */
function describeRequest(
  request: Request,
  response: Response,
  responseTime: number,
): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: {req: () => undefined, err: serializeError},
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: (request, response, {responseTime}) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, {responseTime}) =>
      describeRequest(request, response, responseTime),
  });
}
