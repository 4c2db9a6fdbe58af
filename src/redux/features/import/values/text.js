import { lineProblem } from '../../../common/input/fields.js';

/**
 * What a cell means, or why the app can't hold it. `keep` asks for the cell in the notes as well,
 * where the value says less than was typed. `key` stands for a day whatever the date order.
 * `exact` is a rating before it was rounded.
 * @typedef {{value?: any, error?: string, keep?: boolean, key?: string, remark?: string,
 *   exact?: number}} Value
 */

/** @typedef {(text: string) => Value} Reader */

const NEEDS_TIDYING = /[^ -~\xa1-\u02ff]| {2}/;
const UNSEEN = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f\u200b\ufeff]/g;
const COMBINING = /[\u0300-\u036f\u3099\u309a]/;
const NO_VALUE = /^(?:[-–—?]+|#?n\/a|n\.a\.?|na|nan|null|unknown|k\.a\.)$/i;
const EXPONENT = /^\d+(?:[.,]\d+)?e[-+]?\d{1,2}$/i;

/**
 * Without the characters that copying and other programs leave behind.
 * @param {string} cell
 */
export function tidy(cell) {
  if (!NEEDS_TIDYING.test(cell)) return cell.trim();
  const text = cell.replace(UNSEEN, '').replace(/[\xa0\u202f]/g, ' ');
  return (COMBINING.test(text) ? text.normalize('NFC') : text).trim();
}

/** @param {string} cell */
export const tidyLine = (cell) =>
  NEEDS_TIDYING.test(cell) ? tidy(cell).replace(/\s+/g, ' ') : cell.trim();

/**
 * Whether a cell says only that there is nothing to say.
 * @param {string} text
 */
export const isBlank = (text) => !text || (text.length < 8 && NO_VALUE.test(text));

/**
 * Figures as a keyboard types them: no full-width digits, "¾" or exponent.
 * @param {string} text
 */
export function plainFigures(text) {
  const plain = /[¼-¾\u2150-\u215e\uff00-\uffef]/.test(text)
    ? text.normalize('NFKC').replace('\u2044', '/')
    : text;
  return EXPONENT.test(plain) ? String(Number(plain.replace(',', '.'))) : plain;
}

/**
 * The number that a cell holds with nothing beside it, or NaN.
 * @param {string} text
 */
export const bareNumber = (text) =>
  /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;

/** @type {Reader} */
export function readLine(text) {
  const error = lineProblem(text, 'The text');
  return error ? { error } : { value: text };
}

/** @type {Reader} */
export const asItIs = (value) => ({ value });

/** @type {(...parts: (string | undefined)[]) => string} */
export const joinLines = (...parts) => parts.filter(Boolean).join('\n');
