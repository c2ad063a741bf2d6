export const cardErrorStatuses = {
  invalid_card: 401,
  empty_print_selection: 422,
  print_limit_exceeded: 422,
} as const;
