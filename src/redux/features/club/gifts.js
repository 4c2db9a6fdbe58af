import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectJournal } from '../../records/journal/visible.js';
import { selectEveryBottleById } from '../../records/selectors/bottles.js';

/** @import { State } from '../../store.js' */

/** The pours that were given to a person, each with its bottle, the latest first. */
export const selectGiftsTo = createSelector(
  [
    (/** @type {State} */ state) => selectJournal(state).pours,
    selectEveryBottleById,
    (_state, /** @type {string} */ personId) => personId,
  ],
  (pours, bottlesById, personId) =>
    pours
      .filter((pour) => pour.personId === personId)
      .flatMap(({ id, day, ml, bottleId }) => {
        const bottle = bottlesById.get(bottleId ?? '');
        return bottle ? { id, day, ml, bottle } : [];
      })
      .reverse(),
  { memoize: lruMemoize },
);
