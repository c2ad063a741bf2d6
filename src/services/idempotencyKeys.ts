import {v4 as createUuid} from 'uuid';
import {hasErrorCode, isRetryableError} from '../utils/ApiError';

/** An identical request sent later than this after the last attempt is a new request. */
const RETRY_WINDOW_MS = 30 * 60_000;

const unsettledRequests = new Map<string, {key: string; expiresAt: number}>();

/**
 * Calls sendRequest with an idempotency key. Requests with one fingerprint
 * share the key until the server has accepted or refused one of them.
 */
export async function sendIdempotently<Result>(
  fingerprint: string,
  sendRequest: (key: string) => Promise<Result>,
): Promise<Result> {
  const previous = unsettledRequests.get(fingerprint);
  const key =
    previous && previous.expiresAt > Date.now() ? previous.key : createUuid();
  unsettledRequests.set(fingerprint, {
    key,
    expiresAt: Date.now() + RETRY_WINDOW_MS,
  });
  try {
    const result = await sendRequest(key);
    unsettledRequests.delete(fingerprint);
    return result;
  } catch (error) {
    // These two refusals say nothing about the outcome of an earlier attempt.
    if (
      !isRetryableError(error) &&
      !hasErrorCode(error, 'rate_limited', 'concurrent_update')
    ) {
      unsettledRequests.delete(fingerprint);
    }
    throw error;
  }
}

export function clearIdempotencyKeys(): void {
  unsettledRequests.clear();
}
