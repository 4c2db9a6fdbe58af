import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectSettings } from '../../records/journal/settings.js';
import { isLow } from '../../records/kinds/bottleLevel.js';
import { selectCellar } from '../../records/selectors/bottles.js';
import { meanOf, selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { selectTwinFinder, selectWhiskyRating } from '../../records/selectors/whiskies.js';
import { onePerWhisky } from './ratings.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Ratings } from '../../records/selectors/tastings.js' */

/** Fewer rated bottles than this don't show how strictly the user rates. */
const FEWEST_RATED = 8;
const USUAL_TOP_RATING = 90;

/**
 * Gives the test for a top rating: in the best quarter of all bottles' ratings, and above the lowest.
 * @type {(ratingsByBottle: Map<string, Ratings>) => (rating: number) => boolean}
 */
function topRatingTest(ratingsByBottle) {
  if (ratingsByBottle.size < FEWEST_RATED) return (rating) => rating >= USUAL_TOP_RATING;
  const means = Float64Array.from(ratingsByBottle.values(), meanOf).sort();
  const from = means[Math.floor(0.75 * means.length)];
  return (rating) => rating >= from && rating > means[0];
}

/**
 * Favorites and top-rated bottles that are low or finished, with no other bottle to go on with.
 * Each whisky is listed once, the best first.
 */
export const selectBuyAgain = createSelector(
  [selectCellar, selectTwinFinder, selectWhiskyRating, selectRatingsByBottle, selectSettings],
  (cellar, twinsOf, ratingOf, ratingsByBottle, { lowLevelPct }) => {
    const isTop = topRatingTest(ratingsByBottle);
    /** @param {Bottle} bottle */
    const isRunningOut = (bottle) => bottle.status === 'empty' || isLow(bottle, lowLevelPct);
    /** @param {Bottle} twin */
    const lasts = (twin) => twin.owned && !twin.sample && !isRunningOut(twin);

    const wanted = cellar.flatMap((bottle) => {
      if (bottle.sample || !isRunningOut(bottle)) return [];
      const rating = ratingOf(bottle);
      const isLiked = bottle.favorite || (rating !== null && isTop(rating));
      return isLiked && !twinsOf(bottle).some(lasts) ? { bottle, rating: rating ?? 0 } : [];
    });
    wanted.sort((a, b) => b.rating - a.rating || b.bottle.levelPct - a.bottle.levelPct);
    return onePerWhisky(wanted).map(({ bottle }) => bottle);
  },
  { memoize: lruMemoize },
);
