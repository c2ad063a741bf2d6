export const itemErrorStatuses = {
  item_archived: 409,
  folder_limit_reached: 409,
  blocked_range_limit_reached: 409,
} as const;
