import { inSlices } from '../../common/jobs.js';
import { readName } from '../../whisky/distilleries/readName.js';
import {
  columnFor,
  FIELDS,
  isLog,
  isOwnFormat,
  NAME_FIELDS,
  reassigned,
  recognized,
} from './columns/columns.js';
import { survey } from './columns/survey.js';
import { addOwn } from './own/addOwn.js';
import { likelyAnswers, questionsFor } from './questions.js';
import { addSheet } from './sheet/addSheet.js';
import { deletedFinder } from './sheet/known.js';
import { tidyLine } from './values/text.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { Column, Format } from './columns/columns.js' */
/** @import { Survey } from './columns/survey.js' */
/** @import { Row, Table } from './file/table.js' */
/** @import { Answers } from './questions.js' */
/** @import { Context } from './readImport.js' */
/** @import { Remark } from './rows/cells.js' */

/** @typedef {{row: number, name: string, reason: string}} SkippedRow */
/** @typedef {{text: string, example?: string, rows: number[]}} Notice */

/** What one file's rows add, change or leave out. */
class Outcome {
  /** @type {Bottle[]} */
  bottles = [];
  /** @type {Map<string, Bottle>} Bottles of the journal that gain something, by id. */
  changed = new Map();
  /** @type {Tasting[]} */
  tastings = [];
  /** @type {SkippedRow[]} */
  leftOut = [];
  /** @type {SkippedRow[]} Rows that the journal has already. */
  known = [];
  /** @type {Map<string, Notice>} */
  notices = new Map();

  /** @type {(row: number, name: string, reason: string) => void} */
  leaveOut(row, name, reason) {
    this.leftOut.push({ row, name, reason });
  }

  /** @type {(row: number, name: string) => void} */
  leaveDeleted(row, name) {
    this.leaveOut(row, name, 'You have deleted it.');
  }

  /** @type {(row: number, name: string, nameInJournal?: string) => void} */
  haveAlready(row, name, nameInJournal = name) {
    const reason = nameInJournal === name ? '' : `In your journal as ${nameInJournal}.`;
    this.known.push({ row, name, reason });
  }

  /** @type {(row: number, remarks: Remark[]) => void} */
  remark(row, remarks) {
    for (const [text, example] of remarks) {
      const notice = this.notices.get(text);
      if (!notice) this.notices.set(text, { text, example, rows: [row] });
      else if (notice.rows.at(-1) !== row) notice.rows.push(row);
    }
  }
}

/**
 * What the user has chosen for one file. The rest is as the data suggests.
 * @typedef {object} Choices
 * @property {[at: number, field: string][]} [columns]
 * @property {Partial<Answers>} [answers]
 */

/**
 * A file while its rows are being read.
 * @typedef {Context & SheetParts} Sheet
 * @typedef {object} SheetParts
 * @property {Format} format
 * @property {string[] | null} headers
 * @property {(visit: (row: Row) => void) => Promise<void>} eachRow
 * @property {Column[]} columns
 * @property {Survey} survey
 * @property {Answers} answers
 * @property {<Id extends keyof Answers>(id: Id) => Answers[Id]} ask Gives the answer, and has the
 *   preview show the question.
 * @property {(list: 'bottles' | 'tastings', id: string) => boolean} staysDeleted Whether the record
 *   that a row would add is one that the user has deleted, and does not want back.
 * @property {boolean} isLog
 * @property {boolean} joins Whether the rows of one name share a bottle.
 * @property {Outcome} outcome
 */

/** @typedef {Awaited<ReturnType<typeof planFile>>} FilePlan */

/** @type {WeakMap<Table, {key: string, found: Survey}>} An answer changes nothing in a survey. */
const surveys = new WeakMap();

/** @type {(a: {row: number}, b: {row: number}) => number} */
const byRow = (a, b) => a.row - b.row;

/**
 * Whether a first row with no column name that we know looks like the rows below it.
 * @param {string[]} cells
 */
const looksLikeData = (cells) =>
  cells.length === 1 || cells.some((cell) => /\d/.test(cell) || readName(cell).region);

/**
 * The columns that have a name or a value.
 * @param {Table} table
 * @param {string[] | null} headers
 */
function columnsOf({ rows: [first], samples }, headers) {
  return Array.from({ length: Math.max(first.cells.length, samples.length) }, (_, at) => ({
    at,
    header: tidyLine(headers?.[at] ?? ''),
    sample: tidyLine(((!headers && first.cells[at]) || samples[at] || '').slice(0, 80)),
  }))
    .filter(({ header, sample }) => header || sample)
    .map((column) => ({ ...column, header: column.header || `Column ${column.at + 1}` }));
}

/**
 * What one file would add to the journal, and all that its preview shows.
 * @param {Table} table
 * @param {Choices} choices
 * @param {Context} context
 */
export async function planFile(table, choices, context) {
  const { format, named, titles } = table;
  const isData = !named && looksLikeData(table.rows[0].cells);
  const firstRow = choices.answers?.firstRow ?? (isData ? 'data' : 'columns');
  const headers = firstRow === 'columns' ? table.rows[0].cells : null;
  const rows = headers ? table.rows.slice(1) : table.rows;
  const columns = reassigned(recognized(columnsOf(table, headers), format), choices.columns ?? []);

  const key = `${firstRow} ${columns.map(({ field }) => field).join()}`;
  const last = surveys.get(table);
  const found = last?.key === key ? last.found : await survey(rows, columns, context.each);
  surveys.set(table, { key, found });
  const log = isLog(columns);
  const likely = likelyAnswers(found, { rows: rows.length, isLog: log });
  const answers = { ...likely, ...choices.answers, firstRow };
  /** @type {Set<keyof Answers>} */
  const asked = new Set();
  if (!named) asked.add('firstRow');
  if (!isOwnFormat(format)) asked.add('holds');
  if (found.dates.ambiguous) asked.add('dateOrder');

  /** @type {Sheet['ask']} */
  const ask = (id) => (asked.add(id), answers[id]);
  const isDeleted = {
    bottles: deletedFinder(context.deleted.bottles),
    tastings: deletedFinder(context.deleted.tastings),
  };
  const outcome = new Outcome();
  await (isOwnFormat(format) ? addOwn : addSheet)({
    ...context,
    format,
    headers,
    eachRow: (visit) => inSlices(rows.slice(0, context.rowLimit), visit, context.job),
    columns,
    survey: found,
    answers,
    ask,
    staysDeleted: (list, id) => isDeleted[list](id) && ask('deleted') === 'leave',
    isLog: log,
    joins: answers.holds === 'tried' || (log && !columnFor(columns, 'volumeMl')),
    outcome,
  });

  return {
    format,
    rowCount: rows.length,
    isWhole: rows.length <= context.rowLimit,
    hasNames: NAME_FIELDS.some((field) => columnFor(columns, field)),
    titles,
    columns,
    fields: FIELDS[format],
    questions: questionsFor(asked, answers, found),
    bottles: outcome.bottles,
    changed: [...outcome.changed.values()],
    tastings: outcome.tastings,
    leftOut: outcome.leftOut.sort(byRow),
    known: outcome.known.sort(byRow),
    notices: [...outcome.notices.values()],
  };
}
