export const itemErrorStatuses = {
  item_archived: 409,
  group_has_priced_items: 409,
  group_has_blocked_ranges: 409,
  folder_limit_reached: 409,
  blocked_range_limit_reached: 409,
} as const;
