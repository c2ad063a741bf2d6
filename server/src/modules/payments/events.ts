import type {ReservationEventItem} from '../reservations/events';
import type {ReservationRow} from '../reservations/tables';
import type {PaymentRow} from './tables';

interface PaymentEvent {
  payment: PaymentRow;
  reservation: ReservationRow;
  item: ReservationEventItem;
}

/** A confirmed payment is the `paid` action of reservationChanged. */
export interface PaymentEvents {
  refundChanged: PaymentEvent & {status: 'succeeded' | 'failed'};
  /** A paid reservation was cancelled without an automatic refund. */
  refundDecisionNeeded: PaymentEvent;
  /** An admin started or retried a refund. */
  refundRequested: PaymentEvent;
  /** Also published for a group's first account. context.actorId is the admin who onboarded it. */
  payoutAccountReplaced: {groupId: string};
}
