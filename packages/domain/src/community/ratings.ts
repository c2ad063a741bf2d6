export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_RATING = RATINGS.length;
