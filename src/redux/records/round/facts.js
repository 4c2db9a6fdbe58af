import { isFlag, isLine, isLineOrNull, isWhole, isWithin } from '../../common/shapes.js';
import { fold } from '../../common/text.js';
import { BOTTLE_LIMITS } from '../../whisky/label.js';

/** @import { Bottle } from '../kinds/bottles.js' */

/**
 * What a round keeps of a bottle: all that can be guessed, and all that tells twins apart.
 * @typedef {Pick<Bottle, 'id' | 'name' | 'owned' | 'distillery' | 'bottler' | 'vintage' | 'region'
 *   | 'caskType' | 'abv' | 'ageYears'> & Partial<Pick<Bottle, 'batch'>>} Facts Format 2 had no batch.
 */

/**
 * @param {Facts} bottle
 * @returns {Facts}
 */
export function factsOf(bottle) {
  const { id, name, owned, distillery, bottler, vintage, region, caskType, abv, ageYears } = bottle;
  const batch = bottle.batch ?? null;
  return { id, name, owned, distillery, bottler, vintage, batch, region, caskType, abv, ageYears };
}

/**
 * The distillery, unless the name already says it.
 * @param {Facts} facts
 */
export const unsaidDistillery = ({ name, distillery }) =>
  fold(name).includes(fold(distillery)) ? null : distillery;

/** @param {any} facts */
export const isFacts = (facts) =>
  isLine(facts?.id) &&
  isLine(facts.name) &&
  isFlag(facts.owned) &&
  [facts.distillery, facts.bottler, facts.vintage, facts.region, facts.caskType].every(
    isLineOrNull,
  ) &&
  isLineOrNull(facts.batch ?? null) &&
  (facts.abv === null || isWithin(facts.abv, BOTTLE_LIMITS.abv)) &&
  (facts.ageYears === null || isWhole(facts.ageYears, BOTTLE_LIMITS.ageYears));
