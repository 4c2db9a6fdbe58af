import { plural } from '../common/text.js';
import { formatStrength } from './label.js';

/** @import { StrengthUnit } from './label.js' */

/**
 * Words whose every number is an ABV, as the user reads strength: "46–55%" is "92–110 proof".
 * @type {(words: string, unit: StrengthUnit) => string}
 */
export const inStrengthUnit = (words, unit) =>
  unit === 'proof'
    ? words.replace(/[\d.]+/g, (abv) => String(2 * Number(abv))).replace('%', ' proof')
    : words;

/** @type {(title: string, unit: StrengthUnit) => string} Of a fact's titles, only "ABV" changes. */
export const titleInUnit = (title, unit) => (title === 'ABV' && unit === 'proof' ? 'Proof' : title);

/** @type {(unit: StrengthUnit) => string} What a sentence calls a strength. */
export const strengthNoun = (unit) => (unit === 'proof' ? 'proof' : 'ABV');

/** @type {(points: number, unit: StrengthUnit) => string} A gap in ABV: "2 points", or "4 proof". */
export const formatStrengthStep = (points, unit) =>
  unit === 'proof' ? formatStrength(points, unit) : plural(points, 'point');
