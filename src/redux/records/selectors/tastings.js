import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { findRecord } from '../../common/collections.js';
import { perText } from '../../common/memo.js';
import { fold } from '../../common/text.js';
import { selectJournal } from '../journal/visible.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { State } from '../../store.js' */

/** @typedef {string | null | undefined} MaybeId */

/** @param {State} state */
export const selectTastings = (state) => selectJournal(state).tastings;

/** Without the notes of blind rounds, which only their round shows. */
export const selectUnfinishedNotes = createSelector(
  [(/** @type {State} */ state) => selectJournal(state).unfinishedNotes],
  (notes) => notes.filter(({ glass }) => !glass),
  { memoize: lruMemoize },
);

/** @type {(state: State, id: MaybeId) => MaybeId} */
const givenId = (_state, id) => id;

export const selectTasting = createSelector([selectTastings, givenId], findRecord);

export const selectTastingsOfBottle = createSelector([selectTastings, givenId], (tastings, id) =>
  id ? tastings.filter(({ bottleId }) => bottleId === id) : [],
);

/** @typedef {{count: number, sum: number, lastDay: Day | null, lastRating: number}} Ratings */

/** Each tasted bottle's ratings, by its id, from one pass over the tastings. */
export const selectRatingsByBottle = createSelector(
  [selectTastings],
  (tastings) => {
    /** @type {Map<string, Ratings>} */
    const byBottle = new Map();
    for (const { bottleId, date, rating } of tastings) {
      if (!bottleId) continue;
      const ratings = byBottle.get(bottleId);
      if (ratings) {
        ratings.count += 1;
        ratings.sum += rating;
      } else byBottle.set(bottleId, { count: 1, sum: rating, lastDay: date, lastRating: rating });
    }
    return byBottle;
  },
  { memoize: lruMemoize },
);

/** The day on which each bottle was last tasted, by bottle id. */
export const selectLastTasted = createSelector(
  [selectRatingsByBottle],
  (byBottle) =>
    new Map([...byBottle].flatMap(([id, { lastDay }]) => (lastDay ? [[id, lastDay]] : []))),
  { memoize: lruMemoize },
);

/** Best first, and newest first within a rating. */
export const selectTastingsByRating = createSelector(
  [selectTastings],
  (tastings) => tastings.slice().sort((a, b) => b.rating - a.rating),
  { memoize: lruMemoize },
);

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

/**
 * To one decimal.
 * @param {{sum: number, count: number}} ratings At least one.
 */
export const meanOf = ({ sum, count }) => Math.round((10 * sum) / count) / 10;

/** @param {{rating: number}[]} rated At least one. */
export const averageRating = (rated) =>
  meanOf({ sum: rated.reduce((sum, { rating }) => sum + rating, 0), count: rated.length });
