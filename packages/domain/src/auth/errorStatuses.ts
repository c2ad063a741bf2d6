export const authErrorStatuses = {invalid_code: 401} as const;
