import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { selectTastings } from './selectors.js';

const MOST_PLACES = 6;

const placeKey = perText(fold);

/** The places of the latest tastings, each in its latest spelling. */
export const selectRecentPlaces = createSelector(
  [selectTastings],
  (tastings) => {
    /** @type {Map<string, string>} */
    const places = new Map();
    for (const { place } of tastings) {
      if (place && !places.has(placeKey(place))) places.set(placeKey(place), place);
      if (places.size === MOST_PLACES) break;
    }
    return [...places.values()];
  },
  { memoize: lruMemoize },
);
