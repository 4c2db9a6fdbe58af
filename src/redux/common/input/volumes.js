import { listWords } from '../text.js';
import { round, toMl } from '../volume.js';
import { LONGEST_NUMBER, readNumber } from './numbers.js';

/** @import { Measure } from '../volume.js' */
/** @import { Reading } from './numbers.js' */

/** @typedef {Measure | 'cl' | 'l'} Unit */

/**
 * @typedef {object} VolumeRule
 * @property {string} name
 * @property {string} example
 * @property {number} min In ml, as `max` and `usual` are.
 * @property {number} max
 * @property {number} [usual] More than this is questioned unless its unit is typed.
 * @property {string} [missing]
 */

/** @type {Record<Unit, {ml: number, words: RegExp}>} */
const UNITS = {
  ml: { ml: 1, words: /^(ml|cc|millilit(er|re)s?)$/ },
  cl: { ml: 10, words: /^(cl|centilit(er|re)s?)$/ },
  l: { ml: 1000, words: /^(l|ltr?|lit(er|re)s?)$/ },
  oz: { ml: toMl(1, 'oz'), words: /^(us ?)?(fl ?|fluid )?(oz|ounces?)$/ },
  drops: { ml: toMl(1, 'drops'), words: /^drops?$/ },
};

const AMOUNT_THEN_UNIT = /^([-+]?[\d.,]+)\s*(.*?)(?:\s+bottles?)?$/i;
const MAYBE_THOUSANDS = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** @type {(amount: number, unit: Unit) => number} */
const inMl = (amount, unit) => round(amount * UNITS[unit].ml, 4);

/**
 * The digits of a volume, and the unit that was typed after them, if it is one.
 * @param {string} text
 */
export function splitVolume(text) {
  const typed = text.trim();
  const [, digits = typed, rest = ''] =
    (typed.length <= LONGEST_NUMBER &&
      AMOUNT_THEN_UNIT.exec(typed.replace(/(\d)\s(?=\d{3}\b)/, '$1'))) ||
    [];
  const word = rest.toLowerCase().replaceAll('.', '');
  const unit = /** @type {Unit[]} */ (Object.keys(UNITS)).find((name) =>
    UNITS[name].words.test(word),
  );
  return { digits: rest && !unit ? typed : digits, unit };
}

/**
 * Reads a volume. A typed unit always wins over the field's own. The value is in ml.
 * @param {string} text
 * @param {Unit} fieldUnit
 * @param {VolumeRule} rule
 * @returns {Reading}
 */
export function readVolume(text, fieldUnit, { min, max, usual = max, ...rule }) {
  const { digits, unit: typedUnit } = splitVolume(text);
  const unit = typedUnit ?? fieldUnit;
  /** @type {(amount: number, unit: Unit, most?: number) => boolean} */
  const fits = (amount, of, most = max) => inMl(amount, of) >= min && inMl(amount, of) <= most;

  const grouped = MAYBE_THOUSANDS.exec(digits);
  if (grouped) {
    const [whole, fraction] = [Number(grouped[1] + grouped[2]), Number(digits.replace(',', '.'))];
    const possible = [whole, fraction].filter((amount) => fits(amount, unit));
    if (typedUnit && possible.length === 1) return { value: inMl(possible[0], unit) };
    return { error: `“${digits}” is ambiguous. Type ${whole} or ${round(fraction, 2)}.` };
  }

  const reading = readNumber(digits, {
    ...rule,
    example: `${rule.example} ${fieldUnit}`,
    unit: /^$/,
    min: -Infinity,
    max: Infinity,
    decimals: unit === 'drops' ? 0 : unit === 'l' ? 3 : 2,
  });
  const amount = reading.value;
  if (typeof amount !== 'number') return reading;
  if (fits(amount, unit, typedUnit ? max : usual)) return { value: inMl(amount, unit) };

  const others = /** @type {Unit[]} */ (typedUnit || unit === 'drops' ? [] : ['ml', 'l']);
  const meant = others.find((other) => fits(amount, other, usual));
  const offers = [meant, fits(amount, unit) && unit].filter(Boolean).map((of) => `${amount} ${of}`);
  const question = offers.length ? `Did you mean ${listWords(offers, 'or')}?` : '';
  if (fits(amount, unit)) return { error: `That is unusually large. ${question}`, offers };

  const hundredths = (/** @type {number} */ ml) => round((100 * ml) / UNITS[unit].ml, 4);
  const range = `${Math.ceil(hundredths(min)) / 100} and ${Math.floor(hundredths(max)) / 100}`;
  return { error: `${rule.name} must be between ${range} ${unit}. ${question}`.trim(), offers };
}
