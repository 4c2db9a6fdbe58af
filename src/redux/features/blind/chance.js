import { MOST_POURS } from '../../whisky/flights.js';
import { areTwins } from '../../whisky/twins.js';
import { mayNotPourFor } from '../planner/pour.js';

/** @import { BottleWithAbv } from '../../records/kinds/bottles.js' */
/** @import { Serving } from '../planner/pour.js' */

/**
 * A copy in which every order is equally likely (Fisher and Yates).
 * @template T
 * @param {T[]} items
 * @param {() => number} [random]
 */
export function shuffled(items, random = Math.random) {
  const order = items.slice();
  for (let last = order.length - 1; last > 0; last -= 1) {
    const drawn = Math.floor(random() * (last + 1));
    [order[last], order[drawn]] = [order[drawn], order[last]];
  }
  return order;
}

/**
 * The bottles that the app may choose: each with enough for everyone, and none kept sealed.
 * @type {(cellar: BottleWithAbv[], serving: Serving) => BottleWithAbv[]}
 */
export function pourableIn(cellar, serving) {
  const mayNotPour = mayNotPourFor(serving);
  return cellar.filter((bottle) => !bottle.keepSealed && !mayNotPour(bottle));
}

/**
 * Up to six of those, drawn by chance: open before sealed, and no two of one bottling. A smaller
 * round takes the first few.
 * @param {BottleWithAbv[]} cellar
 * @param {Serving} serving
 * @param {() => number} [random]
 */
export function drawSurprise(cellar, serving, random) {
  const pourable = pourableIn(cellar, serving);
  /** @type {BottleWithAbv[]} */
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
