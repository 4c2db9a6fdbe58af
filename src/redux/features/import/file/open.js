import { inSlices, splitProgress } from '../../../common/jobs.js';
import { eachCsvRow } from './csv.js';
import { spellingsOf, textIn, unicodeOf } from './decode.js';
import { MOST_MEGABYTES, Refusal } from './refusal.js';
import { readTable } from './table.js';

/** @import { JobOptions } from '../../../common/jobs.js' */
/** @import { Table } from './table.js' */

/** @typedef {{name: string, size: number, bytes: () => Promise<Uint8Array> | Uint8Array}} SourceFile */

/**
 * The ways to read one file: a workbook's sheets, or the encodings that its text may have.
 * @typedef {object} OpenFile
 * @property {'sheet' | 'encoding'} question
 * @property {{value: string, title: string}[]} options
 * @property {string} likely
 * @property {(value: string, job: JobOptions) => Promise<Table>} table
 */

const SAMPLE = 2048;
const NOT_WRITING = /[\0-\x08\x0e-\x1a\x1c-\x1f]/g;

/** @type {[start: RegExp, message: string][]} Phones may not know a file's name, so its bytes tell. */
const UNREADABLE = [
  [
    /^\xd0\xcf\x11\xe0/,
    'This is an old Excel workbook (.xls), or one with a password. Save it as .xlsx or CSV, without a password.',
  ],
  [
    /^(\xef\xbb\xbf)?\s*(<(\?xml|!doctype|html|head|meta|body|table|style|div)\b|MIME-Version:)/i,
    'This is a web page, whatever its name says. Open it in a spreadsheet, and save it as .xlsx or CSV.',
  ],
  [/^%PDF/, 'This is a PDF, and not a text file. Choose a CSV file or a workbook.'],
];

/**
 * @param {string} text
 * @param {JobOptions} job
 */
function csvTable(text, job) {
  const head = text.slice(0, SAMPLE);
  if ((head.match(NOT_WRITING)?.length ?? 0) > 1 + head.length / 25) {
    throw new Refusal('This is not a text file. Save it from a spreadsheet as CSV UTF-8 or .xlsx.');
  }
  return readTable((take) => eachCsvRow(text, take, job));
}

/** @type {(bytes: Uint8Array) => OpenFile} */
function openText(bytes) {
  const unicode = unicodeOf(bytes);
  const options = unicode === undefined ? spellingsOf(bytes) : [{ value: 'unicode', title: '' }];
  /** @type {Map<string, Table>} */
  const tables = new Map();
  return {
    question: 'encoding',
    options,
    likely: options[0].value,
    async table(encoding, job) {
      const table =
        tables.get(encoding) ?? (await csvTable(unicode ?? textIn(bytes, encoding), job));
      tables.set(encoding, table);
      return table;
    },
  };
}

/** @type {(name: string, table: Table) => number} */
const likelihoodOf = (name, { headerScore, rows }) =>
  (headerScore + 0.1) * Math.log(1 + rows.length) * (/wish|want|to buy/i.test(name) ? 0.1 : 1);

/**
 * A frame has been painted once the next one begins. Node has no frames.
 * @type {() => Promise<unknown>}
 */
const afterPaint = async () =>
  typeof requestAnimationFrame === 'function' &&
  new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

/** @type {(bytes: Uint8Array, job: JobOptions) => Promise<OpenFile>} */
async function openWorkbook(bytes, job) {
  const { readWorkbook } = await import('./workbook.js');
  // The library holds the thread, so the screen is drawn first.
  await afterPaint();
  const sheets = await readWorkbook(bytes);
  const jobs = splitProgress(
    job,
    sheets.map(({ rows }) => rows.length),
  );
  /** @type {Map<string, Table>} */
  const tables = new Map();
  for (const [at, { name, rows, cellsOf }] of sheets.entries()) {
    const table = await readTable((take) =>
      inSlices(rows, (_, row) => take(cellsOf(row), row + 1), jobs[at]),
    );
    if (table.headers || table.rows.length > 0) tables.set(name, table);
  }
  const [best] = [...tables].sort((a, b) => likelihoodOf(...b) - likelihoodOf(...a));
  if (!best) throw new Refusal('This workbook is empty.');
  return {
    question: 'sheet',
    options: [...tables.keys()].map((name) => ({ value: name, title: name })),
    likely: best[0],
    table: async (name) => /** @type {Table} */ (tables.get(name)),
  };
}

/**
 * @param {SourceFile} file
 * @param {JobOptions} job
 * @returns {Promise<OpenFile>}
 */
export async function openFile(file, job) {
  if (file.size > MOST_MEGABYTES * 2 ** 20) {
    throw new Refusal(`This file is over ${MOST_MEGABYTES} MB. Split it into smaller files.`);
  }
  const bytes = await file.bytes();
  const start = String.fromCharCode(...bytes.subarray(0, 200));
  const [, message] = UNREADABLE.find(([pattern]) => pattern.test(start)) ?? [];
  if (message) throw new Refusal(message);
  return start.startsWith('PK\x03\x04') ? openWorkbook(bytes, job) : openText(bytes);
}
