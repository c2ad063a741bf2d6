import {randomBytes} from 'node:crypto';
import type Stripe from 'stripe';

/** The fields of Stripe's objects that the fake maintains, by kind. */
export interface ProcessorObjects {
  session: Pick<
    Stripe.Checkout.Session,
    | 'id'
    | 'url'
    | 'status'
    | 'payment_status'
    | 'expires_at'
    | 'client_reference_id'
  > & {
    amount_total: number;
    currency: string;
    payment_intent: string | null;
    success_url: string;
    cancel_url: string;
    metadata: {
      productName: string;
      destination: string;
      applicationFee: number;
    };
  };
  refund: Pick<Stripe.Refund, 'id' | 'amount' | 'status'> & {
    payment_intent: string;
  };
  account: Pick<Stripe.Account, 'id' | 'payouts_enabled' | 'capabilities'>;
  accountLink: {
    id: string;
    url: string;
    account: string;
    return_url: string;
    isUsed: boolean;
  };
  idempotentResponse: {id: string; request: string; response: object};
}

export interface WebhookEvent {
  id: string;
  object: 'event';
  type: Stripe.Event.Type;
  data: {object: object};
}

/** Sent in Stripe's error format. */
export class ProcessorError extends Error {
  constructor(
    message: string,
    readonly code?: string,
    readonly status = 400,
    readonly type = 'invalid_request_error',
  ) {
    super(message);
  }
}

export function generateId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}
