import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { twinFinder } from '../../whisky/twins.js';
import { selectBottles } from './bottles.js';
import { meanOf, selectRatingsByBottle } from './tastings.js';

// A whisky is a bottle together with its twins.

/** @import { Bottle } from '../kinds/bottles.js' */

export const selectTwinFinder = createSelector([selectBottles], twinFinder, {
  memoize: lruMemoize,
});

/** Gives the function that rates a bottle's whisky: the mean of its tastings and its twins', or null. */
export const selectWhiskyRating = createSelector(
  [selectTwinFinder, selectRatingsByBottle],
  (twinsOf, ratingsByBottle) => (/** @type {Bottle} */ bottle) => {
    const total = totalRatings([bottle, ...twinsOf(bottle)], ratingsByBottle);
    return total.count ? meanOf(total) : null;
  },
  { memoize: lruMemoize },
);

/**
 * @param {{id: string}[]} bottles
 * @param {Map<string, {count: number, sum: number}>} ratingsByBottle
 */
export function totalRatings(bottles, ratingsByBottle) {
  const total = { count: 0, sum: 0 };
  for (const { id } of bottles) {
    const ratings = ratingsByBottle.get(id);
    total.count += ratings?.count ?? 0;
    total.sum += ratings?.sum ?? 0;
  }
  return total;
}
