import { plural } from './text.js';

export const VOLUME_UNITS = /** @type {const} */ (['ml', 'oz']);

/** @typedef {typeof VOLUME_UNITS[number]} VolumeUnit */
/** @typedef {VolumeUnit | 'drops'} Measure */

/** @type {Record<Measure, number>} */
const ML_PER = { ml: 1, oz: 29.5735, drops: 0.05 };

/** One pour, in ml. */
export const POUR_ML = 30;

/** Nobody counts more drops than this. */
const MOST_DROPS = 40;

/**
 * @param {number} value
 * @param {number} decimals
 */
export const round = (value, decimals) => Number(value.toFixed(decimals));

/**
 * @param {number} amount
 * @param {Measure} measure
 */
export const toMl = (amount, measure) => round(amount * ML_PER[measure], 4);

/**
 * Rounded for reading, but never from something to nothing.
 * @param {number} ml
 * @param {Measure} measure
 */
export function fromMl(ml, measure) {
  const amount = ml / ML_PER[measure];
  const decimals = measure === 'drops' ? 0 : amount < 10 ? 2 : 1;
  return round(amount, decimals) || Number(amount.toPrecision(1));
}

/**
 * @param {number} ml
 * @param {Measure} measure
 */
export function formatVolume(ml, measure) {
  const amount = fromMl(ml, measure);
  return measure === 'drops' ? plural(amount, 'drop') : `${amount} ${measure}`;
}

/**
 * The measure in which added water reads best.
 * @param {number} ml
 * @param {VolumeUnit} unit
 * @returns {Measure}
 */
export function waterMeasure(ml, unit) {
  const drops = round(ml / ML_PER.drops, 4);
  return Number.isInteger(drops) && drops <= MOST_DROPS ? 'drops' : unit;
}
