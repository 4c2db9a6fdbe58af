import { LEVEL } from '../bottles/fields.js';
import { fromMl, POUR_LIMITS, POUR_ML } from '../common/volume.js';
import { readNumber } from '../input/numbers.js';
import { readVolume } from '../input/volumes.js';

/** @import { VolumeUnit } from '../common/volume.js' */

/** @param {string} text */
export const readLowLevel = (text) =>
  readNumber(text, {
    ...LEVEL,
    name: 'Low level',
    example: '20',
    missing: 'Enter a level from 0 to 100.',
  });

/**
 * The size of one pour, in ml.
 * @param {string} text
 * @param {VolumeUnit} unit
 */
export const readPour = (text, unit) =>
  readVolume(text, unit, {
    name: 'Pour',
    example: String(fromMl(POUR_ML, unit)),
    ...POUR_LIMITS,
    missing: 'Enter the size of a pour.',
  });
