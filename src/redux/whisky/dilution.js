import { readNumber } from '../common/input/numbers.js';
import { readVolume } from '../common/input/volumes.js';
import { fromMl, POUR_LIMITS, POUR_ML } from '../common/volume.js';
import { ABV } from './fields.js';
import { BOTTLE_LIMITS } from './label.js';

/** @import { VolumeUnit } from '../common/volume.js' */

/** @typedef {{pour: string, current: string, target: string}} Typed */

const WEAKEST_TARGET = 20;

/**
 * The water that brings a pour down to a target strength. An empty field is no error, since the
 * answer follows the typing.
 * @param {Typed} typed
 * @param {VolumeUnit} unit
 * @returns {{waterMl?: number, totalMl?: number, errors: Partial<Typed>}}
 */
export function dilute(typed, unit) {
  const pour = readVolume(typed.pour, unit, {
    name: 'Pour',
    example: String(fromMl(POUR_ML, unit)),
    min: POUR_LIMITS.min,
    max: BOTTLE_LIMITS.volumeMl.max,
  });
  const current = readNumber(typed.current, { ...ABV, name: 'Current ABV', missing: undefined });
  const target = readNumber(typed.target, {
    ...ABV,
    name: 'Target ABV',
    min: -Infinity,
    max: Infinity,
    missing: undefined,
  });

  const errors = { pour: pour.error, current: current.error, target: target.error };
  if (typeof target.value !== 'number') return { errors };
  if (target.value < WEAKEST_TARGET) {
    errors.target = `Target ABV must be ${WEAKEST_TARGET}% or more.`;
  } else if (current.value && target.value >= current.value) {
    errors.target = `Target ABV must be under the current ${current.value}%.`;
  }
  if (errors.target || !pour.value || !current.value) return { errors };

  const totalMl = (pour.value * current.value) / target.value;
  return { waterMl: totalMl - pour.value, totalMl, errors };
}
