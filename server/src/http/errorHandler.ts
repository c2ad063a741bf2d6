import {
  createFieldError,
  DomainError,
  errorStatuses,
  type ErrorBody,
} from '@lendcrate/domain';
import type {ErrorRequestHandler} from 'express';
import {unwrapError} from '../core/logger';
import {getSqlState} from '../database/connection';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQL_STATE = /^(08|53|57)/;
// node-postgres reports a lost or unavailable connection without an SQLSTATE.
const OUTAGE_MESSAGE =
  /ECONN|EPIPE|ETIMEDOUT|Connection terminated|not queryable|timeout exceeded when trying to connect/;

function isOutage(error: unknown): boolean {
  const {code, message} = Object(error) as NodeJS.ErrnoException;
  return (
    OUTAGE_SQL_STATE.test(getSqlState(error) ?? '') ||
    OUTAGE_MESSAGE.test(`${code} ${message}`)
  );
}

function convertError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (error instanceof URIError) {
    return createFieldError(
      'path',
      'invalid',
      'The request path has invalid percent-encoding',
    );
  }
  // Express's file middleware marks a bad Range or precondition header with a 4xx status.
  const {status, expose, message} = Object(error);
  if (expose === true && status < 500) {
    return createFieldError('headers', 'invalid', message);
  }
  return isOutage(unwrapError(error))
    ? new DomainError(
        'service_unavailable',
        'The database is unavailable; retry the request',
      )
    : new DomainError(
        'internal_error',
        'The request failed; the server log has its X-Request-Id',
      );
}

export const handleError: ErrorRequestHandler = (
  error,
  request,
  response,
  _next,
) => {
  const {code, message, details, fieldErrors} = convertError(error);
  const status = errorStatuses[code];
  if (status >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  if (response.headersSent) {
    // Closing the socket keeps a truncated download from looking complete.
    response.destroy();
    return;
  }
  for (const header of [
    'Content-Disposition',
    'Content-Encoding',
    'Content-Type',
  ]) {
    response.removeHeader(header);
  }
  if (details?.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  const body: ErrorBody = {code, message, details, fieldErrors};
  response.status(status).set('Cache-Control', 'no-store').json({error: body});
};
