import Papa from 'papaparse';
import { inSlices } from '../../../common/jobs.js';
import { isOwnFormat } from '../columns/headers.js';
import { findHeader, HEAD_ROWS, usualWidth } from './header.js';
import { Refusal } from './refusal.js';

/** @import { JobOptions } from '../../../common/jobs.js' */

const DELIMITERS = ['\t', ';', ',', '|'];
const CHUNK = 32768;
/** Longer than the longest row that could be stored. */
const LONGEST_ROW = 16 * CHUNK;

/** @param {string} text */
const withUnixLines = (text) => text.replace(/\r\n?/g, '\n');

/**
 * Papa Parse's own guess at the delimiter is misled by titles and decimal commas, so the one wins
 * that gives the best column names, or else the widest rows.
 * @param {string} text
 */
function dialectOf(text) {
  const head = withUnixLines(text.slice(0, CHUNK));
  const tried = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(head, { delimiter, newline: '\n', preview: HEAD_ROWS });
    const rows = /** @type {string[][]} */ (data).filter((cells) => cells.join('').trim());
    const isInEveryRow = rows.every((cells) => cells.length > 1);
    return { delimiter, header: findHeader(rows), width: usualWidth(rows), isInEveryRow };
  });
  const named = tried.reduce((a, b) => ((b.header?.score ?? 0) > (a.header?.score ?? 0) ? b : a));
  // Semicolons or tabs win over decimal commas, which may be as many.
  const widest =
    tried.find(({ width }) => width > 1) ??
    tried.find(({ isInEveryRow }) => isInEveryRow) ??
    tried[0];
  // One word above rows of several values is their title.
  const isTitle = named.width === 1 && widest.width > 2;
  return named.header && !isTitle ? named : widest;
}

/**
 * People type quotes that Papa Parse does not take: after a space, or around a value's first word.
 * @param {string} text
 * @param {string} delimiter
 */
function withTidyQuotes(text, delimiter) {
  const edges = `${delimiter}\\r\\n`;
  const quotedWord = `"[^"\\r\\n]*" *[^" ${edges}]`;
  if (!new RegExp(`[${delimiter}] "|(?:^|[${edges}])${quotedWord}`).test(text)) return text;
  const quoted = `("[^"]*(?:""[^"]*)*")(?= *(?:[${edges}]|$))`;
  return text.replace(
    new RegExp(`(^|[${edges}]) *(?:${quoted}|(${quotedWord}[^${edges}]*))`, 'g'),
    (_, edge, whole, typed) => edge + (whole ?? `"${typed.replaceAll('"', '""')}"`),
  );
}

/** @param {number} row */
const openQuote = (row) =>
  new Refusal(
    `A quotation mark (") in row ${row} never closes, so the rows after it can't be told apart. ` +
      'Remove it, or save the file again from a spreadsheet.',
  );

/**
 * Calls `take` with each row's cells and its number.
 * @param {string} saved
 * @param {(cells: string[], number: number) => void} take
 * @param {JobOptions} job
 */
export async function eachCsvRow(saved, take, job) {
  const { delimiter, header } = dialectOf(saved);
  // Our own files keep the line ends inside their text as they are.
  const isOwn = header && isOwnFormat(header.format);
  const text = withTidyQuotes(isOwn ? saved : withUnixLines(saved), delimiter);
  const newline = /^[^\r\n]*\r(?!\n)/.test(text) ? '\r' : '\n';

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
      const last = cells.length - 1;
      if (cells[last].endsWith('\r')) cells[last] = cells[last].slice(0, -1);
      take(cells, (count += 1));
    }
    paused = parser;
    parser.pause();
  };
  // The library's types offer chunks only for files, though it reads a string in the same way.
  const config = /** @type {Papa.ParseConfig} */ ({ delimiter, newline, chunkSize: CHUNK, chunk });
  const steps = Array.from({ length: Math.ceil(text.length / CHUNK) });
  await inSlices(steps, () => (paused ? paused.resume() : Papa.parse(text, config)), job);
}
