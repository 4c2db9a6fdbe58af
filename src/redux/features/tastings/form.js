import { object, ValidationError } from 'yup';
import { changedFields, newId } from '../../common/collections.js';
import { dayProblem, field, lineField, noteField, numberField } from '../../common/input/fields.js';
import { readNumber } from '../../common/input/numbers.js';
import { readVolume, splitVolume } from '../../common/input/volumes.js';
import { formatVolume, fromMl, MEASURES } from '../../common/volume.js';
import { linkTo } from '../../records/kinds/bottleLink.js';
import { TASTING_LIMITS } from '../../records/kinds/tastings.js';

/** @import { Measure, VolumeUnit } from '../../common/volume.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */

/** @typedef {Pick<Tasting, 'waterMl' | 'waterMeasure'>} Water */

/**
 * The measure that the water was typed in. Format 1 did not keep it; less than 1 ml was surely
 * counted in drops, and more reads well in either.
 * @param {Water} water
 * @param {VolumeUnit} unit
 */
const measureOf = ({ waterMl, waterMeasure }, unit) =>
  waterMeasure ?? (waterMl < 1 ? 'drops' : unit);

/**
 * Null if the step was skipped.
 * @param {Water} water
 * @param {VolumeUnit} unit
 */
export function describeWater(water, unit) {
  if (water.waterMl > 0) return formatVolume(water.waterMl, measureOf(water, unit));
  return water.waterMeasure ? 'None added' : null;
}

/**
 * @typedef {Pick<Tasting, 'color' | 'nose' | 'palate' | 'finish' | 'comment' | 'wheel'
 *   | 'glassware' | 'photoName'> & {date: string, place: string, water: string, waterMeasure: Measure, rating: string}} TastingForm
 */

/**
 * Which tasting a form is for. With a `glass` letter it is for a blind pour, whose bottle is not
 * known yet. With `newDram`, saving also adds the dram, under the id in `bottleId`.
 * @typedef {Pick<Tasting, 'id' | 'bottleId' | 'bottleNameSnapshot' | 'flightId'>
 *   & {glass: string | null, newDram: boolean}} NoteLinks
 */

/**
 * @param {{id: string, name: string}} bottle
 * @param {string | null} [flightId]
 * @returns {NoteLinks}
 */
export const newNoteLinks = (bottle, flightId = null) => ({
  id: newId(),
  ...linkTo(bottle),
  flightId,
  glass: null,
  newDram: false,
});

/**
 * @param {Omit<NoteLinks, 'glass' | 'newDram'> & Partial<NoteLinks>} note A tasting or an unfinished note.
 * @returns {NoteLinks}
 */
export const linksOf = ({
  id,
  bottleId,
  bottleNameSnapshot,
  flightId,
  glass = null,
  newDram = false,
}) => ({
  id,
  bottleId,
  bottleNameSnapshot,
  flightId,
  glass,
  newDram,
});

/**
 * @param {Tasting} tasting
 * @param {VolumeUnit} unit
 * @returns {TastingForm}
 */
export function tastingToForm(tasting, unit) {
  const { date, color, nose, palate, finish, comment, wheel, glassware, waterMl, photoName } =
    tasting;
  const measure = measureOf(tasting, unit);
  return {
    date: date ?? '',
    color,
    nose,
    palate,
    finish,
    comment,
    place: tasting.place ?? '',
    wheel,
    glassware,
    water: waterMl || tasting.waterMeasure ? String(fromMl(waterMl, measure)) : '',
    waterMeasure: measure,
    rating: String(tasting.rating),
    photoName,
  };
}

/** @param {string} text */
export const readRating = (text) =>
  readNumber(text, {
    name: 'Rating',
    example: '86',
    unit: /^(points?|pts?|\/ ?100)$/i,
    ...TASTING_LIMITS.rating,
    decimals: 0,
    missing: 'Give it a rating from 0 to 100.',
  });

/**
 * @param {string} text
 * @param {Measure} measure
 */
const readWater = (text, measure) =>
  readVolume(text, measure, {
    name: 'Water',
    example: measure === 'oz' ? '0.1' : '3',
    ...TASTING_LIMITS.waterMl,
  });

/**
 * The rules of the form. A missing rating is an error only where one is needed.
 * @param {Pick<Tasting, 'date'>} [original]
 */
export const tastingSchema = (original, needsRating = true) =>
  object({
    color: lineField('Color'),
    nose: noteField('The nose note'),
    palate: noteField('The palate note'),
    finish: noteField('The finish note'),
    water: numberField((text, form) => readWater(text, form.waterMeasure)),
    rating: field((text) => (needsRating || text.trim() ? readRating(text).error : undefined)),
    comment: noteField('The comment'),
    place: lineField('Place'),
    date: field((day) =>
      !day && original?.date === null ? undefined : dayProblem(day, original?.date),
    ),
  });

/**
 * Whether a form that is not on screen could be saved as it stands.
 * @param {TastingForm} form
 * @param {Tasting} [original]
 */
export const isComplete = (form, original) => tastingSchema(original).isValidSync(form);

/**
 * What is wrong with a form that is not on screen, apart from a rating that is still to come.
 * @param {TastingForm} form
 */
export function problemOfNote(form) {
  try {
    tastingSchema(undefined, false).validateSync(form);
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message;
  }
}

/**
 * The fields of a tasting that a form gives.
 * @param {TastingForm} form One that passed {@link tastingSchema}.
 */
export function formToTasting(form) {
  const water = readWater(form.water, form.waterMeasure).value ?? null;
  const typedIn = MEASURES.find((measure) => measure === splitVolume(form.water).unit);
  return {
    date: form.date || null,
    color: form.color.trim(),
    nose: form.nose.trim(),
    palate: form.palate.trim(),
    finish: form.finish.trim(),
    comment: form.comment.trim(),
    place: form.place.trim() || null,
    wheel: form.wheel,
    glassware: form.glassware,
    waterMl: water ?? 0,
    waterMeasure:
      water === null
        ? null
        : (typedIn ?? (splitVolume(form.water).unit ? 'ml' : form.waterMeasure)),
    rating: Number(readRating(form.rating).value),
    photoName: form.photoName,
  };
}

/**
 * The fields that the user changed. A form shows rounded water, which must not replace the exact.
 * @param {TastingForm} first
 * @param {TastingForm} form
 */
export function tastingChanges(first, form) {
  const fields = formToTasting(form);
  const changes = changedFields(formToTasting(first), fields);
  const { waterMl, waterMeasure } = fields;
  return 'waterMl' in changes || 'waterMeasure' in changes
    ? { ...changes, waterMl, waterMeasure }
    : changes;
}
