export const ITEM_LIMITS = {
  nameLength: 120,
  descriptionLength: 5000,
  /** Applies to author and to publisher. */
  bookTagLength: 300,
  hashtagLength: 50,
  hashtagCount: 30,
  maxDays: 365,
  graceDays: 30,
  stock: 1_000_000,
  /** Minor units. */
  price: 99_999_999,
  groupCount: 50,
  /** Counts the blocked ranges that have not ended. */
  blockedRangeCount: 200,
  searchLength: 300,
} as const;

export const FOLDER_LIMITS = {
  nameLength: 80,
  depth: 10,
  countPerGroup: 5000,
} as const;

export const ITEM_SORTS = ['newest', 'popular', 'name'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];
