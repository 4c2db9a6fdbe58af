import { inSlices } from '../../common/jobs.js';
import { fold } from '../../common/text.js';
import { columnsOf, hasAny, isLog, isTotal, NAME_FIELDS, reassigned } from './columns/columns.js';
import { FIELDS } from './columns/fields.js';
import { isOwnFormat } from './columns/headers.js';
import { recognize } from './columns/recognize.js';
import { survey } from './columns/survey.js';
import { looksLikeData } from './file/header.js';
import { cameAsDrams, importStamps, remembered } from './memory.js';
import { addOwn } from './own/addOwn.js';
import { addScores } from './own/addScores.js';
import { likelyAnswers, optionsOf, questionsFor, sizeOptions } from './questions.js';
import { LISTS, Outcome } from './rows/outcome.js';
import { deletedFinder } from './rows/recordIndex.js';
import { editFinder } from './rows/updates.js';
import { addSheet } from './sheet/addSheet.js';

/** @import { Column } from './columns/columns.js' */
/** @import { Format } from './columns/fields.js' */
/** @import { Survey } from './columns/survey.js' */
/** @import { Row, Table } from './file/table.js' */
/** @import { Answers } from './questions.js' */
/** @import { Context, Source } from './readImport.js' */
/** @import { List } from './rows/outcome.js' */

/**
 * What the user has chosen for one file. The rest is as last time, or as the data suggests.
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
 * @property {(list: List, id: string) => boolean} staysDeleted Whether the record that a row would
 *   add is one that the user has deleted, and does not want back.
 * @property {ReturnType<typeof editFinder>} isEdited
 * @property {boolean} isRemembered
 * @property {boolean} isLog
 * @property {boolean} joins Whether the rows of one name share a bottle.
 * @property {Outcome} outcome
 */

/** @typedef {Awaited<ReturnType<typeof planFile>>} FilePlan */

const ADDERS = {
  sheet: addSheet,
  whiskybase: addSheet,
  bottles: addOwn,
  tastings: addOwn,
  scores: addScores,
};

/** @type {WeakMap<Table, {key: string, found: Survey}>} An answer changes nothing in a survey. */
const surveys = new WeakMap();

/**
 * A file's rows and columns, after the user's choices of last time and of now.
 * @param {Source} source
 * @param {Partial<Answers>} given
 * @param {NonNullable<Choices['columns']>} chosen
 */
function layoutOf({ table, memory }, { firstRow: answer, nameColumn }, chosen) {
  const { format } = table;
  const firstRow =
    answer ?? (!table.headers && looksLikeData(table.rows[0].cells) ? 'data' : 'columns');
  const takesFirst = !table.headers && firstRow === 'columns';
  const headers = takesFirst ? table.rows[0].cells : table.headers;
  const rows = takesFirst ? table.rows.slice(1) : table.rows;
  const telling = rows.filter(({ cells }) => !isTotal(cells));
  const { columns, naming } = recognize(columnsOf(telling, headers), {
    format,
    rows: telling,
    nameColumn,
  });

  // Columns are remembered by their header, since others may have come in between.
  const choices = (memory.last?.columns ?? [])
    .flatMap(([header, field]) => {
      const column = field in FIELDS[format] && columns.find((one) => one.header === header);
      return column ? [/** @type {[number, string]} */ ([column.at, field])] : [];
    })
    .concat(chosen);
  const final = reassigned(columns, choices);
  return {
    firstRow,
    headers,
    rows,
    telling,
    columns: final,
    naming: choices.some(([, field]) => NAME_FIELDS.includes(field)) ? undefined : naming,
    chosen: final
      .filter((column) => choices.some(([at]) => at === column.at))
      .map(({ header, field }) => /** @type {[string, string]} */ ([header, field])),
  };
}

/**
 * What one file would add to the journal, and all that its preview shows.
 * @param {Source} source
 * @param {Choices} choices
 * @param {Context} context
 */
export async function planFile(source, choices, context) {
  const { name, table, memory, reading } = source;
  const { format } = table;
  const { pending, each } = context;
  const { settings } = pending.journal;
  const given = { ...memory.answers, ...choices.answers };
  if (reading.options.length > 1) given[reading.question] = reading.answer;
  const { firstRow, headers, rows, telling, columns, naming, chosen } = layoutOf(
    source,
    given,
    choices.columns ?? [],
  );

  const key = `${firstRow} ${columns.map(({ field }) => field).join()}`;
  const last = surveys.get(table);
  const found = last?.key === key ? last.found : await survey(telling, columns, each);
  surveys.set(table, { key, found });

  const likely = likelyAnswers(columns, found, settings);
  if (!memory.last && cameAsDrams(columns, pending.journal)) likely.holds = 'tried';
  /** @type {Answers} */
  const answers = { ...likely, ...given, firstRow, nameColumn: naming?.chosen };
  // Beside a column of the user's own, all tasters are guests.
  const isAmongTasters =
    hasAny(columns, ['taster']) || (hasAny(columns, ['score']) && !hasAny(columns, ['rating']));
  answers.taster = (isAmongTasters && found.tasters.get(fold(answers.taster))) || '';

  /** @type {Set<keyof Answers>} */
  const asked = new Set();
  if (reading.options.length > 1) asked.add(reading.question);
  if (!table.headers) asked.add('firstRow');
  if (naming && naming.headers.length > 1) asked.add('nameColumn');
  if (isAmongTasters) asked.add('taster');
  if (!isOwnFormat(format)) asked.add('holds');
  if (found.dates.ambiguous) asked.add('dateOrder');
  /** @type {Sheet['ask']} */
  const ask = (id) => (asked.add(id), answers[id]);

  const isDeleted = new Map(LISTS.map((list) => [list, deletedFinder(pending.deletedIds(list))]));
  const log = isLog(columns);
  const outcome = new Outcome();
  await ADDERS[format]({
    ...context,
    format,
    headers,
    eachRow: (visit) => inSlices(rows.slice(0, context.rowLimit), visit, context.job),
    columns,
    survey: found,
    answers,
    ask,
    staysDeleted: (list, id) => Boolean(isDeleted.get(list)?.(id)) && ask('deleted') === 'leave',
    isEdited: editFinder(pending.journal, importStamps(pending.journal)),
    isRemembered: Boolean(memory.last),
    isLog: log,
    joins:
      answers.holds === 'tried' ||
      hasAny(columns, ['taster']) ||
      (log && !hasAny(columns, ['volumeMl'])),
    outcome,
  });

  const hasChanged = LISTS.some((list) => outcome.changed[list].size > 0);
  const hasAdded = LISTS.some((list) => outcome.added[list].length > 0);
  for (const list of LISTS) {
    const records = [...outcome.added[list], ...outcome.changed[list].values()];
    await each(records, (record) => pending.records[list].set(record.id, record));
  }
  if (hasChanged || (hasAdded && !isOwnFormat(format))) {
    const stamp = hasChanged ? pending.stamp : context.at;
    const kept = { columns: chosen, answers: { ...given, holds: answers.holds }, stamp };
    pending.files.push(remembered(memory, kept, context.at));
  }

  const options = {
    [reading.question]: reading.options,
    nameColumn: optionsOf(naming?.headers ?? [], 'No other column'),
    taster: optionsOf([...found.tasters.values(), ''], 'None of them'),
    size: sizeOptions(settings),
  };
  return {
    name,
    format,
    rowCount: rows.length,
    isWhole: rows.length <= context.rowLimit,
    isRemembered: Boolean(memory.last) && !isOwnFormat(format),
    hasNames: hasAny(columns, NAME_FIELDS),
    titles: table.titles,
    columns,
    fields: FIELDS[format],
    questions: questionsFor(asked, answers, options, found),
    ...outcome.listed(),
  };
}
