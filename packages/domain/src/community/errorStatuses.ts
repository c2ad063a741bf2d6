export const communityErrorStatuses = {
  review_requires_loan: 403,
  review_removed: 403,
  image_too_large: 413,
  invalid_image: 422,
} as const;
