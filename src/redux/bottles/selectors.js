import { createSelector, lruMemoize } from '@reduxjs/toolkit';

/** @import { State } from '../store.js' */
/** @import { OwnedBottle } from './kind.js' */

/** @param {State} state */
export const selectBottles = (state) => state.journal.bottles;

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

/** The bottles that the user owns, without the drams that were only tried. */
export const selectCellar = createSelector(
  [selectBottles],
  (bottles) => bottles.filter(/** @returns {bottle is OwnedBottle} */ (bottle) => bottle.owned),
  { memoize: lruMemoize },
);

/** @param {State} state */
export const selectHasBottles = (state) => selectBottles(state).some(({ owned }) => owned);
