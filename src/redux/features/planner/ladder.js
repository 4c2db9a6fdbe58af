/**
 * One bottle's place on a ladder. A value that several bottles share has a rung for each.
 * @typedef {{value: number, tier: number}} Rung
 */

// A ladder's cost is one number. A tier outweighs any span, and span outweighs any
// unevenness, which is the sum of the squared steps. Values stay under 2^13.
const TIER = 2 ** 41;
const SPAN = 2 ** 27;

/** Equally good ladders differ only in the order of their steps, so this many is plenty. */
const MOST_TIES = 12;

/**
 * The best ladders: the lowest sum of tiers, then the widest span, then the most even steps.
 * @param {Rung[]} rungs By value, and within a value by tier.
 * @param {number} length
 * @param {number} minStep
 * @returns {{tiers: number, ladders: number[][]}} With no ladder, `tiers` is Infinity.
 */
export function bestLadders(rungs, length, minStep) {
  /** @type {(from: number, to: number) => number} */
  const stepCost = (from, to) => {
    const step = rungs[to].value - rungs[from].value;
    return step < minStep ? Infinity : step * step - step * SPAN + rungs[to].tier * TIER;
  };

  // costs[n][i] is the cheapest ladder of n + 1 rungs that ends on rung i.
  const costs = [Float64Array.from(rungs, ({ tier }) => tier * TIER)];
  while (costs.length < length) costs.push(extend(costs[costs.length - 1], stepCost));
  const best = Math.min(...costs[length - 1]);
  if (best === Infinity) return { tiers: Infinity, ladders: [] };

  /** @type {number[][]} */
  const ladders = [];
  /** @type {(n: number, at: number, above: number[]) => void} */
  const traceBack = (n, at, above) => {
    const values = [rungs[at].value, ...above];
    // Rungs of one value are taken from the first on, so that each ladder is found once.
    const repeats = at > 0 && rungs[at - 1].value === rungs[at].value;
    if (n === 0) {
      if (!repeats) ladders.push(values);
      return;
    }
    for (let from = repeats ? at - 1 : 0; from < at && ladders.length < MOST_TIES; from += 1) {
      if (costs[n - 1][from] + stepCost(from, at) === costs[n][at]) traceBack(n - 1, from, values);
    }
  };
  costs[length - 1].forEach((cost, at) => cost === best && traceBack(length - 1, at, []));
  return { tiers: Math.round(best / TIER), ladders };
}

/**
 * The costs of ladders that are one rung longer. As a step's cost is convex, a higher rung never
 * prefers a lower predecessor, so each half of the rungs searches only its own side.
 * @param {Float64Array} previous
 * @param {(from: number, to: number) => number} stepCost
 */
function extend(previous, stepCost) {
  const next = new Float64Array(previous.length).fill(Infinity);
  /** @type {(first: number, last: number, lowest: number, highest: number) => void} */
  const solve = (first, last, lowest, highest) => {
    if (first > last) return;
    const to = (first + last) >> 1;
    let chosen = lowest;
    for (let from = lowest; from <= highest && from < to; from += 1) {
      const cost = previous[from] + stepCost(from, to);
      if (cost < next[to]) {
        next[to] = cost;
        chosen = from;
      }
    }
    solve(first, to - 1, lowest, chosen);
    solve(to + 1, last, chosen, highest);
  };
  solve(0, previous.length - 1, 0, previous.length - 1);
  return next;
}
