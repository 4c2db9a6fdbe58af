import { readNumber } from '../common/input/numbers.js';
import { readVolume } from '../common/input/volumes.js';
import { BOTTLE_LIMITS } from './label.js';

// How a bottle's numbers are read, in forms and in imported files alike.

/** @import { NumberRule } from '../common/input/numbers.js' */
/** @import { Unit } from '../common/input/volumes.js' */

const { abv } = BOTTLE_LIMITS;

/** A rehoboam. Anything larger is far more often a number in the wrong unit. */
const LARGEST_USUAL_ML = 4500;

/** @type {NumberRule} */
export const ABV = {
  name: 'ABV',
  example: '46.3',
  unit: /^%? ?(abv|vol\.?)?$/i,
  ...abv,
  decimals: 2,
  range: `between ${abv.min} and ${abv.max}%`,
  missing: 'Enter the ABV from the label.',
  hint: (value) =>
    value > abv.max && value <= 2 * abv.max
      ? ` If the label says ${value} US proof, that is ${value / 2}%.`
      : '',
};

/** @type {NumberRule} */
export const LEVEL = {
  name: 'Level',
  example: '70',
  unit: /^%$/,
  ...BOTTLE_LIMITS.levelPct,
  decimals: 0,
  missing: 'Enter the level, from 0 to 100.',
};

/** @param {string} text */
export const readLevel = (text) => readNumber(text, LEVEL);

/** @param {string} text */
export const readAge = (text) =>
  readNumber(text.replace(/^\s*(nas|no age statement)\s*$|^\s*aged\s/i, ''), {
    name: 'Age',
    example: '12',
    unit: /^-?(y|y[./]?o\.?|yrs?\.?|years?|jahre|ans|años|anni)([-\s]old)?$/i,
    ...BOTTLE_LIMITS.ageYears,
    decimals: 0,
  });

/**
 * @param {string} text
 * @param {Unit} unit That of a bare number.
 */
export const readBottleVolume = (text, unit) =>
  readVolume(text, unit, {
    name: 'Volume',
    example: { ml: '700', cl: '70', l: '0.7', oz: '25.4', drops: '' }[unit],
    ...BOTTLE_LIMITS.volumeMl,
    usual: LARGEST_USUAL_ML,
    missing: 'Enter the size of the bottle.',
  });
