import { readNumber } from '../common/input/numbers.js';
import { readVolume } from '../common/input/volumes.js';
import { round } from '../common/volume.js';
import { BOTTLE_LIMITS } from './label.js';

// How a bottle's numbers are read, in forms and in imported files alike.

/** @import { NumberRule, Reading } from '../common/input/numbers.js' */
/** @import { Unit } from '../common/input/volumes.js' */
/** @import { StrengthUnit } from './label.js' */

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
const PROOF = {
  name: 'Proof',
  example: '92.6',
  unit: /^°? ?(us )?(proof|pf)$/i,
  min: 2 * abv.min,
  max: 2 * abv.max,
  decimals: 2,
};

/** Hardly a spirit is weaker, so a lower figure is more often an ABV in the wrong field. */
const WEAKEST_USUAL_PROOF = 70;

/**
 * Reads a strength, and gives its ABV. A typed "%" or "proof" wins over the field's own unit.
 * @param {string} text
 * @param {StrengthUnit} unit
 * @param {{required?: boolean}} [options]
 * @returns {Reading}
 */
export function readAbv(text, unit, { required = false } = {}) {
  const typed = text.trim();
  if (!typed) {
    const missing = unit === 'proof' ? 'Enter the proof from the label.' : ABV.missing;
    return required && missing ? { error: missing } : { value: null };
  }
  const isBare = /^[\d.,]+$/.test(typed);
  const proof = readNumber(typed, PROOF);
  const inProof = /proof|pf/i.test(typed) || (unit === 'proof' && !/%|abv|vol/i.test(typed));
  if (!inProof) {
    const reading = readNumber(typed, ABV);
    const mayBeProof = isBare && (proof.value ?? 0) > abv.max;
    return reading.error && mayBeProof ? { ...reading, offers: [`${typed} proof`] } : reading;
  }
  if (typeof proof.value !== 'number') return proof;
  if (isBare && proof.value < WEAKEST_USUAL_PROOF) {
    const offers = [`${typed}%`, `${typed} proof`];
    return { error: `That is unusually weak. Did you mean ${offers.join(' or ')}?`, offers };
  }
  return { value: round(proof.value / 2, 2) };
}

/**
 * A strength as its field holds it. {@link readAbv} reads it back.
 * @type {(abv: number | null | undefined, unit: StrengthUnit) => string}
 */
export function abvText(value, unit) {
  if (!value || unit === 'abv') return String(value ?? '');
  return 2 * value < WEAKEST_USUAL_PROOF ? `${2 * value} proof` : String(2 * value);
}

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
