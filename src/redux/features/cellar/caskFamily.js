import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectBottles, selectEveryBottle } from '../../records/selectors/bottles.js';
import { selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { readCask } from '../../whisky/casks.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** The bottles of each cask family that has any, in name order. A bottle may be in several. */
export const selectBottlesByFamily = createSelector(
  [selectBottles],
  (bottles) => {
    /** @type {Record<string, Bottle[] | undefined>} */
    const byFamily = {};
    for (const bottle of bottles) {
      for (const family of readCask(bottle.caskType).families) {
        (byFamily[family] ??= []).push(bottle);
      }
    }
    return byFamily;
  },
  { memoize: lruMemoize },
);

/** The count and sum of the ratings of a family's bottles, deleted ones included. */
export const selectRatingsOfFamily = createSelector(
  [selectEveryBottle, selectRatingsByBottle, (_, /** @type {string} */ family) => family],
  (bottles, byBottle, family) => {
    const total = { count: 0, sum: 0 };
    for (const { id, caskType } of bottles) {
      if (!readCask(caskType).families.includes(family)) continue;
      total.count += byBottle.get(id)?.count ?? 0;
      total.sum += byBottle.get(id)?.sum ?? 0;
    }
    return total;
  },
  { memoize: lruMemoize },
);
