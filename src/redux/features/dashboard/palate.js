import { TASTING_LIMITS, WHEEL_AXES } from '../../records/kinds/tastings.js';
import { meanOf } from '../../records/selectors/tastings.js';
import { byCaskFamily, byPeat, byRegion, byStrength } from './groups.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { Group } from './groups.js' */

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
export function palateProfile(tastings) {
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

/** @typedef {Group & {count: number, average: number}} RatedGroup */

/**
 * The average rating by what is known of each bottle, drams that were only tried included.
 * @param {Bottle[]} bottles
 * @param {Map<string, {count: number, sum: number}>} ratingsByBottle
 */
export function ratingsByTrait(bottles, ratingsByBottle) {
  const tasted = bottles.filter(({ id }) => ratingsByBottle.has(id));
  /** @type {(groups: Group[]) => RatedGroup[]} */
  const rated = (groups) =>
    groups.flatMap((group) => {
      const total = { count: 0, sum: 0 };
      for (const { id } of group.bottles) {
        total.count += ratingsByBottle.get(id)?.count ?? 0;
        total.sum += ratingsByBottle.get(id)?.sum ?? 0;
      }
      return total.count < FEWEST_TASTINGS
        ? []
        : { ...group, count: total.count, average: meanOf(total) };
    });
  const bestFirst = (/** @type {Group[]} */ groups) =>
    rated(groups).sort((a, b) => b.average - a.average);
  return {
    Region: bestFirst(byRegion(tasted)),
    Cask: bestFirst(byCaskFamily(tasted)),
    Peat: rated(byPeat(tasted)),
    ABV: rated(byStrength(tasted)),
  };
}
