import Papa from 'papaparse';
import { inSlices } from '../../common/jobs.js';
import { isOwnFormat } from '../columns.js';
import { tidyLine } from '../values/text.js';
import { textOf } from './decode.js';
import { filledCells, findHeader, withUnixLines } from './header.js';
import { MOST_COLUMNS, MOST_ROWS, Refusal } from './refusal.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Format } from '../columns.js' */
/** @import { SourceFile } from './decode.js' */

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
