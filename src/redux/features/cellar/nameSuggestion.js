import { isWithin } from '../../common/shapes.js';
import { readName } from '../../whisky/distilleries/readName.js';
import { BOTTLE_LIMITS } from '../../whisky/label.js';

/**
 * The fields of a form that a name can fill.
 * @typedef {object} LabelValues
 * @property {string} name
 * @property {string} distillery
 * @property {string} region
 * @property {string} abv
 * @property {number | null} peatLevel
 * @property {string} [ageYears] Only a form that has this field is offered an age.
 */

/** @typedef {Partial<Omit<LabelValues, 'name'>>} Suggestion */

/**
 * What the name tells of the fields that are still empty.
 * @param {LabelValues} values
 * @returns {Suggestion}
 */
export function suggestionFor(values) {
  const { distillery, region, ageYears, abv, peatLevel } = readName(values.name, values.distillery);
  const isEmpty = (/** @type {string | undefined} */ text) => text?.trim() === '';
  return {
    ...(distillery && isEmpty(values.distillery) && { distillery }),
    ...(region && isEmpty(values.region) && { region }),
    ...(isWithin(ageYears, BOTTLE_LIMITS.ageYears) &&
      isEmpty(values.ageYears) && { ageYears: String(ageYears) }),
    ...(abv && isEmpty(values.abv) && { abv: String(abv) }),
    ...(peatLevel !== undefined && values.peatLevel === null && { peatLevel }),
  };
}
