import * as z from 'zod';
import {idSchema, instantSchema} from '../common/fieldSchemas';
import {pageQuerySchema} from '../common/pageSchemas';
import {localPeriodSchema} from '../reservations/responseSchemas';
import {AUDIT_ACTIONS, AUDIT_CATEGORIES} from './auditActions';

export const auditQuerySchema = pageQuerySchema.extend({
  category: z.enum(AUDIT_CATEGORIES).optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

/** Values as they were at the time of the change. */
const auditDetailsSchema = z
  .object({
    itemId: idSchema,
    itemName: z.string(),
    reservationId: idSchema,
    itemCount: z.int(),
    period: localPeriodSchema,
    /** The currency of a price in changedFields. */
    currency: z.string(),
    changedFields: z.record(
      z.string(),
      z.object({from: z.unknown(), to: z.unknown()}),
    ),
  })
  .partial();
export type AuditDetails = z.output<typeof auditDetailsSchema>;

export const auditEntrySchema = auditDetailsSchema.extend({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  category: z.enum(AUDIT_CATEGORIES),
  /** Null for a job or the card processor, and empty for a deleted account. */
  actorName: z.string().nullable(),
  /** The member or borrower concerned. */
  subjectName: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

/** YYYY-MM. */
const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

/** The report covers the 12 months that end with month, which defaults to the current one. */
export const reportQuerySchema = z.object({month: monthSchema.optional()});
export type ReportQuery = z.output<typeof reportQuerySchema>;

const reportItemSchema = z.object({id: idSchema, name: z.string()});
export type ReportItem = z.output<typeof reportItemSchema>;

export const usageReportSchema = z.object({
  currentMonth: monthSchema,
  /** A loan counts in the local month of its pickup. */
  months: z.array(z.object({month: monthSchema, loanCount: z.int()})),
  mostBorrowed: z.array(reportItemSchema.extend({loanCount: z.int()})),
  /** Over all time. neverBorrowed has the first 50 by name. */
  itemCount: z.int(),
  neverBorrowedCount: z.int(),
  neverBorrowed: z.array(reportItemSchema),
  onTimeCount: z.int(),
  /** Returned after its end, or still out past it. */
  lateCount: z.int(),
});
export type UsageReport = z.output<typeof usageReportSchema>;

export const calendarFeedSchema = z.object({url: z.string().nullable()});
export type CalendarFeed = z.output<typeof calendarFeedSchema>;
