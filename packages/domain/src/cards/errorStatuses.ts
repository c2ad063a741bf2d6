export const cardErrorStatuses = {} as const;
