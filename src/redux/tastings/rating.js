/**
 * To one decimal.
 * @param {{sum: number, count: number}} ratings At least one.
 */
export const meanOf = ({ sum, count }) => Math.round((10 * sum) / count) / 10;

/** @param {{rating: number}[]} rated At least one. */
export const averageRating = (rated) =>
  meanOf({ sum: rated.reduce((sum, { rating }) => sum + rating, 0), count: rated.length });
