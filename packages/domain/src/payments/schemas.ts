import * as z from 'zod';
import {idSchema, instantSchema} from '../common/fieldSchemas';
import {REFUND_STATUSES} from './refunds';

export const checkoutSchema = z.object({checkoutUrl: z.string()});
export type Checkout = z.output<typeof checkoutSchema>;

/** A captured payment. Amounts are in minor units. */
export const paymentSchema = z.object({
  id: idSchema,
  reservationId: idSchema,
  itemName: z.string(),
  borrowerName: z.string(),
  amount: z.int(),
  currency: z.string(),
  settlementFee: z.int(),
  paidAt: instantSchema,
  /** Its reservation is cancelled. */
  isCancelled: z.boolean(),
  refundStatus: z.enum(REFUND_STATUSES).nullable(),
  /** The caller can start its refund, or retry a failed one. */
  canRefund: z.boolean(),
});
export type Payment = z.output<typeof paymentSchema>;

export const reservationPaymentSchema = z.object({
  /** Null until the processor has captured it. */
  payment: paymentSchema.nullable(),
  /** What the caller's cancellation would do now; null unless the reservation is paid and can be cancelled. */
  cancellationRefund: z.enum(['automatic', 'adminDecides']).nullable(),
});
export type ReservationPayment = z.output<typeof reservationPaymentSchema>;

export const payoutAccountSchema = z.object({
  /** `restricted`: the account was ready, and the processor now needs more details. */
  status: z.enum([
    'notConfigured',
    'currencyNotSupported',
    'none',
    'ready',
    'restricted',
  ]),
  /** An admin has started onboarding an account, which takes over once it is ready. */
  isOnboarding: z.boolean(),
  settlementFeePercent: z.number(),
});
export type PayoutAccount = z.output<typeof payoutAccountSchema>;

export const onboardingInputSchema = z.object({
  /** Starts with a new account even if one is unfinished or restricted. */
  startOver: z.boolean().optional(),
});
export type OnboardingInput = z.output<typeof onboardingInputSchema>;

export const onboardingSchema = z.object({onboardingUrl: z.string()});
export type Onboarding = z.output<typeof onboardingSchema>;
