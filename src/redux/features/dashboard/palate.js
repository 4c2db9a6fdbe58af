import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { TASTING_LIMITS, WHEEL_AXES } from '../../records/kinds/tastings.js';
import { selectTastings } from '../../records/selectors/tastings.js';

/** @import { Tasting } from '../../records/kinds/tastings.js' */

/** Fewer tastings than this say nothing about a taste. */
export const FEWEST_TASTINGS = 3;

const AXES = WHEEL_AXES.length;

/**
 * An untouched wheel is not twelve zeros.
 * @param {Tasting} tasting
 */
export const hasWheel = ({ wheel }) => wheel.some(Boolean);

/** @typedef {{count: number, wheel: number[]}} Profile */

/**
 * The mean wheel of all tastings that have one, and of their top-rated quarter. That quarter takes
 * every tasting of its lowest rating, `from`, since nothing ranks equal ratings.
 * @param {Tasting[]} tastings
 * @returns {{wheels: number, all: Profile | null, best: (Profile & {from: number}) | null}}
 */
function palateProfile(tastings) {
  const { max } = TASTING_LIMITS.rating;
  // Summed for each rating, so that one pass serves both means.
  const counts = new Uint32Array(max + 1);
  const sums = new Uint32Array((max + 1) * AXES);
  let wheels = 0;
  for (let at = 0; at < tastings.length; at += 1) {
    const { wheel, rating } = tastings[at];
    let marked = 0;
    for (let axis = 0; axis < AXES; axis += 1) {
      sums[rating * AXES + axis] += wheel[axis];
      marked |= wheel[axis];
    }
    if (marked) {
      counts[rating] += 1;
      wheels += 1;
    }
  }

  /** @type {(lowest: number) => Profile} */
  const profileFrom = (lowest) => {
    const ratings = [...counts.keys()].slice(lowest);
    const total = (/** @type {(rating: number) => number} */ of) =>
      ratings.reduce((sum, rating) => sum + of(rating), 0);
    const count = total((rating) => counts[rating]);
    return {
      count,
      wheel: WHEEL_AXES.map((_, axis) => total((rating) => sums[rating * AXES + axis]) / count),
    };
  };
  if (wheels < FEWEST_TASTINGS) return { wheels, all: null, best: null };

  let from = max;
  for (let above = counts[from]; above < wheels / 4; above += counts[from]) from -= 1;
  const best = profileFrom(from);
  const tells = best.count >= FEWEST_TASTINGS && best.count < wheels;
  return { wheels, all: profileFrom(0), best: tells ? { ...best, from } : null };
}

export const selectPalateProfile = createSelector([selectTastings], palateProfile, {
  memoize: lruMemoize,
});
