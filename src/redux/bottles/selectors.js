import { createSelector, lruMemoize } from '@reduxjs/toolkit';

/** @import { State } from '../store.js' */

/** @param {State} state */
export const selectBottles = (state) => state.journal.bottles;

/** @param {State} state */
export const selectHasBottles = (state) => selectBottles(state).length > 0;

export const selectBottlesById = createSelector(
  [selectBottles],
  (bottles) => new Map(bottles.map((bottle) => [bottle.id, bottle])),
  { memoize: lruMemoize },
);

/**
 * @param {State} state
 * @param {string | null | undefined} id
 */
export const selectBottle = (state, id) => (id ? selectBottlesById(state).get(id) : undefined);
