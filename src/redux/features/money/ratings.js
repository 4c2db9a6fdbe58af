import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo } from '../../common/collections.js';
import { selectBottles } from '../../records/selectors/bottles.js';
import {
  averageRating,
  meanOf,
  selectRatingsByBottle,
  selectTastings,
} from '../../records/selectors/tastings.js';
import { bottlingKey, findTwin, twinFinder } from '../../whisky/twins.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Bottling } from '../../whisky/twins.js' */

/** The mean of all tastings, or null. */
export const selectAverageRating = createSelector(
  [selectTastings],
  (tastings) => (tastings.length ? averageRating(tastings) : null),
  { memoize: lruMemoize },
);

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

/**
 * The first entry of each whisky, up to `most` of them.
 * @template {{bottle: Bottling}} T
 * @param {T[]} entries
 */
export function onePerWhisky(entries, most = Infinity) {
  /** @type {Map<string, Bottling[]>} */
  const namesakes = new Map();
  const firsts = [];
  for (const entry of entries) {
    if (firsts.length === most) break;
    const key = bottlingKey(entry.bottle);
    if (findTwin(namesakes.get(key) ?? [], entry.bottle)) continue;
    addTo(namesakes, key, entry.bottle);
    firsts.push(entry);
  }
  return firsts;
}
