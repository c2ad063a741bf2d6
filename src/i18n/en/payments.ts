export const payments = {
  titles: {Pay: 'Pay', Payments: 'Payments'},
  payment: 'Payment',
  payNow: 'Pay now',
  viewReservation: 'View reservation',
  offline: 'You can pay once you are back online.',
  loadFailed: 'The checkout didn’t load',
  paidOn: '{{amount}} paid on {{time}}',
  settlement: 'Settlement fee {{fee}} · The group receives {{net}}',
  noSettlement: 'Refunded in full, with no settlement fee',
  emptyTitle: 'No payments yet',
  emptyMessage: 'Give an item a price, and its payments appear here.',
  statuses: {
    paid: 'Paid',
    pending: 'Refund on its way',
    succeeded: 'Refunded',
    failed: 'Refund failed',
  },
  results: {
    paidTitle: 'Payment confirmed',
    paidMessage: '{{amount}} is paid. {{itemName}} is reserved for {{period}}.',
    unpaidTitle: 'Waiting for payment',
    unpaidMessage_one:
      'We haven’t received {{amount}} yet. {{itemName}} is held for you for {{count}} more minute.',
    unpaidMessage_other:
      'We haven’t received {{amount}} yet. {{itemName}} is held for you for {{count}} more minutes.',
    cancelledTitle: 'Reservation cancelled',
    cancelledMessage:
      '{{itemName}} is no longer held for you. A payment that arrives too late is refunded in full.',
  },
  cancellation: {
    automatic: '{{amount}} will be refunded in full.',
    adminDecides:
      'The reservation has already started, so an admin decides whether {{amount}} is refunded.',
  },
  refundNotes: {
    none: 'The item may have been used, so an admin decides whether to refund it.',
    pending: 'The refund is being processed.',
    succeeded: 'A refund can take 5 to 10 working days to show on the card.',
    failed: 'The card didn’t accept the refund. An admin can try again.',
  },
  refund: {
    start: 'Refund',
    retry: 'Retry refund',
    decision:
      'This was cancelled after it started, so the item may have been used. The group keeps the payment unless you refund it.',
    confirmTitle: 'Refund {{amount}}?',
    confirmMessage:
      'The full amount goes back to the borrower’s card. This can’t be undone.',
  },
  payout: {
    title: 'Payout account',
    ready: 'Ready',
    setUp: 'Set up payouts',
    continue: 'Continue',
    checkStatus: 'Check status',
    replace: 'Use a different account',
    replaceTitle: 'Use a different payout account?',
    replaceMessage:
      'Payments go to the new account as soon as it is ready, and the other admins are told.',
    unfinished: 'A payout account has been started but isn’t ready yet.',
    required: 'Nobody can reserve this until the group has a payout account.',
    prompt:
      'Nobody can reserve a paid item until the group has a payout account. Save the item, then set one up in Group settings.',
    explanations: {
      notConfigured:
        'Paid lending is not set up on this server. Free lending works as usual.',
      currencyNotSupported:
        'Paid lending isn’t available in this group’s currency.',
      none: 'To lend items for a fee, add an account that receives the money. A settlement fee of {{percent}}% is kept from each payment.',
      ready:
        'Fees go to the group’s payout account, less a settlement fee of {{percent}}%.',
      restricted:
        'The card processor needs more details. Paid items can’t be reserved until they are added.',
    },
  },
  errors: {
    invalid_signature: 'The payment couldn’t be verified.',
    payments_not_configured: 'Paid lending is not set up on this server.',
    payment_not_due: 'This reservation can no longer be paid.',
    not_refundable:
      'Only a paid reservation that was cancelled can be refunded.',
    unsettled_refunds:
      'A refund hasn’t gone through yet. Try again once it has.',
    processor_unavailable:
      'The card processor isn’t answering. Try again in a moment.',
  },
  fieldErrors: {
    price_below_minimum:
      'The lowest price a card can be charged is {{minimumPrice}}.',
    currency_not_supported:
      'Paid lending isn’t available in {{currency}}. Leave the price empty.',
  },
};
