import { isBlank, plainFigures, tidy, tidyLine } from './values/text.js';

/** @import { Column } from './columns.js' */
/** @import { Row } from './file/table.js' */
/** @import { Reader, Value } from './values/text.js' */

/** @typedef {Value & {text: string, column: Column}} Cell */
/** @typedef {[text: string, example?: string]} Remark Something that the preview must say. */

/**
 * A row's cells, read.
 * @typedef {object} ReadRow
 * @property {number} number
 * @property {Record<string, Cell | undefined>} cells By field, without the blank ones.
 * @property {string[]} extras The lines for the notes, from columns that have no field.
 * @property {string} [fault] Why it is no record at all.
 */

/**
 * How one field's cells are read. `prose` keeps its lines, and rarely repeats. `exact` replaces all
 * tidying.
 * @typedef {{read: Reader, prose?: boolean, figures?: boolean, exact?: (cell: string) => string}} Rule
 */

/** @type {(label: string, text: string) => string} */
export const noteLine = (label, text) => `${label.replace(/\s*:$/, '')}: ${text}`;

/** @type {(cell: Cell) => Remark} */
export const cannotHold = ({ column, text }) => [
  `A value under “${column.header}” that the app can't hold goes into the notes.`,
  text,
];

/**
 * @param {Column} column
 * @param {Rule} rule
 * @returns {(raw: string) => Cell | null}
 */
function cellReader(column, { read, prose, figures, exact }) {
  /** @param {string} raw */
  function cellOf(raw) {
    const text = exact ? exact(raw) : prose ? tidy(raw) : tidyLine(raw);
    if (exact ? !text : isBlank(text)) return null;
    const { value, error, keep, remark } = read(figures ? plainFigures(text) : text);
    return { text, column, value, error, keep, remark };
  }
  if (prose) return cellOf;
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
    .map((column) => ({ ...column, read: cellReader(column, rules[column.field]) }));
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
    const row = { number, cells: {}, extras: [], fault: faultOf(raw) };
    for (const { at, field, read } of readers) {
      const cell = raw[at] && read(raw[at]);
      if (cell) row.cells[field] = cell;
    }
    for (const { at, header } of others) {
      const text = raw[at] && tidy(raw[at]);
      if (!isBlank(text)) row.extras.push(noteLine(header, text));
    }
    return row;
  };
}
