import { fold } from '../../../common/text.js';
import { BOTTLE_FIELDS, SHEET_FIELDS, TASTING_FIELDS } from './fields.js';

/** @import { Field } from './fields.js' */

/** @typedef {'sheet' | 'whiskybase' | 'bottles' | 'tastings'} Format The last two are our own. */

/**
 * @typedef {object} Column
 * @property {number} at Its place in a row.
 * @property {string} header
 * @property {string} sample
 * @property {string} field A key of its format's fields.
 */

/** @type {Record<Format, Record<string, Field>>} */
export const FIELDS = {
  sheet: SHEET_FIELDS,
  whiskybase: SHEET_FIELDS,
  bottles: BOTTLE_FIELDS,
  tastings: TASTING_FIELDS,
};

const LONGEST_HEADER = 60;
const UNIT_WORD =
  /^(\d+|my|the|in|out|of|to|ml|cl|l|oz|lit(er|re)s?|pct|percent|years|yrs|eur|usd|gbp|chf)$/;

const WHISKYBASE_ROW_ID = /^(collectionid|sammlungsid)$/;
/** Its ids, shop prices, community rating and picture link. */
const NOT_THE_USERS =
  /^(id|collectionid|sammlungsid|rating|bewertung|averageshopprice|mittlererpreis|auctionprice|auktionspreis|currencywhisky|wahrungwhisky|photo|bild)$/;
const WHISKYBASE_ONLY =
  /^(collectionid|sammlungsid|bottlingserie|abfullserie|averageshopprice|mittlererpreis|currencywhisky|wahrungwhisky)$/;

/** Any one of these can name a record. */
export const NAME_FIELDS = [
  'name',
  'brand',
  'series',
  'distillery',
  'bottleNameSnapshot',
  'bottleName',
];

/** Columns that only a list of bottles has, and a log of tastings has not. */
const STOCK = ['status', 'levelPct', 'openedAt', 'boughtOn', 'createdAt'];

/** @param {string} header */
const keyOf = (header) => fold(header.slice(0, LONGEST_HEADER)).replace(/[^a-z\d]/g, '');

/**
 * A header as it is compared: whole, and then without its unit.
 * @param {string} header
 */
function headerKeys(header) {
  if (header.length > LONGEST_HEADER) return [];
  const plain = fold(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  if (/^[^a-z\d]*(vol(ume)?)?[^a-z\d]*$/.test(plain) && plain.includes('%')) return ['abv'];
  if (/^(strength|alc\w*|abv)\W+proof\W*$/.test(plain)) return ['proof'];
  const words = plain.replace(/[([].*?[)\]]/g, ' ').split(/[^a-z\d]+/);
  const bare = words.filter((word) => !UNIT_WORD.test(word)).join('');
  return [keyOf(header), bare, bare.replace(/(ml|pct|years)$/, '')];
}

const KNOWN_NAMES = new Set(
  Object.values(FIELDS).flatMap((fields) => Object.values(fields).flatMap(({ names }) => names)),
);

/**
 * "12 years" and "70 cl" are values, whatever is left of them without their numbers.
 * @param {string} cell
 */
export const isKnownHeader = (cell) =>
  !/^\s*\d/.test(cell) && headerKeys(cell).some((key) => KNOWN_NAMES.has(key));

/** @type {(headers: string[]) => Format} */
export function formatOf(headers) {
  const keys = headers.map(keyOf);
  /** @param {string[]} names */
  const count = (...names) => names.filter((name) => keys.includes(name)).length;
  if (count('id', 'bottleid', 'bottlenamesnapshot', 'waterml', 'flightid') >= 4) return 'tastings';
  if (count('id', 'spirittype', 'levelpct', 'createdat', 'updatedat') >= 4) return 'bottles';
  return keys.filter((key) => WHISKYBASE_ONLY.test(key)).length >= 2 ? 'whiskybase' : 'sheet';
}

/** @param {Format} format */
export const isOwnFormat = (format) => format === 'bottles' || format === 'tastings';

/** @type {(columns: Column[], field: string) => Column | undefined} */
export const columnFor = (columns, field) => columns.find((column) => column.field === field);

/**
 * The column in which Whiskybase numbers each bottle of a collection.
 * @param {Column[]} columns
 */
export const rowIdColumn = (columns) =>
  columns.find(({ header }) => WHISKYBASE_ROW_ID.test(keyOf(header)));

/**
 * Whether each row tells of a tasting, so that a bottle may have several.
 * @param {Column[]} columns
 */
export const isLog = (columns) =>
  Boolean(columnFor(columns, 'date')) &&
  ['rating', 'nose', 'palate', 'comment'].some((field) => columnFor(columns, field)) &&
  !STOCK.some((field) => columnFor(columns, field));

/**
 * Some headers mean one thing in a list of bottles and another in a log.
 * @param {Column[]} columns
 */
function readInContext(columns) {
  const has = (/** @type {string} */ field) => columnFor(columns, field);
  const [finish, location] = [has('finish'), has('location')];
  if (finish && !has('nose') && !has('palate') && !isLog(columns)) finish.field = 'extra';
  if (location && isLog(columns) && !has('place')) location.field = 'place';
  if (NAME_FIELDS.some(has)) return;
  const wordy = columns.find(({ field, sample }) => field === 'extra' && /^[^\d-]/.test(sample));
  if (wordy) wordy.field = 'name';
}

/**
 * Takes each column for the field that its header names. The rest go into the notes.
 * @param {Omit<Column, 'field'>[]} found
 * @param {Format} format
 * @returns {Column[]}
 */
export function recognized(found, format) {
  const columns = found.map((column) => ({
    ...column,
    field: format === 'whiskybase' && NOT_THE_USERS.test(keyOf(column.header)) ? 'skip' : 'extra',
  }));
  const keys = columns.map(({ header }) => headerKeys(header));
  // Of two columns that fit, one with values in it comes first.
  for (const needsValues of [true, false]) {
    for (const [field, { names }] of Object.entries(FIELDS[format])) {
      const free = columns.filter((one) => one.field === 'extra' && (one.sample || !needsValues));
      const [best] = names.flatMap((name) =>
        free.filter((column) => keys[columns.indexOf(column)].includes(name)),
      );
      if (best && !columnFor(columns, field)) best.field = field;
    }
  }
  if (format === 'sheet') readInContext(columns);
  return columns;
}

/**
 * The columns after the user's choices, in the order made. A field has one column, so the one that
 * held it before goes into the notes.
 * @param {Column[]} columns
 * @param {[at: number, field: string][]} choices
 */
export const reassigned = (columns, choices) =>
  choices.reduce(
    (before, [at, field]) =>
      before.map((column) => {
        if (column.at === at) return { ...column, field };
        return column.field === field && field !== 'skip' ? { ...column, field: 'extra' } : column;
      }),
    columns,
  );
