import { compareText } from '../common/text.js';

/** @import { Day } from '../common/dates.js' */

export const WHEEL_AXES = [
  'fruity',
  'floral',
  'sweet',
  'spicy',
  'woody',
  'smoky',
  'peaty',
  'nutty',
  'malty',
  'vanilla',
  'citrus',
  'briny',
];
export const WHEEL_MAX = 5;

export const GLASSWARE = /** @type {const} */ ([
  'glencairn',
  'tulip',
  'copita',
  'tumbler',
  'other',
]);

/**
 * @typedef {object} Tasting
 * @property {string} id
 * @property {string | null} bottleId Null once the bottle is deleted.
 * @property {string} bottleNameSnapshot
 * @property {Day} date
 * @property {string} color
 * @property {string} nose
 * @property {string} palate
 * @property {string} finish
 * @property {number[]} wheel In the order of {@link WHEEL_AXES}.
 * @property {typeof GLASSWARE[number] | null} glassware Null if the step was skipped.
 * @property {number} waterMl
 * @property {number} rating
 * @property {string | null} flightId
 */

/** @type {(a: Tasting, b: Tasting) => number} */
export const newestFirst = (a, b) => compareText(b.date, a.date) || compareText(b.id, a.id);

/**
 * To one decimal.
 * @param {Tasting[]} tastings At least one.
 */
export const averageRating = (tastings) =>
  Math.round((10 * tastings.reduce((sum, { rating }) => sum + rating, 0)) / tastings.length) / 10;
