import { readVolume } from '../common/input/volumes.js';
import { fromMl, POUR_LIMITS, POUR_ML } from '../common/volume.js';
import { readAbv } from './fields.js';
import { BOTTLE_LIMITS } from './label.js';

/** @import { Units } from './label.js' */

/** @typedef {{pour: string, current: string, target: string}} Typed */

const WEAKEST_TARGET = 20;

/**
 * The water that brings a pour down to a target strength. An empty field is no error, since the
 * answer follows the typing.
 * @param {Typed} typed
 * @param {Units} units
 * @returns {{waterMl?: number, totalMl?: number, errors: Partial<Typed>}}
 */
export function dilute(typed, { volumeUnit: unit, strengthUnit }) {
  const pour = readVolume(typed.pour, unit, {
    name: 'Pour',
    example: String(fromMl(POUR_ML, unit)),
    min: POUR_LIMITS.min,
    max: BOTTLE_LIMITS.volumeMl.max,
  });
  const current = readAbv(typed.current, strengthUnit);
  const target = readAbv(typed.target, strengthUnit);

  const errors = { pour: pour.error, current: current.error, target: target.error };
  if (typeof target.value !== 'number') return { errors };
  const name = strengthUnit === 'proof' ? 'Target proof' : 'Target ABV';
  const figure = (/** @type {number} */ abv) => (strengthUnit === 'proof' ? 2 * abv : `${abv}%`);
  if (target.value < WEAKEST_TARGET) {
    errors.target = `${name} must be ${figure(WEAKEST_TARGET)} or more.`;
  } else if (current.value && target.value >= current.value) {
    errors.target = `${name} must be under the current ${figure(current.value)}.`;
  }
  if (errors.target || !pour.value || !current.value) return { errors };

  const totalMl = (pour.value * current.value) / target.value;
  return { waterMl: totalMl - pour.value, totalMl, errors };
}
