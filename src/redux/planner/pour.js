/** @import { Bottle } from '../bottles/kind.js' */

/**
 * What the planner needs of a bottle, and what a saved plan keeps of it.
 * @typedef {Pick<Bottle, 'id' | 'name' | 'distillery' | 'region' | 'caskType' | 'peatLevel'
 *   | 'levelPct' | 'status'> & {abv: number, deleted?: boolean}} Pour
 */

export const FEWEST_POURS = 2;
export const USUAL_POURS = 3;
export const MOST_POURS = 6;

/** Points off the readiness. */
export const PENALTY = { fail: 15, warn: 5, mayNotPour: 10, short: 10 };

const POURABLE_FROM_PCT = 10;

/** @param {Pour} pour */
export const isGone = (pour) => pour.deleted === true || pour.status === 'empty';

/** @param {Pour} pour */
export const mayNotPour = (pour) => isGone(pour) || pour.levelPct < POURABLE_FROM_PCT;

/**
 * ABV in whole hundredths, so that 62.1 to 64.1 is a step of exactly 200.
 * @param {Pour} pour
 */
export const strengthOf = (pour) => Math.round(pour.abv * 100);

/** @param {Pour[]} pours */
export const namesOf = (pours) => pours.map(({ name }) => name);

/**
 * @param {Pour} pour
 * @returns {Pour}
 */
export function snapshotOf(pour) {
  const { id, name, distillery, region, caskType, abv, peatLevel, levelPct, status } = pour;
  return { id, name, distillery, region, caskType, abv, peatLevel, levelPct, status };
}
