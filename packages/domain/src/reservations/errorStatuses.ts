export const reservationErrorStatuses = {} as const;
