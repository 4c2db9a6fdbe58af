import { isDayOrNull } from '../../common/dates.js';
import { isFlag, isLine, isLineOrNull, isNote, isWhole, isWithin } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { MEASURES } from '../../common/volume.js';
import { defineKind } from '../base/defineKind.js';
import { BOTTLE_LINK_FIELDS, hasBottleLink, NO_BOTTLE, withLastNames } from './bottleLink.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Measure } from '../../common/volume.js' */
/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { BottleLink } from './bottleLink.js' */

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

export const TASTING_WORDS = ['color', 'nose', 'palate', 'finish', 'comment', 'photoName'];

export const TASTING_LIMITS = { rating: { min: 0, max: 100 }, waterMl: { min: 0, max: 500 } };

/**
 * @typedef {object} TastingFields
 * @property {Day | null} date An imported one may have none. Those come last.
 * @property {string} color
 * @property {string} nose
 * @property {string} palate
 * @property {string} finish
 * @property {string} comment
 * @property {string | null} place
 * @property {number[]} wheel In the order of {@link WHEEL_AXES}. All zeros is an untouched wheel.
 * @property {typeof GLASSWARE[number] | null} glassware Null if the step was skipped.
 * @property {number} waterMl
 * @property {Measure | null} waterMeasure What the water was typed in. Null with 0 ml is a skipped
 *   step, and not "none added".
 * @property {number} rating
 * @property {string | null} photoName
 * @property {string | null} flightId
 * @property {boolean} blind
 */

/** @typedef {Stored & BottleLink & TastingFields} Tasting */

/** @param {any} wheel */
function isWheel(wheel) {
  if (!Array.isArray(wheel) || wheel.length !== WHEEL_AXES.length) return false;
  for (let axis = 0; axis < wheel.length; axis += 1) {
    const value = wheel[axis];
    if (!Number.isInteger(value) || value < 0 || value > WHEEL_MAX) return false;
  }
  return true;
}

/**
 * What a tasting and its form have in common.
 * @param {any} note
 */
export const hasImpressions = (note) =>
  isNote(note?.nose) &&
  isNote(note.palate) &&
  isNote(note.finish) &&
  isNote(note.comment) &&
  isWheel(note.wheel) &&
  (note.glassware === null || GLASSWARE.includes(note.glassware)) &&
  isLineOrNull(note.photoName);

export const tastings = defineKind(
  /** @type {KindDefinition<Tasting>} */ ({
    prefix: 'tasting:',
    noun: 'tasting',
    defaults: {
      ...NO_BOTTLE,
      date: '1900-01-01',
      color: '',
      nose: '',
      palate: '',
      finish: '',
      comment: '',
      place: null,
      wheel: WHEEL_AXES.map(() => 0),
      glassware: null,
      waterMl: 0,
      waterMeasure: null,
      rating: 0,
      photoName: null,
      flightId: null,
      blind: false,
    },
    hasShape: (tasting) =>
      hasBottleLink(tasting) &&
      hasImpressions(tasting) &&
      isDayOrNull(tasting.date) &&
      isLine(tasting.color) &&
      isLineOrNull(tasting.place) &&
      isWithin(tasting.waterMl, TASTING_LIMITS.waterMl) &&
      (tasting.waterMeasure === null || MEASURES.includes(tasting.waterMeasure)) &&
      isWhole(tasting.rating, TASTING_LIMITS.rating) &&
      isLineOrNull(tasting.flightId) &&
      isFlag(tasting.blind),
    order: (a, b) => compareText(b.date ?? '', a.date ?? '') || compareText(b.id, a.id),
    photoOf: (tasting) => tasting.photoName,
    links: { bottleId: { to: 'bottles', mayGoAlong: true }, flightId: { to: 'flights' } },
    groups: { bottle: BOTTLE_LINK_FIELDS, water: ['waterMl', 'waterMeasure'] },
    words: TASTING_WORDS,
    derive: withLastNames(),
  }),
);

export const { added: tastingAdded, edited: tastingEdited, deleted: tastingDeleted } = tastings;
