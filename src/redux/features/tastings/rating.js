import { createSelector } from '@reduxjs/toolkit';
import { selectBottles } from '../../records/selectors/bottles.js';
import { selectTastings } from '../../records/selectors/tastings.js';
import { twinsOf } from '../../whisky/twins.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */

/** The ranges in which nearly all ratings fall, each from its lowest. */
export const USUAL_RANGES = [
  { from: 70, word: 'Fair' },
  { from: 75, word: 'Decent' },
  { from: 80, word: 'Good' },
  { from: 85, word: 'Great' },
  { from: 90, word: 'Superb' },
  { from: 95, word: 'Sublime' },
];

const RANGES = [{ from: 0, word: 'Poor' }, { from: 60, word: 'Weak' }, ...USUAL_RANGES];

/** @param {number} rating */
export const rangeOf = (rating) => RANGES.findLast(({ from }) => from <= rating) ?? RANGES[0];

/**
 * The user's last note on a whisky, from any bottle of it, up to the day of the note in hand.
 * @type {(state: State, dram: Bottle, noteId: string, day: string) => Tasting | undefined}
 */
export const selectEarlierTasting = createSelector(
  [
    selectBottles,
    selectTastings,
    (_, /** @type {Bottle} */ dram) => dram,
    (_, __, /** @type {string} */ noteId) => noteId,
    (_, __, ___, /** @type {string} */ day) => day,
  ],
  (bottles, tastings, dram, noteId, day) => {
    /** @type {Set<string | null>} */
    const ids = new Set([dram, ...twinsOf(dram, bottles)].map(({ id }) => id));
    const ofDram = tastings.filter(({ bottleId }) => ids.has(bottleId));
    const own = ofDram.findIndex(({ id, date }) => id === noteId && date === day);
    // A stored note has its place among those of its day.
    return ofDram.slice(own + 1).find(({ id, date }) => id !== noteId && (date ?? '') <= day);
  },
);
