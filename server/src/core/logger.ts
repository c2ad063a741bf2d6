import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type DestinationStream, type Logger} from 'pino';

/** Drizzle's wrapper repeats the query parameters in its message, so only its cause is used. */
export function unwrapError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Logs an allowlist of properties: driver errors also carry row values and credentials. */
export function serializeError(error: unknown): object {
  const cause = unwrapError(error);
  return cause instanceof Error
    ? {
        type: cause.name,
        message: cause.message,
        code: 'code' in cause ? cause.code : undefined,
        stack: cause.stack,
      }
    : {message: String(cause)};
}

/** Log exceptions as `{err}` with an explicit message. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
