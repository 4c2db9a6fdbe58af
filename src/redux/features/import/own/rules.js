import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { isDay } from '../../../common/dates.js';
import { readNumber } from '../../../common/input/numbers.js';
import { isLine, isNote } from '../../../common/shapes.js';
import { MEASURES } from '../../../common/volume.js';
import { isPhotoName } from '../../../device/photos/photo.js';
import {
  GLASSWARE,
  TASTING_LIMITS,
  WHEEL_AXES,
  WHEEL_MAX,
} from '../../../records/kinds/tastings.js';
import { ABV, LEVEL, readAge } from '../../../whisky/fields.js';
import { BOTTLE_LIMITS, SPIRIT_TYPES, STATUSES } from '../../../whisky/label.js';
import { unescaped } from '../../export/columns.js';
import { readScore } from '../values/amounts.js';
import { datePart, readDay, stampOf } from '../values/days.js';
import { flagOf, readerOf, readOneOf } from '../values/words.js';

/** @import { Limits, Shape } from '../../../common/shapes.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Rule } from '../rows/cells.js' */
/** @import { Reader } from '../values/text.js' */

const STAMP = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;
const WITH_ZONE = /^\d{4}-.*:.*(Z|[+-]\d\d:?\d\d)$/;

/** @type {(read: Reader) => Rule} */
const figures = (read) => ({ read, figures: true });

/**
 * A stored number has as many decimals as arithmetic gave it.
 * @param {Limits} limits
 */
const amount = ({ min, max }, decimals = 100) =>
  figures((text) => {
    const rule = { ...LEVEL, name: 'It', unit: /^(%|ml)$/i, min, max, decimals };
    // A number under a millionth is written with an exponent, which no form takes.
    const tiny = /^[\d.]+e-\d+$/.test(text) && decimals > 0 && min === 0;
    return tiny ? { value: Number(text) } : readNumber(text, rule);
  });

/**
 * How each column of our own files is read. They may have been through a spreadsheet since.
 * @param {Sheet} sheet
 * @returns {Record<string, Rule>}
 */
export function ownRules({ headers, answers }) {
  const isPadded = headers?.some((header) => header.startsWith(' '));
  /** @param {Shape} fits */
  const text = (fits, prose = false) => ({
    prose,
    exact: (/** @type {string} */ cell) => unescaped(isPadded ? cell.trim() : cell),
    read: (/** @type {string} */ value) => (fits(value) ? { value } : { error: 'It is too long.' }),
  });
  const line = text(isLine);
  const note = text(isNote, true);
  const id = { ...line, exact: (/** @type {string} */ cell) => unescaped(cell.trim()) };
  const flag = { read: readerOf(flagOf) };
  /** @param {string} cell */
  const dayOf = (cell) => readDay(datePart(cell), answers.dateOrder);
  const day = figures(readerOf(dayOf));
  const stamp = figures(
    readerOf((cell) => {
      if (STAMP.test(cell) && isDay(cell.slice(0, 10))) return cell;
      const moment = WITH_ZONE.test(cell) && parseISO(cell);
      if (moment && isValid(moment)) return moment.toISOString();
      const value = dayOf(cell);
      return value && stampOf(value);
    }),
  );

  return {
    id: { ...id, unique: true },
    photoName: { ...id, read: readerOf((name) => (isPhotoName(name) ? name : undefined)) },
    updatedAt: stamp,

    name: line,
    distillery: line,
    spiritType: { read: readOneOf(SPIRIT_TYPES) },
    region: line,
    caskType: line,
    ageYears: figures(readAge),
    abv: figures((cell) => readNumber(cell, { ...ABV, decimals: 100 })),
    volumeMl: amount(BOTTLE_LIMITS.volumeMl),
    levelPct: amount(BOTTLE_LIMITS.levelPct),
    status: { read: readOneOf(STATUSES) },
    peatLevel: amount(BOTTLE_LIMITS.peatLevel, 0),
    openedAt: day,
    favorite: flag,
    notes: note,
    createdAt: stamp,
    owned: flag,
    keepSealed: flag,
    bottler: line,
    vintage: line,
    price: amount(BOTTLE_LIMITS.price),
    currency: line,
    boughtOn: day,
    location: line,
    style: line,
    batch: line,
    sample: flag,
    cameFrom: line,
    exactLevelPct: amount(BOTTLE_LIMITS.levelPct),
    exactVolumeMl: amount(BOTTLE_LIMITS.volumeMl),

    bottleId: id,
    bottleNameSnapshot: line,
    date: day,
    rating: figures((cell) => readScore(cell, 100)),
    color: line,
    nose: note,
    palate: note,
    finish: note,
    glassware: { read: readOneOf(GLASSWARE) },
    waterMl: amount(TASTING_LIMITS.waterMl),
    flightId: id,
    ...Object.fromEntries(WHEEL_AXES.map((axis) => [axis, amount({ min: 0, max: WHEEL_MAX }, 0)])),
    bottleName: line,
    comment: note,
    place: line,
    waterMeasure: { read: readOneOf(MEASURES) },
    blind: flag,
    pourId: id,

    flightName: line,
    personId: id,
    personName: line,
    glass: id,
  };
}
