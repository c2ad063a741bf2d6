import {DomainError} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import type {PaymentGateway} from '../../gateways/PaymentGateway';

export function requirePaymentGateway({
  paymentGateway,
}: ServiceContext): PaymentGateway {
  if (!paymentGateway) {
    throw new DomainError(
      'payments_not_configured',
      'STRIPE_SECRET_KEY is not set',
    );
  }
  return paymentGateway;
}

/** A rejection handler that turns a processor outage into null. The gateway has logged it. */
export function ignoreOutage(error: unknown): null {
  if (error instanceof DomainError && error.code === 'processor_unavailable') {
    return null;
  }
  throw error;
}
