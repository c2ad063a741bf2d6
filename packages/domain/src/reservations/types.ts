import type {Interval, Period} from '../time/types';
import type {ReservationStatus} from './constants';

/** The item settings that the lending rules read. */
export interface LendableItem {
  id: string;
  name: string;
  /** The owner group's. */
  timeZone: string;
  stock: number;
  maxDays: number;
  graceBefore: number;
  graceAfter: number;
  hourly: boolean;
  price: number | null;
}

/** One reservation, or the sum of several with the same interval and status. */
export interface ReservedInterval extends Interval {
  qty: number;
  status: ReservationStatus;
}

export interface ReservationState extends ReservedInterval {
  id: string;
  isHourly: boolean;
  fee: number;
}

/** Everything that decides an item's availability. It omits a reservation that is being changed. */
export interface ItemSchedule {
  item: LendableItem;
  reservations: readonly ReservedInterval[];
  blockedRanges: readonly Interval[];
  /** Epoch milliseconds. */
  now: number;
}

export interface PeriodRequest {
  period: Period;
  qty: number;
}
