import { areTwins } from '../bottles/twins.js';
import { mayNotPourFor, MOST_POURS } from '../planner/pour.js';
import { shuffled } from './shuffle.js';

/** @import { OwnedBottle } from '../bottles/kind.js' */
/** @import { Serving } from '../planner/pour.js' */

/**
 * Up to six bottles drawn by chance: open before sealed, each with enough for everyone, none kept
 * sealed, and no two of one bottling. A smaller round takes the first few.
 * @param {OwnedBottle[]} cellar
 * @param {Serving} serving
 * @param {() => number} [random]
 */
export function drawSurprise(cellar, serving, random) {
  const mayNotPour = mayNotPourFor(serving);
  const pourable = cellar.filter((bottle) => !bottle.keepSealed && !mayNotPour(bottle));
  /** @type {OwnedBottle[]} */
  const drawn = [];
  for (const status of ['open', 'sealed']) {
    const pool = pourable.filter((bottle) => bottle.status === status);
    for (const bottle of shuffled(pool, random)) {
      if (!drawn.some((other) => areTwins(other, bottle))) drawn.push(bottle);
      if (drawn.length === MOST_POURS) return drawn;
    }
  }
  return drawn;
}
