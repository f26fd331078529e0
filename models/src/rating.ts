export interface Rating {
  /** Unrounded, and 0 with no reviews. */
  ratingAvg: number;
  ratingCount: number;
}

export const starWords = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'] as const;

export function meanRating(starSum: number, ratingCount: number): number {
  return ratingCount === 0 ? 0 : starSum / ratingCount;
}

export function starSumOf({ ratingAvg, ratingCount }: Rating): number {
  return Math.round(ratingAvg * ratingCount);
}

/** The mean in tenths of a star, rounded half up. It works on the whole-number sum, as 4.35 is below 4.35 in binary. */
export function ratingTenths(rating: Rating): number {
  const { ratingCount } = rating;
  return ratingCount === 0 ? 0 : Math.floor((starSumOf(rating) * 20 + ratingCount) / (ratingCount * 2));
}

export function ratingText(rating: Rating): string {
  return rating.ratingCount === 0 ? 'No reviews' : (ratingTenths(rating) / 10).toFixed(1);
}

/** Higher unrounded means first. An unrated supplier has 0, and so comes last. */
export function byRating(a: Rating, b: Rating): number {
  return b.ratingAvg - a.ratingAvg;
}
