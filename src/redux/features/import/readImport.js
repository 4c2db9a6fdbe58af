import { now, today } from '../../common/dates.js';
import { inSlices, splitProgress } from '../../common/jobs.js';
import { emptyJournal } from '../../records/journal/journal.js';
import { visibleJournal } from '../../records/journal/visible.js';
import { Refusal } from './file/refusal.js';
import { readTable } from './file/table.js';
import { deletedRows, putFor } from './journal.js';
import { planFile } from './planFile.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal, Patch } from '../../records/journal/journal.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { SourceFile } from './file/decode.js' */
/** @import { Table } from './file/table.js' */
/** @import { Choices, FilePlan } from './planFile.js' */

export { Refusal };

/**
 * @typedef {object} Context
 * @property {Pick<Journal, 'bottles' | 'tastings'>} journal With what earlier files add to it.
 * @property {Record<'bottles' | 'tastings', string[]>} deleted The ids of what the user has deleted.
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
 * @property {(FilePlan & {name: string})[]} files In the order given.
 * @property {NonNullable<Patch['put']>} put The whole change, for `journalPatched`.
 */

/** Bottles come before the tastings that may join them. */
const FORMAT_ORDER = ['bottles', 'whiskybase', 'sheet', 'tastings'];
/** Shares of the progress bar */
const PARSING = 3;
const PLANNING = 10;
/** @type {WeakMap<SourceFile, Table>} A file is parsed once, however often the choices change. */
const tables = new WeakMap();

/**
 * @param {SourceFile} file
 * @param {boolean} isOneOfSeveral
 * @param {JobOptions} job
 */
async function tableOf(file, isOneOfSeveral, job) {
  try {
    const table = tables.get(file) ?? (await readTable(file, job));
    tables.set(file, table);
    return table;
  } catch (error) {
    const needsName = error instanceof Refusal && isOneOfSeveral;
    throw needsName ? new Refusal(`${file.name}: ${error.message}`) : error;
  }
}

/**
 * Reads CSV files into what they would add to a journal. It changes nothing, and runs in plain
 * Node. Rejects with a {@link Refusal} if a file can't be read at all.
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

  const opened = [];
  for (const [at, file] of files.entries()) {
    opened.push({ at, table: await tableOf(file, files.length > 1, parsing[at]) });
  }
  // One of our two files may well have no rows, and must not stop the other.
  if (opened.every(({ table }) => table.named && table.rows.length === 1)) {
    throw new Refusal('This file has column names, but no rows below them.');
  }
  opened.sort(
    (a, b) => FORMAT_ORDER.indexOf(a.table.format) - FORMAT_ORDER.indexOf(b.table.format),
  );

  /** @type {Plan['files']} */
  const plans = [];
  /** @type {Map<string, Bottle>} */
  const bottles = new Map();
  /** @type {Journal['tastings']} */
  let tastings = [];
  const shown = visibleJournal(journal);
  const deleted = deletedRows(journal);
  const moment = { at: now(), deleted, today: today(), photos: new Set(photos), rowLimit, each };
  for (const [turn, { at, table }] of opened.entries()) {
    const soFar = {
      bottles: shown.bottles.filter(({ id }) => !bottles.has(id)).concat([...bottles.values()]),
      tastings: shown.tastings.concat(tastings),
    };
    const plan = await planFile(table, choices[at] ?? {}, {
      ...moment,
      job: planning[turn],
      journal: soFar,
    });
    plans[at] = { ...plan, name: files[at].name };
    await each(plan.bottles.concat(plan.changed), (bottle) => bottles.set(bottle.id, bottle));
    tastings = tastings.concat(plan.tastings);
  }

  return { files: plans, put: putFor(journal, { bottles: [...bottles.values()], tastings }) };
}
