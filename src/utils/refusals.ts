import type {RefusalDetails} from '@lendcrate/domain';
import {ApiError} from './ApiError';

/** Returns the details of an error about one item, or null for any other error. */
export function getRefusalDetails(error: unknown): RefusalDetails | null {
  return error instanceof ApiError && error.details?.itemId
    ? (error.details as RefusalDetails)
    : null;
}
