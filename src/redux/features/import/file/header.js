import { valueOf } from '../columns/columns.js';
import { formatOf, meaningsOf } from '../columns/headers.js';
import * as is from '../columns/values.js';

// Which of a file's first rows holds the column names, and which are whiskies already.

export const HEAD_ROWS = 30;

/** Words that head a column, and stand in a row of data just as often. */
const ALSO_A_VALUE = /^(bourbon|scotch|rum|open|opened|full|sample)$/i;

const OF_A_TITLE = /\b(my|our|collection|list|cellar|shelf|notes|tastings?|bottles|club|night)\b/i;

/** @param {string[]} cells */
export const filledCells = (cells) => cells.filter((cell) => cell.trim());

/**
 * How many values most of these rows have.
 * @param {string[][]} rows
 */
export const usualWidth = (rows) =>
  rows.map((cells) => filledCells(cells).length).sort((a, b) => b - a)[(rows.length - 1) >> 1] ?? 0;

/** @param {string} cell */
const isColumnName = (cell) => !/^\d/.test(cell) && meaningsOf(cell)[0]?.isWhole === true;

/**
 * How much a row looks like column names. From 1 on it is taken for them.
 * @param {string[]} cells
 */
function headerScore(cells) {
  const filled = filledCells(cells).map(valueOf);
  const names = filled.filter((cell) => cell.length <= 60 && !ALSO_A_VALUE.test(cell));
  const known = names.filter(isColumnName).length;
  const worded = names.filter((cell) => meaningsOf(cell).length && cell.split(' ').length < 5);
  const figures = filled.filter((cell) => /^\d/.test(cell)).length;
  const score = (known + worded.length) / 2 - figures;
  return score < 1 || is.knownWhisky(filled[0])
    ? 0
    : score + filled.length / 1e3 + cells.length / 1e6;
}

/**
 * @param {string[][]} rows A file's first ones.
 * @returns {{at: number, score: number, format: import('../columns/fields.js').Format} | undefined}
 */
export function findHeader(rows) {
  const width = usualWidth(rows);
  let best = { at: 0, score: 0 };
  for (const [at, cells] of rows.entries()) {
    const isTitle = width > 2 && filledCells(cells).length === 1;
    const score = isTitle ? 0 : headerScore(cells);
    if (score > best.score) best = { at, score };
    // A row with this many known names is the header, so the search stops there.
    if (score >= 5) break;
  }
  return best.score ? { ...best, format: formatOf(rows[best.at]) } : undefined;
}

/**
 * Whether a row that stands above the column names is a whisky, and no title.
 * @param {string[]} cells
 * @param {number} width That of the rows below.
 */
export function isWhiskyRow(cells, width) {
  const filled = filledCells(cells).map(valueOf);
  if (filled.length === 1) return is.knownWhisky(filled[0]) && !OF_A_TITLE.test(filled[0]);
  const isFull = filled.length > 2 && filled.length >= width - 1;
  return filled.some(is.knownWhisky) || (isFull && filled.some(is.figure));
}

/**
 * Whether a first row that has no column name that we know looks like the rows below it.
 * @param {string[]} cells
 */
export function looksLikeData(cells) {
  const filled = filledCells(cells).map(valueOf);
  if (filled.every(isColumnName)) return false;
  const isValue = (/** @type {string} */ cell) =>
    /^\W*\d/.test(cell) || is.knownWhisky(cell) || is.status(cell);
  return cells.length === 1 || filled.some(isValue);
}
