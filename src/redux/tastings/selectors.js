import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { findRecord } from '../common/records.js';

/** @import { State } from '../store.js' */

/** @typedef {string | null | undefined} MaybeId */

/** @param {State} state */
export const selectTastings = (state) => state.journal.tastings;

/** @param {State} state */
export const selectUnfinishedNotes = (state) => state.journal.unfinishedNotes;

/** @type {(state: State, id: MaybeId) => MaybeId} */
const givenId = (_state, id) => id;

export const selectTasting = createSelector([selectTastings, givenId], findRecord);

/** @param {'bottleId' | 'flightId'} link */
const selectLinkedBy = (link) =>
  createSelector([selectTastings, givenId], (tastings, id) =>
    id ? tastings.filter((tasting) => tasting[link] === id) : [],
  );

export const selectTastingsOfBottle = selectLinkedBy('bottleId');
export const selectTastingsOfFlight = selectLinkedBy('flightId');

/** The day on which each bottle was last tasted, by bottle id. */
export const selectLastTasted = createSelector(
  [selectTastings],
  (tastings) => {
    /** @type {Map<string, string>} */
    const days = new Map();
    for (const { bottleId, date } of tastings) {
      if (bottleId && !days.has(bottleId)) days.set(bottleId, date);
    }
    return days;
  },
  { memoize: lruMemoize },
);
