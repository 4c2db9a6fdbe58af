import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectEveryBottle } from '../../records/selectors/bottles.js';
import { meanOf, selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { totalRatings } from '../money/ratings.js';
import { groupBy, hasScale, TRAIT_NAMES } from './groups.js';
import { FEWEST_TASTINGS } from './palate.js';

/** @import { Group, TraitName } from './groups.js' */

/** @typedef {Group & {count: number, average: number}} RatedGroup */

/** Drams that were only tried are among them, and so are deleted bottles whose notes were kept. */
export const selectTastedBottles = createSelector(
  [selectEveryBottle, selectRatingsByBottle],
  (bottles, ratingsByBottle) => bottles.filter(({ id }) => ratingsByBottle.has(id)),
  { memoize: lruMemoize },
);

/**
 * The average rating of each group with enough tastings, the best first unless the trait has an
 * order of its own. A trait with no such group is left out.
 */
export const selectLikes = createSelector(
  [selectTastedBottles, selectRatingsByBottle],
  /** @returns {{trait: TraitName, groups: RatedGroup[]}[]} */
  (tasted, ratingsByBottle) =>
    TRAIT_NAMES.flatMap((trait) => {
      const groups = groupBy(tasted, trait).groups.flatMap((group) => {
        const total = totalRatings(group.bottles, ratingsByBottle);
        return total.count < FEWEST_TASTINGS
          ? []
          : { ...group, count: total.count, average: meanOf(total) };
      });
      if (!hasScale(trait)) groups.sort((a, b) => b.average - a.average || b.count - a.count);
      return groups.length ? { trait, groups } : [];
    }),
  { memoize: lruMemoize },
);
