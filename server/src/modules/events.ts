import type {AccountEvents} from './accounts/events';
import type {GroupEvents} from './groups/events';
import type {ItemEvents} from './items/events';
import type {MessageEvents} from './messages/events';
import type {PaymentEvents} from './payments/events';
import type {ReservationEvents} from './reservations/events';
import type {WaitlistEvents} from './waitlist/events';

/** The payload of each event, by name. */
export type Events = AccountEvents &
  GroupEvents &
  ItemEvents &
  MessageEvents &
  PaymentEvents &
  ReservationEvents &
  WaitlistEvents;
