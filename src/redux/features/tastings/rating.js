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
 * The notes on a whisky, from any bottle of it, newest first.
 * @type {(state: State, dram: Bottle) => Tasting[]}
 */
export function selectTastingsOfWhisky(state, dram) {
  /** @type {Set<string | null>} */
  const ids = new Set([dram, ...twinsOf(dram, selectBottles(state))].map(({ id }) => id));
  return selectTastings(state).filter(({ bottleId }) => ids.has(bottleId));
}

/**
 * The last of those notes before the one in hand.
 * @type {(tastings: Tasting[], noteId: string, day: string) => Tasting | undefined}
 */
export function tastingBefore(tastings, noteId, day) {
  // A stored note has its place among those of its day.
  const own = tastings.findIndex(({ id, date }) => id === noteId && date === day);
  return tastings.slice(own + 1).find(({ id, date }) => id !== noteId && (date ?? '') <= day);
}
