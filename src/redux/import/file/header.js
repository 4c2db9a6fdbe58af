import Papa from 'papaparse';
import { formatOf, isKnownHeader } from '../columns.js';

/** @import { Format } from '../columns.js' */

const DELIMITERS = ['\t', ';', ',', '|'];
const HEAD_ROWS = 30;
const HEAD_LENGTH = 32768;

/** @param {string} text */
export const withUnixLines = (text) => text.replace(/\r\n?/g, '\n');

/** @param {string[]} cells */
export const filledCells = (cells) => cells.filter((cell) => cell.trim());

/**
 * How much a row looks like column names. A row of data may hold a word such as "whisky" too.
 * @param {string[]} cells
 */
function headerScore(cells) {
  const filled = filledCells(cells);
  const known = filled.filter(isKnownHeader).length;
  const numbers = filled.filter((cell) => /^\s*\d/.test(cell)).length;
  return known > numbers ? known + filled.length / 1000 : 0;
}

/**
 * Finds the row of column names, below any title. Papa Parse's own guess at the delimiter is misled
 * by titles and decimal commas, so the one wins that gives the most names we know.
 * @param {string} text
 * @returns {{delimiter: string, at: number | null, format: Format}} `at` is null with no known name.
 */
export function findHeader(text) {
  const head = withUnixLines(text.slice(0, HEAD_LENGTH));
  let best = { score: 0, delimiter: '', at: 0, cells: [''] };
  for (const delimiter of DELIMITERS) {
    /** @type {string[][]} */
    const rows = Papa.parse(head, { delimiter, newline: '\n', preview: HEAD_ROWS }).data;
    for (const [at, cells] of rows.entries()) {
      const score = headerScore(cells);
      if (score > best.score) best = { score, delimiter, at, cells };
      // No title has this many, so the rows below need no look.
      if (score >= 5) break;
    }
  }
  if (best.score) return { delimiter: best.delimiter, at: best.at, format: formatOf(best.cells) };
  const { meta } = Papa.parse(head, { delimitersToGuess: DELIMITERS, skipEmptyLines: true });
  return { delimiter: meta.delimiter, at: null, format: 'sheet' };
}
