import { nameKey } from '../../whisky/twins.js';
import { BLANK, isBlank, toldBy } from './nameSuggestion.js';

// A form knows which values it filled in itself: from the name, a wish or another bottle. They
// follow the name until the user edits them, so that one whisky's facts never end up on another.

/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { LabelField, LabelValues, Suggestion } from './nameSuggestion.js' */

/**
 * @typedef {object} Guesses
 * @property {Suggestion} values What the form filled in.
 * @property {string} name The name at that time.
 * @property {Suggestion} told What that name told.
 */

/** A name that tells something else of these is that of another whisky. */
const IDENTITY = /** @type {const} */ (['distillery', 'region', 'ageYears']);

/** @param {Suggestion} values */
const fieldsIn = (values) => /** @type {LabelField[]} */ (Object.keys(values));

/** @type {(form: LabelValues, guessed: Suggestion, unit: StrengthUnit) => Suggestion} */
const toldWithout = ({ name, distillery, spiritType }, guessed, unit) =>
  toldBy(
    {
      name,
      distillery: 'distillery' in guessed ? '' : distillery,
      spiritType: 'spiritType' in guessed ? undefined : spiritType,
    },
    unit,
  );

/** @type {(form: LabelValues, fields: LabelField[], unit: StrengthUnit) => Guesses} */
function guessesOf(form, fields, unit) {
  const values = Object.fromEntries(fields.map((field) => [field, form[field]]));
  return { values, name: form.name, told: toldWithout(form, values, unit) };
}

/**
 * The guesses that a form opens with. The spirit is one even while blank, since it is never empty.
 * @param {LabelValues} form
 * @param {boolean} isOwnWord Its values are a stored bottle's, and so all the user's.
 * @param {StrengthUnit} unit
 */
export function guessesAtStart(form, isOwnWord, unit) {
  const filled = fieldsIn(BLANK).filter(
    (field) => field in form && (field === 'spiritType' || !isBlank(form, field)),
  );
  return guessesOf(form, isOwnWord ? [] : filled, unit);
}

/** @type {(form: LabelValues, guesses: Guesses, suggestion: Suggestion, unit: StrengthUnit) => Guesses} */
export const withAccepted = (form, guesses, suggestion, unit) =>
  guessesOf({ ...form, ...suggestion }, fieldsIn({ ...guesses.values, ...suggestion }), unit);

/**
 * What the user edits is no guess any more.
 * @type {(guesses: Guesses, edits: object) => Guesses}
 */
export const withoutEdited = (guesses, edits) => ({
  ...guesses,
  values: Object.fromEntries(Object.entries(guesses.values).filter(([field]) => !(field in edits))),
});

/**
 * The guessed fields as they stand under the form's present name.
 * @type {(form: LabelValues, guesses: Guesses, unit: StrengthUnit) => Suggestion}
 */
export function followingName(form, { values, name, told: before }, unit) {
  const told = toldWithout(form, values, unit);
  const isRenamed = nameKey(form.name) !== nameKey(name);
  const isAnother =
    isRenamed && IDENTITY.some((one) => before[one] && told[one] && told[one] !== before[one]);

  /** @param {LabelField} field */
  function valueOf(field) {
    if (!isAnother && told[field] === before[field]) return values[field];
    // "Lagavulin 16 43%" is often tidied to "Lagavulin 16" once its ABV has been taken.
    return told[field] ?? (field === 'abv' && !isRenamed ? values.abv : BLANK[field]);
  }
  return Object.fromEntries(fieldsIn(values).map((field) => [field, valueOf(field)]));
}
