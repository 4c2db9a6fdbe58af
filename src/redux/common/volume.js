import { plural } from './text.js';

export const VOLUME_UNITS = /** @type {const} */ (['ml', 'oz']);

export const MEASURES = /** @type {const} */ (['drops', ...VOLUME_UNITS]);

/** @typedef {typeof VOLUME_UNITS[number]} VolumeUnit */
/** @typedef {typeof MEASURES[number]} Measure */

/** @type {Record<Measure, number>} */
const ML_PER = { ml: 1, oz: 29.5735, drops: 0.05 };

/** The usual pour, until the user sets another. */
export const POUR_ML = 30;
export const POUR_LIMITS = { min: 1, max: 200 };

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
 * As it was typed, if it was typed in this measure. Otherwise rounded for reading, but never from
 * something to nothing.
 * @param {number} ml
 * @param {Measure} measure
 */
export function fromMl(ml, measure) {
  const amount = ml / ML_PER[measure];
  const typed = round(amount, 2);
  if (measure === 'oz' && toMl(typed, measure) === ml) return typed;
  // A whole number of ml may stand for ounces that were rounded when they were stored.
  const tenths = round(amount, 1);
  if (measure === 'oz' && ml >= POUR_ML && Math.round(toMl(tenths, measure)) === ml) return tenths;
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
