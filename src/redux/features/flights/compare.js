import { WHEEL_AXES } from '../../records/kinds/tastings.js';
import { nameOf } from '../planner/pour.js';

/** @typedef {{name: string, values: number[]}} Wheel */

const MOST_AXES = 3;

/**
 * The wheels that were touched. All zeros says nothing of the dram.
 * @param {{pour: {name: string, shownName?: string}, tasting?: {wheel: number[]}}[]} columns
 * @returns {Wheel[]}
 */
export const wheelsOf = (columns) =>
  columns.flatMap(({ pour, tasting }) =>
    tasting?.wheel.some(Boolean) ? [{ name: nameOf(pour), values: tasting.wheel }] : [],
  );

/**
 * The axes on which wheels lie furthest apart, with who is at each end. Of two axes with the same
 * range, the one that divides more of the pours comes first.
 * @param {Wheel[]} wheels
 */
export function widestAxes(wheels) {
  return WHEEL_AXES.map((axis, at) => {
    const values = wheels.map((wheel) => wheel.values[at]);
    const endAt = (/** @type {number} */ value) => ({
      value,
      names: wheels.filter((wheel) => wheel.values[at] === value).map(({ name }) => name),
    });
    const [high, low] = [endAt(Math.max(...values)), endAt(Math.min(...values))];
    const spread = values
      .flatMap((a) => values.map((b) => Math.abs(a - b)))
      .reduce((sum, gap) => sum + gap, 0);
    return { axis, high, low, range: high.value - low.value, spread };
  })
    .filter(({ range }) => range > 0)
    .sort((a, b) => b.range - a.range || b.spread - a.spread)
    .slice(0, MOST_AXES);
}
