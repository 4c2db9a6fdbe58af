import { SPIRIT_TYPES, STATUSES } from '../bottles/bottle.js';
import { isDay } from '../common/dates.js';
import { VOLUME_UNITS } from '../common/volume.js';
import { MOST_POURS } from '../planner/pour.js';
import { THEME_IDS } from '../planner/themes.js';
import { GLASSWARE, WHEEL_AXES, WHEEL_MAX } from '../tastings/tasting.js';

// Whether a stored record is safe to show. These run on every record at launch, where a schema
// library would cost many times the parsing itself. Unknown fields are let through.

/** @typedef {(value: any) => boolean} Shape */

/** @type {Shape} */
const isText = (value) => typeof value === 'string';

/** @type {Shape} */
const isTextOrNull = (value) => value === null || typeof value === 'string';

/** @type {(value: any, min: number, max: number) => boolean} */
const isWithin = (value, min, max) => typeof value === 'number' && value >= min && value <= max;

/** @type {(value: any, max: number) => boolean} */
const isCount = (value, max) => Number.isInteger(value) && value >= 0 && value <= max;

/** @type {(value: any, shape: Shape) => boolean} */
const isListOf = (value, shape) => Array.isArray(value) && value.every(shape);

/** @type {Shape} */
const isIntensity = (value) => isCount(value, WHEEL_MAX);

/** @type {Shape} What a flight keeps of a bottle. */
const isPour = (pour) =>
  isText(pour?.id) &&
  isText(pour.name) &&
  isTextOrNull(pour.distillery) &&
  isTextOrNull(pour.region) &&
  isTextOrNull(pour.caskType) &&
  isWithin(pour.abv, 1, 80) &&
  isCount(pour.peatLevel, 4) &&
  isCount(pour.levelPct, 100) &&
  STATUSES.includes(pour.status);

/** @type {Shape} */
export const isBottle = (bottle) =>
  isPour(bottle) &&
  SPIRIT_TYPES.includes(bottle.spiritType) &&
  (bottle.ageYears === null || isCount(bottle.ageYears, 60)) &&
  isWithin(bottle.volumeMl, 1, Infinity) &&
  (bottle.openedAt === null || isDay(bottle.openedAt)) &&
  typeof bottle.favorite === 'boolean' &&
  isText(bottle.notes) &&
  isText(bottle.createdAt) &&
  isText(bottle.updatedAt);

/** @type {Shape} */
const hasLinks = (links) =>
  isTextOrNull(links.bottleId) && isText(links.bottleNameSnapshot) && isTextOrNull(links.flightId);

/** @type {Shape} What a tasting and its form have in common. */
const isNote = (note) =>
  isText(note?.color) &&
  isText(note.nose) &&
  isText(note.palate) &&
  isText(note.finish) &&
  isListOf(note.wheel, isIntensity) &&
  note.wheel.length === WHEEL_AXES.length &&
  (note.glassware === null || GLASSWARE.includes(note.glassware));

/** @type {Shape} */
export const isTasting = (tasting) =>
  hasLinks(tasting) &&
  isNote(tasting) &&
  isDay(tasting.date) &&
  isWithin(tasting.waterMl, 0, Infinity) &&
  isCount(tasting.rating, 100);

/** @type {Shape} */
export const isDraft = (draft) =>
  hasLinks(draft) &&
  isCount(draft.step, Infinity) &&
  isNote(draft.form) &&
  [draft.form.date, draft.form.water, draft.form.rating].every(isText) &&
  ['drops', ...VOLUME_UNITS].includes(draft.form.waterMeasure);

/** @type {Shape} */
export const isFlight = (flight) =>
  flight.kind === 'planned' &&
  THEME_IDS.includes(flight.theme) &&
  isText(flight.name) &&
  isCount(flight.size, MOST_POURS) &&
  isListOf(flight.bottleIds, isText) &&
  isListOf(flight.bottleSnapshots, isPour) &&
  flight.bottleSnapshots.length === flight.bottleIds.length &&
  isListOf(flight.pourOrder, (index) => isCount(index, flight.bottleIds.length - 1)) &&
  isListOf(flight.checklist, (item) => isText(item?.text) && typeof item.done === 'boolean') &&
  ['draft', 'done'].includes(flight.status) &&
  isText(flight.createdAt) &&
  !Number.isNaN(Date.parse(flight.createdAt));

/** @type {Shape} */
export const isSettings = (settings) =>
  typeof settings?.ageConfirmed === 'boolean' &&
  VOLUME_UNITS.includes(settings.volumeUnit) &&
  isCount(settings.lowLevelPct, 100);
