import type {
  ErrorBody,
  ErrorCode,
  ErrorDetails,
  FieldErrors,
} from '@lendcrate/domain';

/** Failures for which the server sent no error body. */
export const TRANSPORT_ERROR_CODES = [
  'timeout',
  'network_error',
  'request_cancelled',
] as const;

export type ApiErrorCode = ErrorCode | (typeof TRANSPORT_ERROR_CODES)[number];

interface ApiErrorOptions extends Pick<ErrorBody, 'details' | 'fieldErrors'> {
  status?: number;
}

/** The rejection value of every API call. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status?: number;
  readonly details?: ErrorDetails;
  readonly fieldErrors?: FieldErrors;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = options.status;
    this.details = options.details;
    this.fieldErrors = options.fieldErrors;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the outcome of the request is unknown, so that repeating it may succeed. */
export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === undefined ||
      error.status >= 500 ||
      error.code === 'service_unavailable')
  );
}
