import Papa from 'papaparse';
import { inSlices } from '../../../common/jobs.js';
import { formatOf, isKnownHeader, isOwnFormat } from '../columns/columns.js';
import { tidyLine } from '../values/text.js';
import { textOf } from './decode.js';
import { MOST_COLUMNS, MOST_ROWS, Refusal } from './refusal.js';

/** @import { JobOptions } from '../../../common/jobs.js' */
/** @import { Format } from '../columns/columns.js' */
/** @import { SourceFile } from './decode.js' */

const DELIMITERS = ['\t', ';', ',', '|'];
const HEAD_ROWS = 30;
const HEAD_LENGTH = 32768;

/** @param {string} text */
const withUnixLines = (text) => text.replace(/\r\n?/g, '\n');

/** @param {string[]} cells */
const filledCells = (cells) => cells.filter((cell) => cell.trim());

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
function findHeader(text) {
  const head = withUnixLines(text.slice(0, HEAD_LENGTH));
  let best = { score: 0, delimiter: '', at: 0, cells: [''] };
  for (const delimiter of DELIMITERS) {
    /** @type {string[][]} */
    const rows = Papa.parse(head, { delimiter, newline: '\n', preview: HEAD_ROWS }).data;
    for (const [at, cells] of rows.entries()) {
      const score = headerScore(cells);
      if (score > best.score) best = { score, delimiter, at, cells };
      // A row with this many known names is the header, so the search stops there.
      if (score >= 5) break;
    }
  }
  if (best.score) return { delimiter: best.delimiter, at: best.at, format: formatOf(best.cells) };
  const { meta } = Papa.parse(head, { delimitersToGuess: DELIMITERS, skipEmptyLines: true });
  return { delimiter: meta.delimiter, at: null, format: 'sheet' };
}

/** @typedef {{number: number, cells: string[]}} Row Numbered as a spreadsheet shows it. */

/**
 * @typedef {object} Table
 * @property {Format} format
 * @property {Row[]} rows From the column names on, without the empty ones.
 * @property {boolean} named Whether the first row holds a column name that we know.
 * @property {string[]} titles The lines above the column names.
 * @property {string[]} samples The first value in each column, below the first row.
 */

const CHUNK = 32768;
/** Longer than the longest row that could be stored. */
const LONGEST_ROW = 16 * CHUNK;

/** @param {number} row */
const openQuote = (row) =>
  new Refusal(
    `A quotation mark (") in row ${row} never closes, so the rows after it can't be told apart. ` +
      'Remove it, or save the file again from a spreadsheet.',
  );

/**
 * Papa Parse takes a quoted value for plain text if a space stands before it.
 * @param {string} text
 * @param {string} delimiter
 */
function withTightQuotes(text, delimiter) {
  if (!text.includes(`${delimiter} "`)) return text;
  const edge = `[${delimiter}\\r\\n]`;
  const quoted = new RegExp(`(^|${edge}) *("[^"]*(?:""[^"]*)*")(?= *(?:${edge}|$))`, 'g');
  return text.replace(quoted, '$1$2');
}

/**
 * Calls `take` with each row that is not empty.
 * @param {string} text
 * @param {{delimiter: string, newline: '\n' | '\r'}} dialect
 * @param {(row: Row) => void} take
 * @param {JobOptions} job
 */
async function eachRow(text, dialect, take, job) {
  let count = 0;
  let sinceRow = 0;
  /** @type {Papa.Parser | undefined} */
  let paused;
  /** @type {(results: Papa.ParseResult<string[]>, parser: Papa.Parser) => void} */
  const chunk = ({ data, errors }, parser) => {
    // A row that the chunk's end cuts in two is parsed again with the next one.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) throw openQuote(count + (broken.row ?? 0) + 1);
    sinceRow = data.length ? 0 : sinceRow + CHUNK;
    if (sinceRow > LONGEST_ROW) {
      throw text.includes('"') ? openQuote(count + 1) : new Refusal(`Row ${count + 1} never ends.`);
    }
    for (const cells of data) {
      count += 1;
      if (cells.some((cell) => cell.trim())) take({ number: count, cells });
    }
    paused = parser;
    parser.pause();
  };
  // The library's types offer chunks only for files, though it reads a string in the same way.
  const config = /** @type {Papa.ParseConfig} */ ({ ...dialect, chunkSize: CHUNK, chunk });
  const steps = Array.from({ length: Math.ceil(text.length / CHUNK) });
  await inSlices(steps, () => (paused ? paused.resume() : Papa.parse(text, config)), job);
}

/**
 * @param {SourceFile} file
 * @param {JobOptions} job
 * @returns {Promise<Table>}
 */
export async function readTable(file, job) {
  const saved = await textOf(file, job);
  const { delimiter, at, format } = findHeader(saved);
  // Our own files keep the line ends inside their text as they are.
  const text = withTightQuotes(isOwnFormat(format) ? saved : withUnixLines(saved), delimiter);
  const newline = /^[^\r\n]*\r(?!\n)/.test(text) ? '\r' : '\n';

  /** @type {Table} */
  const table = { format, rows: [], named: at !== null, titles: [], samples: [] };
  const { rows, titles, samples } = table;
  /** @param {Row} row */
  function take(row) {
    const { number, cells } = row;
    if (number <= (at ?? 0)) return void titles.push(tidyLine(filledCells(cells).join(' ')));
    if (rows.length > MOST_ROWS) {
      const most = MOST_ROWS.toLocaleString('en-US');
      throw new Refusal(`This file has more than ${most} rows. Split it into smaller files.`);
    }
    if (cells.length > MOST_COLUMNS && filledCells(cells.splice(MOST_COLUMNS)).length) {
      throw new Refusal(`Row ${number} has more than ${MOST_COLUMNS} columns. Remove some.`);
    }
    const last = cells.length - 1;
    if (cells[last].endsWith('\r')) cells[last] = cells[last].slice(0, -1);
    if (rows.push(row) === 1) return;
    for (let column = 0; column <= last; column += 1) samples[column] ||= cells[column].trim();
  }
  await eachRow(text, { delimiter, newline }, take, job);

  if (rows.length === 0) throw new Refusal('This file is empty.');
  return table;
}
