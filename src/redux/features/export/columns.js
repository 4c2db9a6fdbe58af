import { WHEEL_AXES } from '../../records/kinds/tastings.js';

// Other programs rely on these names and their order, so a new column goes at the end.

export const BOTTLE_COLUMNS = /** @type {const} */ ([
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
  'owned',
  'keepSealed',
  'photoName',
  'bottler',
  'vintage',
  'price',
  'currency',
  'boughtOn',
  'location',
  'exactLevelPct',
  'exactVolumeMl',
  'style',
  'batch',
  'sample',
  'cameFrom',
]);

export const TASTING_COLUMNS = [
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
  ...WHEEL_AXES,
  'bottleName',
  'comment',
  'place',
  'photoName',
  'waterMeasure',
  'blind',
  'pourId',
  'updatedAt',
];

export const SCORE_COLUMNS = /** @type {const} */ ([
  'flightId',
  'flightName',
  'date',
  'personId',
  'personName',
  'bottleId',
  'bottleName',
  'glass',
  'rating',
]);

// Papa Parse's own pattern misses a cell of several lines. Apostrophes that are already there get
// one more, so that a reader can always undo the escape.
export const FORMULA = /^'*(?:\s*[=+\-@]|[\t\r])/;

/**
 * The text that an exported cell stands for.
 * @param {string} cell
 */
export const unescaped = (cell) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);
