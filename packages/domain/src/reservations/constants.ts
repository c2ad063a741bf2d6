export const RESERVATION_STATUSES = [
  'pending_payment',
  'reserved',
  'on_loan',
  'overdue',
  'returned_pending',
  'returned',
  'cancelled',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** The units are held but have not been picked up. */
export const UPCOMING_STATUSES: readonly ReservationStatus[] = [
  'pending_payment',
  'reserved',
];
/** The units are not physically in. */
export const CHECKED_OUT_STATUSES: readonly ReservationStatus[] = [
  'on_loan',
  'overdue',
  'returned_pending',
];
/** The statuses that count against stock. */
export const OPEN_STATUSES: readonly ReservationStatus[] = [
  ...UPCOMING_STATUSES,
  ...CHECKED_OUT_STATUSES,
];

export const RESERVATION_VIEWS = [
  'open',
  'upcoming',
  'active',
  'overdue',
  'toConfirm',
  'history',
] as const;
export type ReservationView = (typeof RESERVATION_VIEWS)[number];

export const STATUSES_BY_VIEW: Record<
  ReservationView,
  readonly ReservationStatus[]
> = {
  open: OPEN_STATUSES,
  upcoming: UPCOMING_STATUSES,
  active: CHECKED_OUT_STATUSES,
  overdue: ['overdue'],
  toConfirm: ['returned_pending'],
  history: ['returned', 'cancelled'],
};

export const CANCEL_REASONS = [
  'borrower',
  'admin',
  'unpaid',
  'no_show',
  'unavailable',
  'membership_ended',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** What a caller can do with a reservation. */
export const RESERVATION_ACTIONS = [
  'pay',
  'pickup',
  'return',
  'confirm',
  'reject',
  'cancel',
  'extend',
  'reserveFollowOn',
  'reserveAgain',
  'reportCondition',
  'blockForRepair',
] as const;
export type ReservationAction = (typeof RESERVATION_ACTIONS)[number];

export const MAX_ADVANCE_DAYS = 730;
export const MAX_CALENDAR_DAYS = 366;
export const MAX_BORROW_NOW_DAYS = 14;
export const MAX_BATCH_ITEMS = 50;
export const MAX_WAITLIST_ENTRIES = 100;
export const DEFAULT_REPAIR_DAYS = 7;
export const PAYMENT_TIMEOUT_MINUTES = 15;
