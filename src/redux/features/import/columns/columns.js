import { isBlank, plainFigures, tidyLine } from '../values/text.js';
import { keyOf } from './headers.js';

/** @import { Row } from '../file/table.js' */

/**
 * @typedef {object} Column
 * @property {number} at Its place in a row.
 * @property {string} header "Column 3" if it has none.
 * @property {boolean} hasHeader
 * @property {string} sample Its first value.
 * @property {string[]} values Some from all over the file.
 * @property {string} field A key of its format's fields.
 * @property {boolean} [mayName] It has no field, but might hold a part of the name.
 */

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
const STOCK = ['status', 'levelPct', 'openedAt', 'boughtOn', 'createdAt', 'quantity'];
/** Fields that any number of columns can have. */
const SHARED = ['extra', 'skip', 'score'];
const TOTAL = /^ *(grand |sub)?(totals?|sum|summe|gesamt|averages?)( bottles| value| cost)?:? *$/i;
const SAMPLED_ROWS = 120;

/** @type {<T>(items: T[], most: number) => T[]} Evenly spread, so that a sorted file shows all its parts. */
export const sampleOf = (items, most = SAMPLED_ROWS) =>
  items.length <= most
    ? items
    : Array.from({ length: most }, (_, at) => items[Math.floor((at * items.length) / most)]);

/**
 * Whether a row starts with a word such as "Total". Its figures say nothing about their columns.
 * @param {string[]} cells
 */
export const isTotal = (cells) => TOTAL.test(cells.find((cell) => /[a-z]/i.test(cell)) ?? '');

/** @param {string | undefined} cell */
export const valueOf = (cell) => plainFigures(tidyLine(cell?.slice(0, 200) ?? ''));

/**
 * The columns that have a name or a value, each still without a field.
 * @param {Row[]} rows
 * @param {string[] | null} headers
 * @returns {Column[]}
 */
export function columnsOf(rows, headers) {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const sampled = sampleOf(rows, SAMPLED_ROWS);
  return Array.from({ length: Math.max(width, headers?.length ?? 0) }, (_, at) => {
    const header = tidyLine(headers?.[at]?.slice(0, 200) ?? '');
    const first = rows.find(({ cells }) => cells[at]?.trim());
    const values = sampled
      .concat(first && !sampled.includes(first) ? first : [])
      .map(({ cells }) => valueOf(cells[at]))
      .filter((value) => !isBlank(value) && value !== header);
    return {
      at,
      header: header || `Column ${at + 1}`,
      hasHeader: Boolean(header),
      sample: tidyLine(first?.cells[at].slice(0, 80) ?? ''),
      values,
      field: 'extra',
    };
  }).filter(({ hasHeader, sample }) => hasHeader || sample);
}

/** @type {(columns: Column[], field: string) => Column | undefined} */
export const columnFor = (columns, field) => columns.find((column) => column.field === field);

/** @type {(columns: Column[], fields: string[]) => boolean} */
export const hasAny = (columns, fields) => columns.some(({ field }) => fields.includes(field));

/**
 * The column in which Whiskybase numbers each bottle of a collection.
 * @param {Column[]} columns
 */
export const rowIdColumn = (columns) =>
  columns.find(({ header }) => /^(collectionid|sammlungsid)$/.test(keyOf(header)));

/** @param {Column[]} columns */
export const isStock = (columns) => hasAny(columns, STOCK);

/**
 * Whether each row tells of a tasting on some day, so that a bottle may have several.
 * @param {Column[]} columns
 */
export const isLog = (columns) =>
  hasAny(columns, ['date']) &&
  hasAny(columns, ['rating', 'score', 'nose', 'palate', 'comment']) &&
  !isStock(columns);

/**
 * The columns after the user's choices, in the order made. Most fields have one column, so the one
 * that held it before goes into the notes.
 * @param {Column[]} columns
 * @param {[at: number, field: string][]} choices
 */
export const reassigned = (columns, choices) =>
  choices.reduce(
    (before, [at, field]) =>
      before.map((column) => {
        if (column.at === at) return { ...column, field, mayName: false };
        const isDisplaced = column.field === field && !SHARED.includes(field);
        return isDisplaced ? { ...column, field: 'extra' } : column;
      }),
    columns,
  );
