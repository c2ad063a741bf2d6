import * as z from 'zod';
import {codeSchema, dateSchema, idSchema} from '../common/fieldSchemas';
import {pageQuerySchema} from '../common/pageSchemas';
import {
  messageContentSchema,
  messageInputSchema,
} from '../community/messageSchemas';
import {countDays} from '../time/calendarDates';
import {
  MAX_BATCH_ITEMS,
  MAX_CALENDAR_DAYS,
  RESERVATION_VIEWS,
} from './constants';

const slotTimeSchema = z
  .string()
  .refine(time => /^(([01]\d|2[0-3]):[03]0|24:00)$/.test(time), {
    message: 'time must be HH:mm in 30-minute steps, from 00:00 to 24:00',
    params: {code: 'invalid_time_step'},
    abort: true,
  });
const qtySchema = z.int().min(1).max(1_000_000).default(1);

/** Either startDate and endDate, or date, startTime and endTime; parsePeriod checks the combination. */
const periodFieldsSchema = z.object({
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  date: dateSchema.optional(),
  startTime: slotTimeSchema.optional(),
  endTime: slotTimeSchema.optional(),
});
export type PeriodFields = z.output<typeof periodFieldsSchema>;

/** Members send groupId; non-members send the item's qrCode. */
export const lendingAccessSchema = z.object({
  groupId: idSchema.optional(),
  qrCode: codeSchema.optional(),
});
export type LendingAccess = z.output<typeof lendingAccessSchema>;

/** POST /reservations/quote → Quote. POST /waitlist-entries → 201 WaitlistEntry. */
export const quoteInputSchema = z.object({
  itemId: idSchema,
  qty: qtySchema,
  ...lendingAccessSchema.shape,
  ...periodFieldsSchema.shape,
});
export type QuoteInput = z.output<typeof quoteInputSchema>;

/** POST /reservations → 201 CreatedReservation. */
export const reservationInputSchema = quoteInputSchema.extend({
  message: messageContentSchema.optional(),
});
export type ReservationInput = z.output<typeof reservationInputSchema>;

/** POST /reservations/:id/extend → Reservation. Day loans take endDate, hourly ones endTime. */
export const loanEndSchema = periodFieldsSchema.pick({
  endDate: true,
  endTime: true,
});
export type LoanEnd = z.output<typeof loanEndSchema>;

/** POST /reservations/borrow-now → 201 Reservation. Without an end, the server's proposal applies. */
export const borrowNowInputSchema = z.object({
  itemId: idSchema,
  qty: qtySchema,
  ...lendingAccessSchema.shape,
  ...loanEndSchema.shape,
});
export type BorrowNowInput = z.output<typeof borrowNowInputSchema>;

/** POST /groups/:id/loans → 201 Reservation. Borrow now, by an admin for membershipId. */
export const lendInputSchema = z.object({
  itemId: idSchema,
  membershipId: idSchema,
  qty: qtySchema,
  ...loanEndSchema.shape,
});
export type LendInput = z.output<typeof lendInputSchema>;

/**
 * POST /reservations/:id/return → Reservation. pickup, cancel, confirm and reject take no body.
 * After the return, POST /reservations/:id/condition takes condition as its body.
 */
export const returnInputSchema = z.object({
  condition: messageInputSchema.optional(),
});

/** POST /reservations/:id/block-for-repair → Reservation. Blocks from today, by default for DEFAULT_REPAIR_DAYS. */
export const repairInputSchema = z.object({
  endDate: dateSchema.optional(),
  confirmConflicts: z.boolean().optional(),
});
export type RepairInput = z.output<typeof repairInputSchema>;

/** POST /groups/:id/returns → ScannedReturn. code is an item's qrCode or an ISBN. */
export const scannedReturnInputSchema = z.object({code: codeSchema});

/**
 * POST /reservation-batches → 201 ReservationBatch. POST /reservation-batches/quote → 204.
 * GET /reservation-batches/:id and POST /reservation-batches/:id/pickup|return → ReservationBatch.
 */
export const reservationBatchInputSchema = z.object({
  groupId: idSchema,
  items: z
    .array(z.object({itemId: idSchema, qty: qtySchema}))
    .min(1)
    .max(MAX_BATCH_ITEMS)
    .refine(
      items => new Set(items.map(item => item.itemId)).size === items.length,
      'items must not repeat an itemId',
    ),
  ...periodFieldsSchema.shape,
});
export type ReservationBatchInput = z.output<
  typeof reservationBatchInputSchema
>;

/**
 * GET /reservations (own) and GET /groups/:id/loans (admins) → Page<Reservation>.
 * Open views sort by the next start or end, and history by the latest closed.
 * Without a view, own reservations are all listed, latest created first; group loans use `open`.
 */
export const reservationListQuerySchema = pageQuerySchema.extend({
  view: z.enum(RESERVATION_VIEWS).optional(),
  itemId: idSchema.optional(),
});
export type ReservationListQuery = z.output<typeof reservationListQuerySchema>;

export const groupLoanQuerySchema = reservationListQuerySchema.extend({
  /** A user id, or the membership id of a card. */
  borrowerId: idSchema.optional(),
});
export type GroupLoanQuery = z.output<typeof groupLoanQuerySchema>;

/** GET /items/:id/availability → AvailabilityCalendar. */
export const availabilityQuerySchema = lendingAccessSchema
  .extend({startDate: dateSchema, endDate: dateSchema})
  .refine(
    ({startDate, endDate}) =>
      startDate <= endDate &&
      countDays(startDate, endDate) <= MAX_CALENDAR_DAYS,
    {
      path: ['endDate'],
      message: `startDate to endDate must span 1 to ${MAX_CALENDAR_DAYS} days`,
    },
  );
export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;

/** GET /items/:id/schedule → DaySchedule. */
export const dayScheduleQuerySchema = lendingAccessSchema.extend({
  date: dateSchema,
});
export type DayScheduleQuery = z.output<typeof dayScheduleQuerySchema>;

/** GET /waitlist-entries → Page<WaitlistEntry>. DELETE /waitlist-entries/:id → 204. */
export const waitlistQuerySchema = pageQuerySchema.extend({
  itemId: idSchema.optional(),
});
export type WaitlistQuery = z.output<typeof waitlistQuerySchema>;
