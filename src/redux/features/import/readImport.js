import { now, today } from '../../common/dates.js';
import { inSlices, splitProgress } from '../../common/jobs.js';
import { emptyJournal } from '../../records/journal/journal.js';
import { openFile } from './file/open.js';
import { Refusal } from './file/refusal.js';
import { PendingImport } from './journal.js';
import { lastSheetOf, recall } from './memory.js';
import { planFile } from './planFile.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal, Patch } from '../../records/journal/journal.js' */
/** @import { OpenFile, SourceFile } from './file/open.js' */
/** @import { Choices, FilePlan } from './planFile.js' */

export { Refusal };

/**
 * @typedef {object} Context
 * @property {PendingImport} pending The journal, with what earlier files add to it.
 * @property {Set<string>} photos
 * @property {string} at The moment of the import.
 * @property {string} today
 * @property {number} rowLimit
 * @property {<T>(items: readonly T[], visit: (item: T) => void) => Promise<void>} each Visits items
 *   in slices.
 * @property {JobOptions} job The file's share of the progress, which its rows fill.
 */

/**
 * @typedef {object} Plan
 * @property {FilePlan[]} files In the order given.
 * @property {NonNullable<Patch['put']>} put The whole change, for `journalPatched`.
 */

/** @typedef {Awaited<ReturnType<typeof sourceOf>>} Source */

/** Bottles come before the tastings and scores that may join them. */
const FORMAT_ORDER = ['bottles', 'whiskybase', 'sheet', 'tastings', 'scores'];
/** Shares of the progress bar */
const PARSING = 3;
const PLANNING = 10;
/** @type {WeakMap<SourceFile, OpenFile>} A file is parsed once, however often the choices change. */
const opened = new WeakMap();

/**
 * A file's table, in the sheet or the encoding that the user has chosen now or last time.
 * @param {SourceFile} file
 * @param {Choices} choices
 * @param {Journal} journal
 * @param {JobOptions} job
 */
async function sourceOf(file, { answers }, { importedFiles }, job) {
  const open = opened.get(file) ?? (await openFile(file, job));
  opened.set(file, open);
  const { question, options, likely } = open;
  /** @param {(string | undefined)[]} wishes */
  const firstOf = (...wishes) =>
    wishes.find((wish) => options.some(({ value }) => value === wish)) ?? likely;

  let answer = firstOf(answers?.[question], lastSheetOf(importedFiles, file.name));
  const memory = await recall(importedFiles, file.name, await open.table(answer, job), job);
  if (question === 'encoding') answer = firstOf(answers?.encoding, memory.answers.encoding);
  const table = await open.table(answer, job);
  return { name: file.name, table, memory, reading: { question, options, answer } };
}

/**
 * Reads CSV files and workbooks into what they would add to a journal. It changes nothing, and runs
 * in plain Node. Rejects with a {@link Refusal} if a file can't be read at all.
 * @param {SourceFile[]} files
 * @param {JobOptions & {journal?: Journal, choices?: Choices[], photos?: string[], rowLimit?: number}} [options]
 *   `choices` go by the files' order. `photos` names the photos on this device. `rowLimit` gives a
 *   quick look: only that many rows of each file become records, read as the whole file suggests.
 * @returns {Promise<Plan>}
 */
export async function readImport(files, options = {}) {
  const { journal = emptyJournal(), choices = [], photos = [], rowLimit = Infinity } = options;
  const [parsing, planning] = splitProgress(options, [PARSING, PLANNING]).map((phase) =>
    splitProgress(
      phase,
      files.map(() => 1),
    ),
  );
  /** @type {Context['each']} */
  const each = (items, visit) => inSlices(items, visit, { signal: options.signal });

  /** @type {Source[]} */
  const sources = [];
  for (const [at, file] of files.entries()) {
    try {
      sources.push(await sourceOf(file, choices[at] ?? {}, journal, parsing[at]));
      const { headers, rows } = sources[at].table;
      if (!headers && rows.length === 0) throw new Refusal('This file is empty.');
    } catch (error) {
      const needsName = error instanceof Refusal && files.length > 1;
      throw needsName ? new Refusal(`${file.name}: ${error.message}`) : error;
    }
  }
  // One of our own files, or of a workbook's sheets, may well have no rows.
  if (sources.every(({ table, reading }) => !table.rows.length && reading.options.length === 1)) {
    throw new Refusal('This file has column names, but no rows below them.');
  }

  /** @type {FilePlan[]} */
  const plans = [];
  const pending = new PendingImport(journal, now());
  const moment = { at: pending.at, today: today(), photos: new Set(photos), rowLimit, each };
  const turnOf = (/** @type {number} */ at) => FORMAT_ORDER.indexOf(sources[at].table.format);
  for (const [turn, at] of [...files.keys()].sort((a, b) => turnOf(a) - turnOf(b)).entries()) {
    const context = { ...moment, pending, job: planning[turn] };
    plans[at] = await planFile(sources[at], choices[at] ?? {}, context);
  }
  return { files: plans, put: pending.put() };
}
