import { formatVolume } from '../common/volume.js';

/** @import { VolumeUnit } from '../common/volume.js' */
/** @import { Tasting } from './kind.js' */

/** @typedef {Pick<Tasting, 'waterMl' | 'waterMeasure'>} Water */

/**
 * The measure that the water was typed in. Format 1 did not keep it; less than 1 ml was surely
 * counted in drops, and more reads well in either.
 * @param {Water} water
 * @param {VolumeUnit} unit
 */
export const measureOf = ({ waterMl, waterMeasure }, unit) =>
  waterMeasure ?? (waterMl < 1 ? 'drops' : unit);

/**
 * Null if the step was skipped.
 * @param {Water} water
 * @param {VolumeUnit} unit
 */
export function describeWater(water, unit) {
  if (water.waterMl > 0) return formatVolume(water.waterMl, measureOf(water, unit));
  return water.waterMeasure ? 'None added' : null;
}
