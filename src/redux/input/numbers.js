import { round, toMl } from '../common/volume.js';

/** @import { Measure } from '../common/volume.js' */

/**
 * What a field's text means: a value (null when the field is empty), or why it has none.
 * @typedef {{value: number | null, error?: undefined} | {value?: undefined, error: string}} Reading
 */

/**
 * @typedef {object} NumberRule
 * @property {string} name Starts each message.
 * @property {string} example
 * @property {RegExp} unit What may follow the number.
 * @property {number} min
 * @property {number} max
 * @property {number} decimals
 * @property {string} [range] The limits in words, where the bare numbers won't do.
 * @property {string} [missing] The message for an empty field, if it must be filled.
 * @property {(value: number) => string} [hint] Follows the range message.
 */

const NUMBER_THEN_REST = /^([-+]?(?:\d+[.,]?\d*|[.,]\d+))\s*(.*)$/;
const MAYBE_THOUSANDS = /^\s*([1-9]\d{0,2})[.,](\d{3})(?![\d.,])/;
const LONGEST_NUMBER = 40;

/** The limits of a bottle's level, and of the setting that is compared with it. */
export const LEVEL_LIMITS = { unit: /^%$/, min: 0, max: 100, decimals: 0 };

/**
 * Reads a number as people type it: with a comma or a point, spaces around it and its unit.
 * @param {string} text
 * @param {NumberRule} rule
 * @returns {Reading}
 */
export function readNumber(text, rule) {
  const typed = text.trim();
  if (!typed) return rule.missing ? { error: rule.missing } : { value: null };

  const parts = typed.length <= LONGEST_NUMBER && NUMBER_THEN_REST.exec(typed);
  if (!parts || (parts[2] && !rule.unit.test(parts[2]))) {
    return { error: `${rule.name} must be a number, like ${rule.example}.` };
  }
  // Adding 0 turns "-0" into 0.
  const value = Number(parts[1].replace(',', '.')) + 0;
  if (value < rule.min || value > rule.max) {
    const range = rule.range ?? `between ${rule.min} and ${rule.max}`;
    return { error: `${rule.name} must be ${range}.${rule.hint?.(value) ?? ''}` };
  }
  if (round(value, rule.decimals) !== value) {
    const need = rule.decimals ? `have ${rule.decimals} decimals at most` : 'be a whole number';
    return { error: `${rule.name} must ${need}.` };
  }
  return { value };
}

/** @type {Record<Measure, RegExp>} */
const MEASURE_WORDS = { ml: /^ml\.?$/i, oz: /^(fl\.? ?)?oz\.?$/i, drops: /^drops?$/i };

/**
 * Reads a volume typed in the given measure. The value is in ml.
 * @param {string} text
 * @param {Measure} measure
 * @param {{name: string, example: string, minMl: number, maxMl: number, missing?: string}} rule
 * @returns {Reading}
 */
export function readVolume(text, measure, { minMl, maxMl, ...rule }) {
  const grouped = MAYBE_THOUSANDS.exec(text);
  if (grouped) {
    const [typed, whole, rest] = grouped;
    const asDecimal = round(Number(`${whole}.${rest}`), 2);
    return { error: `“${typed.trim()}” is ambiguous. Type ${whole}${rest} or ${asDecimal}.` };
  }
  const hundredths = (/** @type {number} */ ml) => round((ml / toMl(1, measure)) * 100, 4);
  const min = Math.ceil(hundredths(minMl)) / 100;
  const max = Math.floor(hundredths(maxMl)) / 100;
  const reading = readNumber(text, {
    ...rule,
    example: `${rule.example} ${measure}`,
    unit: MEASURE_WORDS[measure],
    min,
    max,
    range: `between ${min} and ${max} ${measure}`,
    decimals: measure === 'drops' ? 0 : 3,
  });
  return reading.value ? { value: toMl(reading.value, measure) } : reading;
}

/** @type {NumberRule} */
export const ABV = {
  name: 'ABV',
  example: '46.3',
  unit: /^%? ?(abv|vol\.?)?$/i,
  min: 1,
  max: 80,
  decimals: 2,
  range: 'between 1 and 80%',
  missing: 'Enter the ABV from the label.',
  hint: (value) => (value > 80 && value <= 160 ? ` ${value} US proof is ${value / 2}%.` : ''),
};
