import type {ErrorDetails, FieldError} from '../common/errors';

export interface ParseFailure {
  value?: undefined;
  error: FieldError;
}

export type ParseResult<Value> =
  {value: Value; error?: undefined} | ParseFailure;

export function createParseFailure(
  code: string,
  message: string,
  details?: ErrorDetails,
): ParseFailure {
  return {error: {code, message, details}};
}
