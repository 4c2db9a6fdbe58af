import { readNumber } from '../../../common/input/numbers.js';
import { splitVolume } from '../../../common/input/volumes.js';
import { round } from '../../../common/volume.js';
import { ABV, LEVEL, readBottleVolume } from '../../../whisky/fields.js';
import { readRating } from '../../tastings/form.js';
import { bareNumber } from './text.js';
import { levelOf, statusOf } from './words.js';

// A file's amounts are brought to the unit of the form's field, and then read as the form reads
// them.

/** @import { Unit } from '../../../common/input/volumes.js' */
/** @import { Value } from './text.js' */

/** @typedef {'percent' | 'fraction' | 'proof' | 'ukProof'} StrengthUnit */

/** @type {Record<StrengthUnit, {times: number, remark?: string}>} */
const STRENGTHS = {
  percent: { times: 1 },
  fraction: { times: 100, remark: 'An ABV such as 0.46 is read as 46%.' },
  proof: { times: 1 / 2, remark: 'Proof is read as US proof, which is twice the ABV.' },
  ukProof: { times: 4 / 7, remark: 'British proof is converted: 100 proof is 57.14%.' },
};

const SIZE_IN_NAME = /(?:^|[^\w.,])(\d{1,4}(?:[.,]\d{1,3})? ?(?:[mc]?l|ltr|lit(?:re|er)s?))\b/i;
const OUT_OF = /^([\d.,]+) ?(?:\/|out of|of|von) ?(\d+)$/i;
const STARS = /^([\d.,]+) ?(?:stars?|sterne|★|\*)$/i;

/**
 * @param {string} text
 * @returns {StrengthUnit | undefined}
 */
export function proofIn(text) {
  if (!/proof/i.test(text)) return undefined;
  return /\b(uk|british|imperial)\b/i.test(text) ? 'ukProof' : 'proof';
}

/**
 * @param {string} text
 * @param {StrengthUnit} unit That of a bare number.
 * @returns {Value}
 */
export function readStrength(text, unit) {
  const [, digits = '', rest = ''] = /^(?:abv:? ?)?([\d.,]*) ?(.*)$/i.exec(text) ?? [];
  const amount = bareNumber(digits);
  if (Number.isNaN(amount)) return readNumber(text, ABV);
  const proof = proofIn(rest);
  const { times, remark } = STRENGTHS[proof ?? (rest ? 'percent' : unit)];
  const typedUnit = proof ? '' : rest.replace(/^vol\.?[- ]?%$|^% ?alc\.?(\/vol\.?)?$|^°$/i, '%');
  return { ...readNumber(`${round(amount * times, 2)}${typedUnit}`, ABV), remark };
}

/**
 * @param {string} text
 * @param {Unit} unit That of a bare number. It is certain, so "1,000" ml needs no question.
 */
export const readSize = (text, unit) =>
  readBottleVolume(/^\d+[.,]\d{3}$/.test(text) ? `${text} ${unit}` : text, unit);

/**
 * The size that a name states, in ml.
 * @param {string} name
 * @returns {number | undefined}
 */
export function sizeInName(name) {
  const [, size] = SIZE_IN_NAME.exec(name) ?? [];
  return (size && readSize(size, 'ml').value) || undefined;
}

/**
 * A level's value is `{pct}`, `{ml}` or `{status}`.
 * @param {string} text
 * @param {Unit | 'percent' | 'fraction'} unit That of a bare number.
 * @returns {Value}
 */
export function readFill(text, unit) {
  const status = statusOf(text);
  if (status) return { value: { status } };
  const amount = bareNumber(text);
  const isShare = unit === 'percent' || unit === 'fraction';
  if (amount !== 0 && (splitVolume(text).unit || (!isShare && amount))) {
    const { value: ml, error } = readSize(text, isShare ? 'ml' : unit);
    return error ? { error } : { value: { ml } };
  }
  const [, part, whole] = /^(\d) ?\/ ?([1-9]|10)(?: full| left)?$/i.exec(text) ?? [];
  const isFraction = unit === 'fraction' && amount >= 0;
  const share = whole ? Number(part) / Number(whole) : isFraction ? amount : undefined;
  const percent = share === undefined ? (levelOf(text) ?? text) : round(100 * share, 2);
  const { value: pct, error } = readNumber(String(percent), { ...LEVEL, decimals: 15 });
  const remark = isFraction ? 'A level such as 0.75 is read as 75%.' : undefined;
  return error ? { error } : { value: { pct }, remark };
}

/**
 * A rating's points, and what they are out of if the cell says so.
 * @param {string} text
 * @returns {{points: number, outOf?: number}}
 */
function splitRating(text) {
  const [, points, outOf] = OUT_OF.exec(text) ?? STARS.exec(text) ?? [];
  if (points) return { points: bareNumber(points), outOf: Number(outOf ?? 5) };
  if (/^(?:[★⭐*]\ufe0f?){1,5}☆*$/.test(text)) {
    return { points: text.replace(/[☆\ufe0f]/g, '').length, outOf: 5 };
  }
  const [, digits = text, unit] = /^([\d.,]+) ?(points?|pts?\.?|p|%)$/i.exec(text) ?? [];
  return { points: bareNumber(digits), outOf: unit === '%' ? 100 : undefined };
}

/**
 * The points of a rating that does not say its scale, or NaN.
 * @param {string} text
 */
export function unscaledPoints(text) {
  const { points, outOf } = splitRating(text);
  return outOf ? NaN : points;
}

/**
 * @param {string} text
 * @param {number} scale That of a bare number.
 * @returns {Value}
 */
export function readScore(text, scale) {
  const { points, outOf = scale } = splitRating(text);
  const exact = round((100 * points) / outOf, 6);
  const reading = readRating(String(exact > 100 ? exact : Math.round(exact)));
  if (reading.error) return reading;
  if (reading.value !== exact) {
    const remark = 'A rating is rounded to a whole number, and kept as typed in the comment.';
    return { ...reading, exact, keep: true, remark };
  }
  const remark = outOf === 100 ? undefined : `Ratings out of ${outOf} become ratings out of 100.`;
  return { ...reading, exact, remark };
}
