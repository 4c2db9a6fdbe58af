import Papa from 'papaparse';
import { WHEEL_AXES } from '../tastings/kind.js';

/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Tasting } from '../tastings/kind.js' */

/** @typedef {{name: string, text: string}} ExportFile */

/** @type {(keyof Bottle)[]} */
const BOTTLE_COLUMNS = [
  'id',
  'name',
  'distillery',
  'spiritType',
  'region',
  'caskType',
  'ageYears',
  'abv',
  'volumeMl',
  'levelPct',
  'status',
  'peatLevel',
  'openedAt',
  'favorite',
  'notes',
  'createdAt',
  'updatedAt',
];

/** @type {(keyof Tasting)[]} */
const TASTING_COLUMNS = [
  'id',
  'bottleId',
  'bottleNameSnapshot',
  'date',
  'rating',
  'color',
  'nose',
  'palate',
  'finish',
  'glassware',
  'waterMl',
  'flightId',
];

// Papa Parse's own pattern misses a cell of several lines. Apostrophes that are already there get
// one more, so that a reader can always undo the escape.
const FORMULA = /^'*(?:\s*[=+\-@]|[\t\r])/;

/**
 * @param {string} name
 * @param {unknown[][]} rows
 * @returns {ExportFile}
 */
const csvFile = (name, rows) => ({
  name,
  text: `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`,
});

/** @param {{bottles: Bottle[], tastings: Tasting[]}} journal */
export const journalToCsv = ({ bottles, tastings }) => [
  csvFile('tastings.csv', [
    [...TASTING_COLUMNS, ...WHEEL_AXES],
    ...tastings.map((tasting) => TASTING_COLUMNS.map((key) => tasting[key]).concat(tasting.wheel)),
  ]),
  csvFile('bottles.csv', [
    BOTTLE_COLUMNS,
    ...bottles.map((bottle) => BOTTLE_COLUMNS.map((key) => bottle[key])),
  ]),
];
