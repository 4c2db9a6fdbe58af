import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo } from '../../common/collections.js';
import { averageRating, selectTastings } from '../../records/selectors/tastings.js';
import { bottlingKey, findTwin } from '../../whisky/twins.js';

/** @import { Bottling } from '../../whisky/twins.js' */

/** The mean of all tastings, or null. */
export const selectAverageRating = createSelector(
  [selectTastings],
  (tastings) => (tastings.length ? averageRating(tastings) : null),
  { memoize: lruMemoize },
);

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
