import { formatDay, isDay } from '../../../common/dates.js';
import { LONGEST_NUMBER } from '../../../common/input/numbers.js';
import { fold } from '../../../common/text.js';
import { isBlank, plainFigures, tidy, tidyLine } from '../values/text.js';

/** @import { Column } from '../columns/columns.js' */
/** @import { Row } from '../file/table.js' */
/** @import { Reader, Value } from '../values/text.js' */

/** @typedef {Value & {text: string, column: Column}} Cell */
/** @typedef {[text: string, example?: string]} Remark Something that the preview must say. */

/**
 * A row's cells, read.
 * @typedef {object} ReadRow
 * @property {number} number
 * @property {Record<string, Cell | undefined>} cells By field. A blank one is undefined.
 * @property {Cell[]} scores Those of a club's tasters.
 * @property {string[]} texts Its cells as they stand in the file.
 * @property {boolean} isAlone Only one of them is filled.
 * @property {string} variant What the columns say that might hold a part of its name.
 * @property {string[]} extras The lines for the notes, from columns that have no field.
 * @property {string} [fault] Why it is no record at all.
 */

/**
 * How one field's cells are read.
 * @typedef {object} Rule
 * @property {Reader} read
 * @property {boolean} [prose] Keeps its lines.
 * @property {boolean} [figures] Holds a number or a date.
 * @property {boolean} [unique] Rarely repeats a value, as is so for prose.
 * @property {(cell: string) => string} [exact] Takes the place of all tidying.
 */

/** @type {(label: string, text: string) => string} */
export const noteLine = (label, text) => `${label.replace(/\s*:$/, '')}: ${text}`;

/** @param {string} cell */
const isFilled = (cell) => cell.trim() !== '';

/** @type {(cell: Cell) => Remark} */
const cannotHold = ({ column, text }) => [
  `A value under “${column.header}” that the app can't hold goes into the notes.`,
  text,
];

/**
 * @param {Column} column
 * @param {Rule} rule
 * @returns {(raw: string) => Cell | null}
 */
function cellReader(column, { read, prose, figures, unique, exact }) {
  /** @param {string} raw */
  function cellOf(raw) {
    const text = exact ? exact(raw) : prose ? tidy(raw) : tidyLine(raw);
    if (exact ? !text : isBlank(text)) return null;
    if (figures && text.length > 2 * LONGEST_NUMBER)
      return { text, column, error: 'It is too long.' };
    const reading = read(figures ? plainFigures(text) : text);
    const { value, error, keep, key, remark } = reading;
    return { text, column, value, error, keep, key, remark, exact: reading.exact };
  }
  if (prose || unique) return cellOf;
  // Most columns repeat a few values, so each is read once.
  const seen = new Map();
  return (raw) => {
    let cell = seen.get(raw);
    if (cell === undefined) seen.set(raw, (cell = cellOf(raw)));
    return cell;
  };
}

/**
 * @param {Column[]} columns
 * @param {Record<string, Rule>} rules By field.
 * @param {string[] | null} headers The row of column names, if there is one.
 * @returns {(row: Row) => ReadRow}
 */
export function rowReader(columns, rules, headers) {
  const readers = columns
    .filter(({ field }) => field in rules)
    .map((column) => ({
      at: column.at,
      field: column.field,
      read: cellReader(column, rules[column.field]),
    }));
  // Every row's cells have one shape, which keeps reading them fast.
  const noCells = Object.fromEntries(readers.map(({ field }) => [field, undefined]));
  const others = columns.filter(({ field }) => field === 'extra');

  /** @param {string[]} raw */
  function faultOf(raw) {
    if (!headers) return undefined;
    if (headers.every((header, at) => header === raw[at])) return 'It repeats the column names.';
    if (raw.length > headers.length && raw.slice(headers.length).some((cell) => cell.trim())) {
      return 'It has more values than the file has columns. One with a comma may lack its quotes.';
    }
    return undefined;
  }

  return ({ number, cells: raw }) => {
    /** @type {ReadRow} */
    const row = {
      number,
      cells: { ...noCells },
      scores: [],
      texts: raw,
      isAlone: raw.findIndex(isFilled) === raw.findLastIndex(isFilled),
      variant: '',
      extras: [],
      fault: faultOf(raw),
    };
    for (const { at, field, read } of readers) {
      const cell = raw[at] && read(raw[at]);
      if (cell && field === 'score') row.scores.push(cell);
      else if (cell) row.cells[field] = cell;
    }
    for (const { at, header, mayName } of others) {
      const text = raw[at] && tidy(raw[at]);
      if (isBlank(text)) continue;
      row.extras.push(noteLine(header, text));
      if (mayName) row.variant += `${fold(text)}|`;
    }
    return row;
  };
}

/** Hands out a row's values, and gathers those that no field takes, so that none is dropped. */
export class RowValues {
  /** @type {string[]} */
  lines = [];
  /** @type {Remark[]} */
  remarks = [];

  /** @param {ReadRow['cells']} cells */
  constructor(cells) {
    this.cells = cells;
  }

  /**
   * The field's value. It is undefined if the cell is blank, or is one for the notes.
   * @param {string} field
   */
  take(field) {
    const cell = this.cells[field];
    if (!cell) return undefined;
    if (cell.error) return this.refuse(cell);
    if (cell.keep) this.keepInNotes(cell);
    if (cell.remark) this.remarks.push([cell.remark]);
    return cell.value ?? undefined;
  }

  /**
   * Writes a cell under its header. A day is spelled so that it can't be mistaken.
   * @param {Cell | undefined} cell
   */
  keepInNotes(cell) {
    if (!cell) return;
    const { column, value, text } = cell;
    this.lines.push(noteLine(column.header, isDay(value) ? formatDay(value) : text));
  }

  /**
   * Puts a cell that its field can't hold into the notes, and tells the preview.
   * @param {Cell | undefined} cell
   * @returns {undefined}
   */
  refuse(cell) {
    this.keepInNotes(cell);
    if (cell) this.remarks.push(cannotHold(cell));
  }
}
