import {
  checkoutSchema,
  createPageSchema,
  idParamsSchema,
  onboardingInputSchema,
  onboardingSchema,
  pageQuerySchema,
  paymentSchema,
  payoutAccountSchema,
  reservationPaymentSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {
  getReservationPayment,
  listPayments,
  requestRefund,
  syncReservationPayment,
} from './paymentService';
import {
  getPayoutAccount,
  startOnboarding,
  syncPayoutAccount,
} from './payoutService';
import {startCheckout} from './service';
import {handleWebhook} from './webhookService';

/** A route that calls the processor is not transactional, so that it holds no connection while it waits. */
export const paymentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reservations/:id/checkout',
    summary:
      "Get the reservation's checkout URL, creating the checkout if needed",
    permission: 'session',
    params: idParamsSchema,
    response: checkoutSchema,
    transactional: false,
    handle: ({context, caller, params}) =>
      startCheckout(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations/:id/payment',
    summary: "Get the reservation's payment and refund status",
    permission: 'session',
    params: idParamsSchema,
    response: reservationPaymentSchema,
    handle: ({context, caller, params}) =>
      getReservationPayment(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/:id/payment/sync',
    summary: 'Ask the card processor whether the checkout was paid',
    permission: 'session',
    rateLimit: 'processorCalls',
    params: idParamsSchema,
    response: reservationPaymentSchema,
    transactional: false,
    handle: ({context, caller, params}) =>
      syncReservationPayment(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/:id/refund',
    summary: 'Refund a cancelled reservation, or retry its failed refund',
    permission: 'managePayments',
    params: idParamsSchema,
    response: reservationPaymentSchema,
    handle: ({context, caller, params}) =>
      requestRefund(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/payments',
    summary: "List the payments for a group's items",
    permission: 'managePayments',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(paymentSchema),
    getGroupId: ({params}) => params.id,
    handle: ({context, params, query}) =>
      listPayments(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/payout-account',
    summary: "Get the status of a group's payout account",
    permission: 'managePayments',
    params: idParamsSchema,
    response: payoutAccountSchema,
    getGroupId: ({params}) => params.id,
    handle: ({context, params}) => getPayoutAccount(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/payout-account',
    summary: 'Start or resume the onboarding of a payout account',
    permission: 'managePayments',
    rateLimit: 'processorCalls',
    params: idParamsSchema,
    body: onboardingInputSchema,
    response: onboardingSchema,
    transactional: false,
    getGroupId: ({params}) => params.id,
    handle: ({context, caller, params, body}) =>
      startOnboarding(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/payout-account/sync',
    summary: 'Ask the card processor whether the payout account is ready',
    permission: 'managePayments',
    rateLimit: 'processorCalls',
    params: idParamsSchema,
    response: payoutAccountSchema,
    transactional: false,
    getGroupId: ({params}) => params.id,
    handle: ({context, params}) => syncPayoutAccount(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/webhook',
    summary: "Receive the card processor's signed events",
    permission: 'public',
    hasRawBody: true,
    transactional: false,
    handle: ({context, request}) =>
      handleWebhook(context, request.body, request.headers),
  }),
];
