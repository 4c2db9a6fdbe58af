import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectEveryBottle } from '../../records/selectors/bottles.js';
import { meanOf, selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { totalRatings } from '../../records/selectors/whiskies.js';
import { groupBy, groupKeys, hasScale, TRAIT_NAMES } from './groups.js';
import { FEWEST_TASTINGS } from './palate.js';

/** @import { Group, TraitName } from './groups.js' */
/** @import { State } from '../../store.js' */

/** @typedef {Group & {count: number, average: number}} RatedGroup */

/** Drams that were only tried are among them, and so are deleted bottles whose notes were kept. */
export const selectTastedBottles = createSelector(
  [selectEveryBottle, selectRatingsByBottle],
  (bottles, ratingsByBottle) => bottles.filter(({ id }) => ratingsByBottle.has(id)),
  { memoize: lruMemoize },
);

/** The traits that have a group with enough tastings. Each is searched only until one is found. */
export const selectLikedTraits = createSelector(
  [selectTastedBottles, selectRatingsByBottle],
  (tasted, ratingsByBottle) =>
    TRAIT_NAMES.filter((trait) => {
      /** @type {Map<string, number>} */
      const counts = new Map();
      return tasted.some((bottle) =>
        groupKeys(bottle, trait).some((key) => {
          const count = (counts.get(key) ?? 0) + (ratingsByBottle.get(bottle.id)?.count ?? 0);
          counts.set(key, count);
          return count >= FEWEST_TASTINGS;
        }),
      );
    }),
  { memoize: lruMemoize },
);

/**
 * The average rating of each of a trait's groups that has enough tastings, the best first unless
 * the trait has an order of its own.
 */
export const selectLikes = createSelector(
  [
    selectTastedBottles,
    selectRatingsByBottle,
    (/** @type {State} */ _, /** @type {TraitName} */ trait) => trait,
  ],
  /** @returns {RatedGroup[]} */
  (tasted, ratingsByBottle, trait) => {
    const groups = groupBy(tasted, trait).groups.flatMap((group) => {
      const total = totalRatings(group.bottles, ratingsByBottle);
      return total.count < FEWEST_TASTINGS
        ? []
        : { ...group, count: total.count, average: meanOf(total) };
    });
    return hasScale(trait)
      ? groups
      : groups.sort((a, b) => b.average - a.average || b.count - a.count);
  },
  { memoize: lruMemoize },
);
