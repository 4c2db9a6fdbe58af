import { plural } from '../common/text.js';

/**
 * No age means NAS only on a bottle that the user owns. On any other it is unknown, and null.
 * @param {Pick<import('./kind.js').Bottle, 'ageYears' | 'owned'>} bottle
 */
export const ageInWords = ({ ageYears, owned }) =>
  ageYears === null ? (owned ? 'NAS' : null) : plural(ageYears, 'year');
