import type {CancelReason} from '../reservations/constants';
import {HOUR_MS} from '../time/calendarDates';

export const REFUND_STATUSES = ['pending', 'succeeded', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** Instants are epoch milliseconds. */
interface Cancellation {
  cancelReason?: CancelReason | null;
  /** Also true when the borrower cancels by leaving the group. */
  isByBorrower: boolean;
  cancelledAt: number;
  start: number;
  paidAt: number;
}

/** False where the item may have been used, in which case an admin decides. */
export function isRefundAutomatic({
  cancelReason,
  isByBorrower,
  cancelledAt,
  start,
  paidAt,
}: Cancellation): boolean {
  if (isByBorrower) {
    return cancelledAt <= start || cancelledAt - paidAt <= HOUR_MS;
  }
  return cancelReason !== 'no_show';
}
