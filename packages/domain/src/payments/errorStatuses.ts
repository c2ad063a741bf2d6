export const paymentErrorStatuses = {} as const;
