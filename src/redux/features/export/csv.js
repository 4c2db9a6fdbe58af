import Papa from 'papaparse';
import { NEVER_STAMPED } from '../../common/dates.js';
import { inSlices } from '../../common/jobs.js';
import { kindOf } from '../../records/journal/journal.js';
import { deletionsOf, visibleJournal } from '../../records/journal/visible.js';
import { shownLevel } from '../../records/kinds/bottleLevel.js';
import { flights } from '../../records/kinds/flights.js';
import { BOTTLE_COLUMNS, FORMULA, TASTING_COLUMNS } from './columns.js';

/** @import { JobOptions } from '../../common/jobs.js' */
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
 * @param {import('../../records/journal/journal.js').Journal} journal
 * @param {JobOptions} [options]
 * @returns {Promise<{name: string, parts: string[]}[]>}
 */
export async function csvInParts(journal, options) {
  const { bottles, tastings } = visibleJournal(journal);
  const deleted = deletionsOf(journal, kindOf('flights'));
  const names = new Map(bottles.map(({ id, name }) => [id, name]));
  const files = [
    fileInParts('tastings.csv', TASTING_COLUMNS, tastings, (tasting) =>
      tastingRow(tasting, names, deleted),
    ),
    fileInParts('bottles.csv', BOTTLE_COLUMNS, bottles, bottleRow),
  ];
  await inSlices(
    files.flatMap(({ steps }) => steps),
    (step) => step(),
    options,
  );
  return files;
}

/**
 * `tastings.csv`, then `bottles.csv`.
 * @type {(...given: Parameters<typeof csvInParts>) => Promise<ExportFile[]>}
 */
export const journalToCsv = async (journal, options) =>
  (await csvInParts(journal, options)).map(({ name, parts }) => ({ name, text: parts.join('') }));
