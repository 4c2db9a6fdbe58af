import { object } from 'yup';
import { today } from '../common/dates.js';
import { newId } from '../common/records.js';
import { fromMl, waterMeasure } from '../common/volume.js';
import { dayProblem, field, lineField, noteField, numberField } from '../input/fields.js';
import { readNumber, readVolume } from '../input/numbers.js';
import { WHEEL_AXES } from './tasting.js';

/** @import { Measure, VolumeUnit } from '../common/volume.js' */
/** @import { Reading } from '../input/numbers.js' */
/** @import { Tasting } from './tasting.js' */

/**
 * @typedef {Pick<Tasting, 'date' | 'color' | 'nose' | 'palate' | 'finish' | 'wheel' | 'glassware'>
 *   & {water: string, waterMeasure: Measure, rating: string}} TastingForm
 */

/**
 * Which tasting a form is for.
 * @typedef {Pick<Tasting, 'id' | 'bottleId' | 'bottleNameSnapshot' | 'flightId'>} NoteLinks
 */

/**
 * @param {{id: string, name: string}} bottle
 * @param {string | null} [flightId]
 * @returns {NoteLinks}
 */
export const newNoteLinks = (bottle, flightId = null) => ({
  id: newId(),
  bottleId: bottle.id,
  bottleNameSnapshot: bottle.name,
  flightId,
});

/**
 * @param {NoteLinks} note A tasting or an unfinished note.
 * @returns {NoteLinks}
 */
export const linksOf = ({ id, bottleId, bottleNameSnapshot, flightId }) => ({
  id,
  bottleId,
  bottleNameSnapshot,
  flightId,
});

/** @returns {TastingForm} */
export const blankTastingForm = () => ({
  date: today(),
  color: '',
  nose: '',
  palate: '',
  finish: '',
  wheel: WHEEL_AXES.map(() => 0),
  glassware: null,
  water: '',
  waterMeasure: 'drops',
  rating: '',
});

/**
 * @param {Tasting} tasting
 * @param {VolumeUnit} unit
 * @returns {TastingForm}
 */
export function tastingToForm(tasting, unit) {
  const { date, color, nose, palate, finish, wheel, glassware, waterMl, rating } = tasting;
  const measure = waterMeasure(waterMl, unit);
  return {
    date,
    color,
    nose,
    palate,
    finish,
    wheel,
    glassware,
    water: String(fromMl(waterMl, measure) || ''),
    waterMeasure: measure,
    rating: String(rating),
  };
}

/** @param {string} text */
export const readRating = (text) =>
  readNumber(text, {
    name: 'Rating',
    example: '86',
    unit: /^(points?|pts?|\/ ?100)$/i,
    min: 0,
    max: 100,
    decimals: 0,
    missing: 'Give it a rating from 0 to 100.',
  });

/**
 * @param {string} text
 * @param {Measure} measure
 * @param {Tasting | undefined} original
 * @returns {Reading}
 */
function readWater(text, measure, original) {
  // The field shows a rounded figure, which must not replace the exact one.
  if (original && measure !== 'drops') {
    const shown = tastingToForm(original, measure);
    if (text === shown.water && measure === shown.waterMeasure) return { value: original.waterMl };
  }
  const example = measure === 'oz' ? '0.1' : '3';
  return readVolume(text, measure, { name: 'Water', example, minMl: 0, maxMl: 500 });
}

/** @param {Tasting | undefined} original */
export const tastingSchema = (original) =>
  object({
    color: lineField('Color'),
    nose: noteField('The nose note'),
    palate: noteField('The palate note'),
    finish: noteField('The finish note'),
    water: numberField((text, form) => readWater(text, form.waterMeasure, original)),
    rating: numberField(readRating),
    date: field((day) => dayProblem(day, original?.date)),
  });

/**
 * @param {TastingForm} form One that passed {@link tastingSchema}.
 * @param {NoteLinks} links
 * @param {Tasting | undefined} original
 * @returns {Tasting}
 */
export const formToTasting = (form, links, original) => ({
  ...links,
  date: form.date,
  color: form.color.trim(),
  nose: form.nose.trim(),
  palate: form.palate.trim(),
  finish: form.finish.trim(),
  wheel: form.wheel,
  glassware: form.glassware,
  waterMl: readWater(form.water, form.waterMeasure, original).value ?? 0,
  rating: Number(readRating(form.rating).value),
});
