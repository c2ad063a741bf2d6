import {DomainError, type RefundStatus} from '@lendcrate/domain';
import type {Logger} from 'pino';
import Stripe from 'stripe';
import type {Clock} from './Clock';
import type {
  Capture,
  PaymentGateway,
  ProcessorEvent,
  RefundOutcome,
} from './PaymentGateway';

// Two attempts fit inside the app's 15 s timeout.
const REQUEST_TIMEOUT_MS = 6000;
// Stripe's minimum is 30 minutes; cancelUnpaidReservations closes the checkout earlier.
const CHECKOUT_LIFETIME_SECONDS = 35 * 60;

export interface StripeSettings {
  secretKey: string;
  /** Stripe signs account events and connected-account events with different secrets. */
  webhookSecrets: string[];
  endpoint?: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
}

function convertSession(session: Stripe.Checkout.Session): Capture | null {
  const {payment_intent: paymentRef, amount_total: amount, currency} = session;
  return session.payment_status === 'paid' &&
    typeof paymentRef === 'string' &&
    amount &&
    currency
    ? {
        checkoutRef: session.id,
        paymentRef,
        amount,
        currency: currency.toUpperCase(),
      }
    : null;
}

function convertRefund(refund: Stripe.Refund): RefundOutcome {
  const finalStatuses: Partial<Record<string, RefundStatus>> = {
    succeeded: 'succeeded',
    failed: 'failed',
    canceled: 'failed',
  };
  return {
    refundRef: refund.id,
    status: finalStatuses[refund.status ?? ''] ?? 'pending',
    failureReason: refund.failure_reason ?? null,
  };
}

function convertEvent(event: Stripe.Event): ProcessorEvent | null {
  switch (event.type) {
    case 'checkout.session.completed': {
      const capture = convertSession(event.data.object);
      return capture && {type: 'captured', capture};
    }
    case 'refund.updated':
    case 'refund.failed':
      return {type: 'refundChanged', refundRef: event.data.object.id};
    case 'account.updated':
      return {type: 'accountChanged', accountRef: event.data.object.id};
    default:
      return null;
  }
}

export function createStripeGateway(
  {secretKey, webhookSecrets, endpoint}: StripeSettings,
  clock: Clock,
  logger: Logger,
): PaymentGateway {
  const stripe = new Stripe(secretKey, {
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...endpoint,
  });

  function throwUnavailable(err: unknown): never {
    logger.warn({err}, 'Stripe request failed');
    throw new DomainError(
      'processor_unavailable',
      'The card processor did not complete the request',
    );
  }

  /** A refusal is final, unless its reason is that the refund already exists. */
  async function convertRefundError(
    paymentRef: string,
    error: unknown,
  ): Promise<RefundOutcome> {
    if (!(
      error instanceof Stripe.errors.StripeInvalidRequestError ||
      error instanceof Stripe.errors.StripeCardError
    )) {
      throwUnavailable(error);
    }
    if (error.code !== 'charge_already_refunded') {
      return {
        refundRef: null,
        status: 'failed',
        failureReason: error.code ?? error.message,
      };
    }
    const {data} = await stripe.refunds
      .list({payment_intent: paymentRef})
      .catch(throwUnavailable);
    return (
      data.map(convertRefund).find(({status}) => status !== 'failed') ??
      throwUnavailable(error)
    );
  }

  return {
    async createCheckout(request) {
      const session = await stripe.checkout.sessions
        .create(
          {
            mode: 'payment',
            allowed_payment_method_types: ['card'],
            adaptive_pricing: {enabled: false},
            client_reference_id: request.reservationId,
            line_items: [
              {
                quantity: 1,
                price_data: {
                  currency: request.currency.toLowerCase(),
                  unit_amount: request.amount,
                  product_data: {name: request.description},
                },
              },
            ],
            payment_intent_data: {
              application_fee_amount: request.settlementFee || undefined,
              transfer_data: {destination: request.payoutAccountRef},
              metadata: {reservationId: request.reservationId},
            },
            success_url: request.successUrl,
            cancel_url: request.cancelUrl,
            expires_at:
              Math.floor(clock.now().getTime() / 1000) +
              CHECKOUT_LIFETIME_SECONDS,
          },
          {idempotencyKey: request.idempotencyKey},
        )
        .catch(throwUnavailable);
      return {
        checkoutRef: session.id,
        checkoutUrl:
          session.url ?? throwUnavailable(`Session ${session.id} has no url`),
      };
    },

    findCapture: checkoutRef =>
      stripe.checkout.sessions
        .retrieve(checkoutRef)
        .then(convertSession, throwUnavailable),

    async closeCheckout(checkoutRef) {
      // Only an open session can be expired.
      const session = await stripe.checkout.sessions
        .expire(checkoutRef)
        .catch(() => stripe.checkout.sessions.retrieve(checkoutRef))
        .catch(throwUnavailable);
      return session.status === 'open'
        ? throwUnavailable(`Session ${checkoutRef} is still open`)
        : convertSession(session);
    },

    refundPayment: ({paymentRef, settlementFee, idempotencyKey}) =>
      stripe.refunds
        .create(
          {
            payment_intent: paymentRef,
            reverse_transfer: true,
            refund_application_fee: settlementFee > 0,
          },
          {idempotencyKey},
        )
        .then(convertRefund, error => convertRefundError(paymentRef, error)),

    getRefund: refundRef =>
      stripe.refunds.retrieve(refundRef).then(convertRefund, throwUnavailable),

    createAccount: groupId =>
      stripe.accounts
        .create({
          controller: {
            fees: {payer: 'application'},
            losses: {payments: 'application'},
            stripe_dashboard: {type: 'express'},
          },
          capabilities: {
            card_payments: {requested: true},
            transfers: {requested: true},
          },
          metadata: {groupId},
        })
        .then(account => account.id, throwUnavailable),

    createOnboardingUrl: (accountRef, returnUrl) =>
      stripe.accountLinks
        .create({
          account: accountRef,
          type: 'account_onboarding',
          return_url: returnUrl,
          refresh_url: returnUrl,
        })
        .then(link => link.url, throwUnavailable),

    isAccountReady: accountRef =>
      stripe.accounts
        .retrieve(accountRef)
        .then(
          account =>
            account.payouts_enabled &&
            account.capabilities?.transfers === 'active',
          throwUnavailable,
        ),

    parseWebhook(body, headers) {
      for (const secret of webhookSecrets) {
        try {
          return convertEvent(
            stripe.webhooks.constructEvent(
              body,
              String(headers['stripe-signature']),
              secret,
              undefined,
              undefined,
              clock.now().getTime(),
            ),
          );
        } catch (err) {
          logger.debug({err}, 'Webhook does not verify with this secret');
        }
      }
      throw new DomainError(
        'invalid_signature',
        'Stripe-Signature is missing, stale or matches no webhook secret',
      );
    },
  };
}
