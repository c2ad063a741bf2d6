export const groupErrorStatuses = {
  invalid_invitation: 404,
  member_limit_reached: 409,
  last_admin: 409,
  card_role_fixed: 409,
  time_zone_locked: 409,
  currency_locked: 409,
} as const;
