import type {ErrorCode} from './errorStatuses';

export type ErrorDetails = Record<string, unknown>;

export interface FieldError {
  /** Selects the user's text; details are its interpolation values. */
  code: string;
  message: string;
  details?: ErrorDetails;
}

/** Keyed by the field's dot-separated path. */
export type FieldErrors = Record<string, FieldError>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
  fieldErrors?: FieldErrors;
}

/** A refusal that the caller can act on. Any other exception is a defect or an outage. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;
  readonly fieldErrors?: FieldErrors;

  constructor(
    code: ErrorCode,
    message: string,
    options: Pick<ErrorBody, 'details' | 'fieldErrors'> = {},
  ) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = options.details;
    this.fieldErrors = options.fieldErrors;
  }
}

/** Creates a 422 for one field. */
export function createFieldError(
  field: string,
  code: string,
  message: string,
  details?: ErrorDetails,
): DomainError {
  return new DomainError('validation_failed', message, {
    fieldErrors: {[field]: {code, message, details}},
  });
}

/** Returns value, or throws a 404 that names description, such as `itemId 7c1e…`. */
export function requireFound<Value>(
  value: Value | null | undefined,
  description: string,
): Value {
  if (value === null || value === undefined) {
    throw new DomainError('not_found', `${description} was not found`);
  }
  return value;
}
