export const paymentErrorStatuses = {
  invalid_signature: 401,
  payments_not_configured: 409,
  payment_not_due: 409,
  not_refundable: 409,
  unsettled_refunds: 409,
  processor_unavailable: 503,
} as const;
