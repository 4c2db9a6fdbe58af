import Papa from 'papaparse';
import { byId, findRecord } from '../../common/collections.js';
import { NEVER_STAMPED } from '../../common/dates.js';
import { inSlices } from '../../common/jobs.js';
import { kindOf } from '../../records/journal/journal.js';
import { deletionsOf, visibleJournal } from '../../records/journal/visible.js';
import { shownLevel } from '../../records/kinds/bottleLevel.js';
import { flights } from '../../records/kinds/flights.js';
import { resultOfGlass } from '../../records/round/round.js';
import { BOTTLE_COLUMNS, FORMULA, SCORE_COLUMNS, TASTING_COLUMNS } from './columns.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { VisibleJournal } from '../../records/journal/visible.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */

/** @typedef {{name: string, text: string}} ExportFile */

const ROWS_AT_ONCE = 50;

/** @param {string} stamp */
const knownStamp = (stamp) => (stamp === NEVER_STAMPED ? null : stamp);

/** @param {Bottle} bottle */
function bottleRow(bottle) {
  /** @param {string | number} value */
  const ifOwned = (value) => (bottle.owned ? value : null);
  const cells = {
    ...bottle,
    volumeMl: ifOwned(Math.round(bottle.volumeMl)),
    levelPct: ifOwned(shownLevel(bottle.levelPct)),
    status: ifOwned(bottle.status),
    createdAt: knownStamp(bottle.createdAt),
    updatedAt: knownStamp(bottle.updatedAt),
    exactLevelPct: ifOwned(bottle.levelPct),
    exactVolumeMl: ifOwned(bottle.volumeMl),
  };
  return BOTTLE_COLUMNS.map((column) => cells[column]);
}

/**
 * In the order of {@link TASTING_COLUMNS}. Spelled out, since there may be tens of thousands.
 * @param {Tasting} tasting
 * @param {Map<string | null, string>} names Of the bottles, by id.
 * @param {Map<string, unknown>} deleted The marks of deleted flights.
 */
const tastingRow = (tasting, names, deleted) => [
  tasting.id,
  names.has(tasting.bottleId) ? tasting.bottleId : null,
  tasting.bottleNameSnapshot,
  tasting.date,
  tasting.rating,
  tasting.color,
  tasting.nose,
  tasting.palate,
  tasting.finish,
  tasting.glassware,
  tasting.waterMl,
  deleted.has(flights.prefix + tasting.flightId) ? null : tasting.flightId,
  ...tasting.wheel,
  names.get(tasting.bottleId) ?? tasting.bottleNameSnapshot,
  tasting.comment,
  tasting.place,
  tasting.photoName,
  tasting.waterMeasure,
  tasting.blind,
  tasting.bottleId,
  knownStamp(tasting.updatedAt),
];

/**
 * In the order of {@link SCORE_COLUMNS}. A blind glass has no bottle until it is revealed.
 * @type {(journal: VisibleJournal, names: Map<string | null, string>) => unknown[][]}
 */
function scoreRows({ scores, ...journal }, names) {
  const [evenings, people] = [byId(journal.flights), byId(journal.people)];
  const bottles = byId([...journal.bottles, ...journal.deletedBottles]);
  return scores.flatMap(({ flightId, personId, pour, rating }) => {
    const [flight, person] = [evenings.get(flightId), people.get(personId)];
    if (!flight || !person || rating === null) return [];
    const { round, name, date, bottleSnapshots } = flight;
    // A pour that was scored and then swapped out has no snapshot.
    const bottle = round
      ? resultOfGlass(flight, pour)?.truth
      : (findRecord(bottleSnapshots, pour) ?? bottles.get(pour));
    if (!bottle && !round) return [];
    const bottleName = bottle && (names.get(bottle.id) ?? bottle.name);
    const glass = round && pour;
    return [[flightId, name, date, personId, person.name, bottle?.id, bottleName, glass, rating]];
  });
}

/**
 * Joining makes one flat string now, where adding would leave that work to the end of the job.
 * @param {(readonly unknown[])[]} rows
 */
const linesOf = (rows) => [Papa.unparse(rows, { escapeFormulae: FORMULA }), ''].join('\r\n');

/**
 * @template T
 * @param {string} name
 * @param {readonly string[]} columns
 * @param {T[]} records
 * @param {(record: T) => unknown[]} rowOf
 */
function fileInParts(name, columns, records, rowOf) {
  const parts = [Papa.BYTE_ORDER_MARK, linesOf([columns])];
  const steps = Array.from(
    { length: Math.ceil(records.length / ROWS_AT_ONCE) },
    (_, step) => () => {
      const start = step * ROWS_AT_ONCE;
      parts.push(linesOf(records.slice(start, start + ROWS_AT_ONCE).map(rowOf)));
    },
  );
  return { name, parts, steps };
}

/**
 * @param {Journal} journal
 * @param {JobOptions} [options]
 * @returns {Promise<{name: string, parts: string[]}[]>}
 */
export async function csvInParts(journal, options) {
  const shown = visibleJournal(journal);
  const { bottles, tastings } = shown;
  const deleted = deletionsOf(journal, kindOf('flights'));
  const names = new Map(bottles.map(({ id, name }) => [id, name]));
  const files = [
    fileInParts('tastings.csv', TASTING_COLUMNS, tastings, (tasting) =>
      tastingRow(tasting, names, deleted),
    ),
    fileInParts('bottles.csv', BOTTLE_COLUMNS, bottles, bottleRow),
  ];
  const scores = scoreRows(shown, names);
  if (scores.length > 0) files.push(fileInParts('scores.csv', SCORE_COLUMNS, scores, (row) => row));
  await inSlices(
    files.flatMap(({ steps }) => steps),
    (step) => step(),
    options,
  );
  return files;
}

/**
 * `tastings.csv`, `bottles.csv` and, if guests have scored, `scores.csv`.
 * @type {(...given: Parameters<typeof csvInParts>) => Promise<ExportFile[]>}
 */
export const journalToCsv = async (journal, options) =>
  (await csvInParts(journal, options)).map(({ name, parts }) => ({ name, text: parts.join('') }));
