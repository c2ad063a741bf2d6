import {hashKey} from '@tanstack/react-query';
import type {LiveQuote} from '../../hooks/useLiveQuote';
import {isRetryableError} from '../../utils/ApiError';

type RequestFailure = Pick<LiveQuote<unknown>, 'error' | 'isRefused'>;

/** Combines the errors of a live quote and of the last submission, which counts only while input is unchanged. */
export function getRequestFailure(
  input: object | null,
  quote: RequestFailure,
  submission: {error: Error | null; variables: object | undefined},
): RequestFailure {
  const isCurrent =
    hashKey([{...submission.variables, message: undefined}]) ===
    hashKey([input]);
  const submissionError = isCurrent ? submission.error : null;
  // A submission with an unknown outcome may have taken the units itself, so its retry takes precedence.
  if (isRetryableError(submissionError)) {
    return {error: submissionError, isRefused: false};
  }
  return {
    error: quote.error ?? submissionError,
    isRefused: quote.isRefused,
  };
}
