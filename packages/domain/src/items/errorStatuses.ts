export const itemErrorStatuses = {} as const;
