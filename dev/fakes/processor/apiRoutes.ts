import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from 'express';
import {ZodError} from 'zod';
import {ProcessorError} from './objects';
import * as operations from './operations';
import {SECRET_KEY, type FakeProcessor} from './processor';

type Operation = (input: operations.OperationInput) => Promise<object>;

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const {
    status = 500,
    type = 'api_error',
    code,
    message,
  } = error instanceof ZodError ? new ProcessorError(error.message) : error;
  response
    .status(status)
    .set('Stripe-Should-Retry', 'false')
    .json({error: {type, code, message}});
};

/** The part of Stripe's HTTP API that the payment gateway calls. */
export function createApiApp(processor: FakeProcessor): Express {
  const createHandler =
    (operation: Operation): RequestHandler =>
    async (request, response) => {
      if (!processor.behaviour.isAvailable) {
        throw new ProcessorError(
          'The processor is unavailable',
          undefined,
          503,
          'api_error',
        );
      }
      if (request.get('Authorization') !== `Bearer ${SECRET_KEY}`) {
        throw new ProcessorError('Invalid API key', undefined, 401);
      }
      const parameters = {...request.body, ...request.query, ...request.params};
      const key = request.get('Idempotency-Key');
      const serializedRequest = JSON.stringify([request.path, parameters]);
      const result = await processor.runOperation(parameters, async input => {
        if (!key) {
          return operation(input);
        }
        const [stored] = await input.listObjects('idempotentResponse', {
          id: key,
        });
        if (stored && stored.request !== serializedRequest) {
          throw new ProcessorError(
            `Idempotency-Key ${key} was used with other parameters`,
            undefined,
            400,
            'idempotency_error',
          );
        }
        return (
          stored ??
          (await input.saveObject('idempotentResponse', {
            id: key,
            request: serializedRequest,
            response: await operation(input),
          }))
        ).response;
      });
      response.json(result);
    };

  return express()
    .use(express.urlencoded({extended: true}))
    .post('/v1/checkout/sessions', createHandler(operations.createSession))
    .get('/v1/checkout/sessions/:id', createHandler(operations.retrieveSession))
    .post(
      '/v1/checkout/sessions/:id/expire',
      createHandler(operations.expireSession),
    )
    .post('/v1/refunds', createHandler(operations.createRefund))
    .get('/v1/refunds', createHandler(operations.listRefunds))
    .get('/v1/refunds/:id', createHandler(operations.retrieveRefund))
    .post('/v1/accounts', createHandler(operations.createAccount))
    .get('/v1/accounts/:id', createHandler(operations.retrieveAccount))
    .post('/v1/account_links', createHandler(operations.createAccountLink))
    .use(sendError);
}
