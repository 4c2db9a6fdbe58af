import { tidyLine } from '../values/text.js';
import { filledCells, findHeader, HEAD_ROWS, isWhiskyRow, usualWidth } from './header.js';
import { grouped, MOST_COLUMNS, MOST_ROWS, Refusal } from './refusal.js';

/** @import { Format } from '../columns/fields.js' */

/** @typedef {{number: number, cells: string[]}} Row Numbered as a spreadsheet shows it. */

/**
 * @typedef {object} Table
 * @property {Format} format
 * @property {string[] | null} headers Null if no row holds column names that we know.
 * @property {number} headerScore How sure that is.
 * @property {Row[]} rows The others, without the empty ones.
 * @property {string[]} titles The lines above both.
 */

const tooManyRows = () =>
  new Refusal(`This file has more than ${grouped(MOST_ROWS)} rows. Split it into smaller files.`);

/**
 * @param {Row[]} all
 * @returns {Table}
 */
function tableOf(all) {
  const head = all.slice(0, HEAD_ROWS).map(({ cells }) => cells);
  const header = findHeader(head);
  const width = usualWidth(head.slice(header?.at));
  // With no column names, a title is known by standing alone.
  const end = header?.at ?? head.findIndex((cells) => filledCells(cells).length >= width / 2 + 0.5);
  const firstWhisky = head.slice(0, end).findIndex((cells) => isWhiskyRow(cells, width));
  const start = firstWhisky < 0 ? end : firstWhisky;
  // Column names in the midst of the rows stay there, to be listed.
  const rows = all.slice(header?.at === start ? start + 1 : start);
  if (rows.length > MOST_ROWS) throw tooManyRows();
  return {
    format: header?.format ?? 'sheet',
    headers: header ? head[header.at] : null,
    headerScore: header?.score ?? 0,
    rows,
    titles: head
      .slice(0, Math.max(0, start))
      .map((cells) => tidyLine(filledCells(cells).join(' '))),
  };
}

/**
 * Gathers the rows of a CSV file or of a workbook's sheet.
 * @param {(take: (cells: string[], number: number) => void) => Promise<void>} eachRow
 */
export async function readTable(eachRow) {
  /** @type {Row[]} */
  const rows = [];
  await eachRow((cells, number) => {
    if (!cells.some((cell) => cell.trim())) return;
    if (cells.length > MOST_COLUMNS && filledCells(cells.splice(MOST_COLUMNS)).length) {
      throw new Refusal(`Row ${number} has more than ${MOST_COLUMNS} columns. Remove some.`);
    }
    if (rows.push({ number, cells }) > MOST_ROWS + HEAD_ROWS) throw tooManyRows();
  });
  return tableOf(rows);
}
