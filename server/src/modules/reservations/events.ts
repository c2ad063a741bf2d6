import type {MessageContent} from '@lendcrate/domain';
import type {ReservationRow} from './tables';

export interface ReservationEventItem {
  id: string;
  name: string;
  ownerGroupId: string;
  timeZone: string;
}

export type ReservationChangeAction =
  | 'created'
  | 'paid'
  | 'pickedUp'
  | 'returned'
  | 'confirmed'
  | 'rejected'
  | 'cancelled'
  | 'extended'
  | 'markedOverdue';

export interface ReservationEvents {
  /**
   * Published with the item locked. Borrow now publishes one `created` with status
   * on_loan. After `returned`, status is returned or returned_pending.
   */
  reservationChanged: {
    action: ReservationChangeAction;
    reservation: ReservationRow;
    /** Null for `created`. */
    previous: ReservationRow | null;
    item: ReservationEventItem;
    /** The borrower's first message; only with `created`, and never empty. */
    message?: MessageContent;
  };
  /** An admin confirmed a lower stock or a blocked range over these open reservations. */
  reservationsConflicted: {
    conflicts: {reservation: ReservationRow; item: ReservationEventItem}[];
  };
  /** The messages module stores message in the reservation's thread. */
  conditionReported: {
    reservation: ReservationRow;
    item: ReservationEventItem;
    message: MessageContent;
  };
}
