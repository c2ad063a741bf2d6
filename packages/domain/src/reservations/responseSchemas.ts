import * as z from 'zod';
import {dateSchema, idSchema, instantSchema} from '../common/fieldSchemas';
import type {LocalPeriod} from '../time/types';
import {
  CANCEL_REASONS,
  RESERVATION_ACTIONS,
  RESERVATION_STATUSES,
} from './constants';

/** In the item's time zone. endDate is inclusive; the times are null for whole days. */
export const localPeriodSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
});

export const reservationSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  itemName: z.string(),
  itemPhotoUrl: z.string().nullable(),
  groupId: idSchema,
  /** Null for a caller who is not a member. */
  groupName: z.string().nullable(),
  /** Set for a non-member borrower, who sends it in place of groupId. */
  qrCode: z.string().nullable(),
  batchId: idSchema.nullable(),
  borrowerName: z.string(),
  borrowerUserId: idSchema.nullable(),
  borrowerMembershipId: idSchema.nullable(),
  isOwn: z.boolean(),
  status: z.enum(RESERVATION_STATUSES),
  qty: z.int(),
  start: instantSchema,
  end: instantSchema,
  ...localPeriodSchema.shape,
  timeZone: z.string(),
  /** The server's current date in timeZone. */
  today: dateSchema,
  /** Minor units; 0 when free. */
  fee: z.int(),
  currency: z.string(),
  /** Null unless status is pending_payment. */
  paymentSecondsLeft: z.int().nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** Null without a condition report. Its photos are in the message thread. */
  conditionNote: z.string().nullable(),
  pickedUpAt: instantSchema.nullable(),
  returnedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  actions: z.array(z.enum(RESERVATION_ACTIONS)),
});
export type Reservation = z.output<typeof reservationSchema>;

export const createdReservationSchema = reservationSchema.extend({
  /** Null when free, and when the card processor is unreachable. */
  checkoutUrl: z.string().nullable(),
});
export type CreatedReservation = z.output<typeof createdReservationSchema>;

/** fee = price × qty × dayCount. */
export const quoteSchema = z.object({
  fee: z.int(),
  currency: z.string(),
  price: z.int(),
  qty: z.int(),
  dayCount: z.int(),
});
export type Quote = z.output<typeof quoteSchema>;

/** The details of an error about one item. */
export type RefusalDetails = {
  itemId: string;
  itemName: string;
  /** not_available and units_checked_out. */
  availableQty?: number;
  /** not_available and blocked_range: the next free period of the requested length and qty. */
  nextAvailable?: LocalPeriod | null;
  /** max_days_exceeded. */
  maxDays?: number;
  /** pickup_too_early: the first pickup. start_in_past and start_too_late: the limit. */
  date?: string;
  time?: string | null;
};

/** GET /reservations/summary (own) and GET /groups/:id/loans/summary. Each count stops at 100. */
export const loanSummarySchema = z.object({
  /** Loans that are overdue or end within 24 hours. */
  dueCount: z.int(),
  overdueCount: z.int(),
  toConfirmCount: z.int(),
});
export type LoanSummary = z.output<typeof loanSummarySchema>;

/** GET /items/:id/lending, with LendingAccess as the query. */
export const itemLendingSchema = z.object({
  timeZone: z.string(),
  today: dateSchema,
  /** HH:mm of the current 30-minute slot. */
  currentSlot: z.string(),
  latestStartDate: dateSchema,
  /** The longest loan of one unit that can start now; null for a priced or unavailable item. */
  borrowNow: localPeriodSchema.nullable(),
  /** The first day on which one unit is free throughout. */
  nextAvailableDate: dateSchema.nullable(),
  /** The item has a price, and its owner group cannot take payments. */
  isPayoutMissing: z.boolean(),
  /** The caller's open reservations of the item. */
  reservations: z.array(reservationSchema),
  /** The reservation that scanning the item picks up. */
  startedReservationId: idSchema.nullable(),
});
export type ItemLending = z.output<typeof itemLendingSchema>;

const dayAvailabilitySchema = z.object({
  date: dateSchema,
  availableQty: z.int(),
  isBlocked: z.boolean(),
  /** For hourly items: whether a unit is free in any slot that is not past. */
  hasFreeSlot: z.boolean().optional(),
});
export type DayAvailability = z.output<typeof dayAvailabilitySchema>;

export const availabilityCalendarSchema = z.object({
  data: z.array(dayAvailabilitySchema),
});
export type AvailabilityCalendar = z.output<typeof availabilityCalendarSchema>;

const slotAvailabilitySchema = z.object({
  startTime: z.string(),
  endTime: z.string(),
  availableQty: z.int(),
});
export type SlotAvailability = z.output<typeof slotAvailabilitySchema>;

const scheduleEntrySchema = z.object({
  /** Null unless the caller can open the reservation. */
  id: idSchema.nullable(),
  /** Null for other groups' and non-members' reservations. */
  borrowerName: z.string().nullable(),
  isOwn: z.boolean(),
  qty: z.int(),
  ...localPeriodSchema.shape,
});
export type ScheduleEntry = z.output<typeof scheduleEntrySchema>;

export const dayScheduleSchema = dayAvailabilitySchema
  .omit({hasFreeSlot: true})
  .extend({
    /** The slots that are not past; empty unless the item is hourly. */
    slots: z.array(slotAvailabilitySchema),
    /** The first 100, by start. */
    reservations: z.array(scheduleEntrySchema),
  });
export type DaySchedule = z.output<typeof dayScheduleSchema>;

/** GET /reservations/:id/extension. */
export const extensionOptionsSchema = z.object({
  /** The reservation's period at its latest possible end; null when it cannot be extended. */
  longestPeriod: localPeriodSchema.nullable(),
});
export type ExtensionOptions = z.output<typeof extensionOptionsSchema>;

export const scannedReturnSchema = z.object({
  /** Set when exactly one loan matched; it is now returned. */
  returned: reservationSchema.nullable(),
  /** The loans to choose from when several matched; none was changed. */
  candidates: z.array(reservationSchema),
});
export type ScannedReturn = z.output<typeof scannedReturnSchema>;

export const reservationBatchSchema = z.object({
  id: idSchema,
  reservations: z.array(reservationSchema),
});
export type ReservationBatch = z.output<typeof reservationBatchSchema>;

export const waitlistEntrySchema = z.object({
  id: idSchema,
  itemId: idSchema,
  itemName: z.string(),
  groupId: idSchema,
  /** Set for a non-member, who sends it in place of groupId. */
  qrCode: z.string().nullable(),
  qty: z.int(),
  ...localPeriodSchema.shape,
});
export type WaitlistEntry = z.output<typeof waitlistEntrySchema>;

/** An element of details.conflicts in an unconfirmed_conflicts error. */
export const reservationConflictSchema = z.object({
  reservationId: idSchema,
  itemId: idSchema,
  itemName: z.string(),
  borrowerName: z.string(),
  qty: z.int(),
  ...localPeriodSchema.shape,
});
export type ReservationConflict = z.output<typeof reservationConflictSchema>;
