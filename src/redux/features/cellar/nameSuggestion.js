import { isWithin } from '../../common/shapes.js';
import { readName } from '../../whisky/distilleries/readName.js';
import { abvText } from '../../whisky/fields.js';
import { BOTTLE_LIMITS } from '../../whisky/label.js';
import { peatOf } from '../../whisky/spirits.js';

/** @import { StrengthUnit } from '../../whisky/label.js' */

/**
 * The fields of a form that go with its name. A form is offered only those that it has.
 * @typedef {object} LabelValues
 * @property {string} name
 * @property {string} distillery
 * @property {string} region
 * @property {string} abv
 * @property {number | null} peatLevel
 * @property {string} [ageYears]
 * @property {import('../../whisky/spirits.js').SpiritType} [spiritType]
 * @property {string} [style]
 * @property {string} [caskType]
 * @property {string} [bottler]
 * @property {string} [vintage]
 * @property {string} [batch]
 */

/** @typedef {Partial<Omit<LabelValues, 'name'>>} Suggestion */

/** @type {Required<Suggestion>} What each field holds while nobody has said anything. */
export const BLANK = {
  distillery: '',
  region: '',
  abv: '',
  peatLevel: null,
  ageYears: '',
  spiritType: 'whisky',
  style: '',
  caskType: '',
  bottler: '',
  vintage: '',
  batch: '',
};

/** @typedef {keyof typeof BLANK} LabelField */

/** @type {(values: Suggestion, field: LabelField) => boolean} */
export function isBlank(values, field) {
  const value = values[field];
  return (typeof value === 'string' ? value.trim() : value) === BLANK[field];
}

/**
 * All that a name tells, as a form would hold it. A distillery or spirit that is given outranks it.
 * @type {(given: Pick<LabelValues, 'name' | 'distillery' | 'spiritType'>, unit: StrengthUnit) => Suggestion}
 */
export function toldBy(given, unit) {
  const facts = readName(given.name, given.distillery);
  const spiritType = given.spiritType ?? facts.spiritType;
  return {
    distillery: facts.distillery,
    region: facts.region,
    ageYears: isWithin(facts.ageYears, BOTTLE_LIMITS.ageYears) ? String(facts.ageYears) : undefined,
    abv: abvText(facts.abv, unit) || undefined,
    peatLevel: peatOf(spiritType ?? 'whisky', facts.peatLevel),
    spiritType,
    style: spiritType === facts.spiritType ? facts.style : undefined,
  };
}

/**
 * What the name tells of the fields that are still blank.
 * @param {LabelValues} values
 * @param {StrengthUnit} [unit]
 * @returns {Suggestion}
 */
export function suggestionFor(values, unit = 'abv') {
  const spiritType = isBlank(values, 'spiritType') ? undefined : values.spiritType;
  const told = toldBy({ ...values, spiritType }, unit);
  const fields = /** @type {LabelField[]} */ (Object.keys(told)).filter(
    (field) => told[field] !== undefined && !isBlank(told, field) && isBlank(values, field),
  );
  return Object.fromEntries(fields.map((field) => [field, told[field]]));
}
