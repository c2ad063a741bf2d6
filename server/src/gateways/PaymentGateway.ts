import type {RefundStatus} from '@lendcrate/domain';

/** Amounts are in minor units, and a `…Ref` is the processor's identifier. */
export interface CheckoutRequest {
  idempotencyKey: string;
  reservationId: string;
  description: string;
  amount: number;
  currency: string;
  settlementFee: number;
  payoutAccountRef: string;
  successUrl: string;
  cancelUrl: string;
}

export interface Capture {
  checkoutRef: string;
  paymentRef: string;
  amount: number;
  currency: string;
}

export interface RefundOutcome {
  /** Null when the processor refused to create the refund. */
  refundRef: string | null;
  status: RefundStatus;
  failureReason: string | null;
}

export type ProcessorEvent =
  | {type: 'captured'; capture: Capture}
  | {type: 'refundChanged'; refundRef: string}
  | {type: 'accountChanged'; accountRef: string};

/** Every asynchronous method rejects with the DomainError processor_unavailable when it gets no result. */
export interface PaymentGateway {
  createCheckout(
    request: CheckoutRequest,
  ): Promise<{checkoutRef: string; checkoutUrl: string}>;
  findCapture(checkoutRef: string): Promise<Capture | null>;
  /** Resolves only once the checkout can no longer be paid: with its capture, or with null. */
  closeCheckout(checkoutRef: string): Promise<Capture | null>;
  /** Refunds in full. For a payment that is already refunded, returns that refund. */
  refundPayment(request: {
    paymentRef: string;
    settlementFee: number;
    idempotencyKey: string;
  }): Promise<RefundOutcome>;
  getRefund(refundRef: string): Promise<RefundOutcome>;
  createAccount(groupId: string): Promise<string>;
  createOnboardingUrl(accountRef: string, returnUrl: string): Promise<string>;
  isAccountReady(accountRef: string): Promise<boolean>;
  /** Throws invalid_signature. Returns null for an event that needs no action. */
  parseWebhook(
    body: Buffer,
    headers: NodeJS.Dict<string | string[]>,
  ): ProcessorEvent | null;
}
