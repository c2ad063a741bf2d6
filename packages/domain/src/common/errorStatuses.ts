import {authErrorStatuses} from '../auth/errorStatuses';
import {cardErrorStatuses} from '../cards/errorStatuses';
import {communityErrorStatuses} from '../community/errorStatuses';
import {groupErrorStatuses} from '../groups/errorStatuses';
import {importErrorStatuses} from '../imports/errorStatuses';
import {itemErrorStatuses} from '../items/errorStatuses';
import {paymentErrorStatuses} from '../payments/errorStatuses';
import {reservationErrorStatuses} from '../reservations/errorStatuses';

/** The HTTP status of every error code. */
export const errorStatuses = {
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  concurrent_update: 409,
  open_reservations: 409,
  payload_too_large: 413,
  validation_failed: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...authErrorStatuses,
  ...cardErrorStatuses,
  ...communityErrorStatuses,
  ...groupErrorStatuses,
  ...importErrorStatuses,
  ...itemErrorStatuses,
  ...paymentErrorStatuses,
  ...reservationErrorStatuses,
} as const;

export type ErrorCode = keyof typeof errorStatuses;
