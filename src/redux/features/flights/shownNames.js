import { findRecord } from '../../common/collections.js';
import { distinctNames } from '../../whisky/distinctNames.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Pour } from '../planner/pour.js' */

/**
 * Gives pours whose names collide a `shownName` that tells them apart.
 * @param {Pour[]} pours
 * @param {Map<string, Bottle>} bottlesById A snapshot lacks the bottler and the batch.
 * @param {StrengthUnit} unit
 * @param {Bottle[]} [others] Bottles that a pour must not be taken for either.
 * @returns {Pour[]}
 */
export function withShownNames(pours, bottlesById, unit, others = []) {
  const labels = pours.map((pour) => ({ ...bottlesById.get(pour.id), ...pour }));
  const nameOf = distinctNames([...labels, ...others], unit);
  return pours.map((pour) => ({ ...pour, shownName: nameOf(pour) }));
}

/**
 * The other bottles on the shelf that bear the name of a pour, and could be fetched by mistake.
 * @type {(pours: Pour[], cellar: Bottle[]) => Bottle[]}
 */
export function namesakesOf(pours, cellar) {
  const names = new Set(pours.map(({ name }) => name));
  return cellar.filter(
    ({ id, name, status }) => names.has(name) && status !== 'empty' && !findRecord(pours, id),
  );
}
