import { inSlices } from '../../common/jobs.js';
import { importedFiles } from '../../records/kinds/importedFiles.js';
import { columnFor, isStock, sampleOf } from './columns/columns.js';
import { mostly } from './columns/values.js';
import { filledCells } from './file/header.js';
import { digest, nameDigest, partsOf } from './rows/identity.js';

// A file is read as it was last time. It is known by two of three things: its name, its column
// names, and most of its rows.

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { ImportedFile } from '../../records/kinds/importedFiles.js' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Column } from './columns/columns.js' */
/** @import { Row, Table } from './file/table.js' */
/** @import { Answers } from './questions.js' */

/** @typedef {Awaited<ReturnType<typeof recall>>} Memory */

const ROWS_KEPT = 20;
const IMPORTS_KEPT = 500;
/** These settle one import, and are asked afresh at the next. */
const FOR_ONCE = ['deleted', 'changes', 'conflicts'];

/** @type {(cells: string[]) => string} Of ASCII alone, so that it is the same in every encoding. */
const digestOf = (cells) => digest(cells.join().replace(/[^!-~]/g, ''));

/**
 * The first two cells name a row, and the later ones change.
 * @type {(row: Row, from?: number) => string}
 */
const rowDigest = ({ cells }, from = 0) => digestOf(filledCells(cells).slice(from, from + 2));

/** @type {(files: ImportedFile[], rows: Row[], job: JobOptions) => Promise<ImportedFile | undefined>} */
async function withSameRows(files, rows, job) {
  const present = new Set();
  /** @param {Row} row A column or two may have come in before the first. */
  const see = (row) => [0, 1, 2].forEach((from) => present.add(rowDigest(row, from)));
  if (files.length > 0) await inSlices(rows, see, job);
  return files.find((file) => mostly(file.rows, (row) => present.has(row)));
}

/** @type {(files: ImportedFile[], name: string) => string | undefined} */
export const lastSheetOf = (files, name) =>
  new Map(files.find((file) => file.name === name)?.answers).get('sheet');

/**
 * @param {ImportedFile[]} files The latest first.
 * @param {string} name
 * @param {Table} table
 * @param {JobOptions} job
 */
export async function recall(files, name, table, { signal }) {
  const header = digestOf(table.headers ?? []);
  const alike = files.filter((file) => file.name === name || file.header === header);
  const last =
    alike.find((file) => file.name === name && file.header === header) ??
    (await withSameRows(alike, table.rows, { signal }));
  return {
    last,
    marks: { name, header, rows: sampleOf(table.rows, ROWS_KEPT).map((row) => rowDigest(row)) },
    answers: /** @type {Partial<Answers>} */ (Object.fromEntries(last?.answers ?? [])),
  };
}

/** @param {Journal} journal */
export const importStamps = (journal) =>
  new Set(journal.importedFiles.flatMap(({ imports }) => imports));

/**
 * Whether a list came in as drams where nothing was remembered of it: in 0.2.0, or on another device.
 * @type {(columns: Column[], journal: Journal) => boolean}
 */
export function cameAsDrams(columns, journal) {
  const stamps = importStamps(journal);
  const drams = journal.bottles.filter(({ owned, createdAt }) => !owned && !stamps.has(createdAt));
  const names = new Set(drams.map(({ id }) => partsOf(id).name));
  const sample = names.size > 0 && !isStock(columns) ? columnFor(columns, 'name')?.values : [];
  return mostly(sample ?? [], (name) => names.has(nameDigest(name)), 0.8);
}

/**
 * @param {Memory} memory
 * @param {{columns: [string, string][], answers: Partial<Answers>, stamp: string}} choices
 * @param {string} at
 * @returns {ImportedFile}
 */
export const remembered = ({ last, marks }, { columns, answers, stamp }, at) =>
  importedFiles.create(
    {
      ...marks,
      id: last?.id ?? digest(JSON.stringify(marks)),
      columns,
      answers: Object.entries(answers).filter(([id]) => !FOR_ONCE.includes(id)),
      imports: (last?.imports ?? []).concat(stamp).slice(-IMPORTS_KEPT),
    },
    at,
  );
