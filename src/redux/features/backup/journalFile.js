import { now } from '../../common/dates.js';
import { inSlices, splitProgress } from '../../common/jobs.js';
import { isPhotoName } from '../../device/photos/photo.js';
import { FORMAT, parse } from '../../device/storage/format.js';
import { keysLeftOut } from '../../device/storage/status.js';
import { SETTINGS, upgrade, upgradeLists } from '../../device/storage/upgrade.js';
import { applyPatch, emptyJournal, SHARED_KINDS } from '../../records/journal/journal.js';
import { BackupProblem, LIMITS } from './problems.js';

// journal.json is plain JSON with one record a line, so that it is written and read in slices.

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Journal, Kind, Lists } from '../../records/journal/journal.js' */
/** @import { Settings } from '../../records/journal/settings.js' */

/**
 * What a journal.json holds, in today's format.
 * @typedef {object} Contents
 * @property {Lists} lists
 * @property {Settings | undefined} settings
 * @property {Date | null} madeAt
 * @property {number} damaged How many records can't be read.
 */

const APP = 'whisky-tasting-journal';

const LIST_START = /\n"(\w+)":\[\n/g;

/** In code units, of up to three bytes each. Android could not store a longer one. */
const LONGEST_RECORD = 600000;

/**
 * @param {Journal} journal
 * @param {Record<string, string>} damaged
 * @param {JobOptions} [job]
 */
export async function journalText(journal, damaged, job = {}) {
  const head = { app: APP, format: FORMAT, createdAt: now(), settings: journal.settings };
  const lines = [`${JSON.stringify(head).slice(0, -1)},`];
  const steps = splitProgress(
    job,
    SHARED_KINDS.map(({ list }) => journal[list].length),
  );
  for (const [at, { list }] of SHARED_KINDS.entries()) {
    /** @type {object[]} */
    const records = journal[list];
    lines.push(`"${list}":[`);
    await inSlices(
      records,
      (record, index) =>
        lines.push(JSON.stringify(record) + (index + 1 < records.length ? ',' : '')),
      steps[at],
    );
    lines.push('],');
  }
  lines.push(`"damaged":${JSON.stringify(damaged)}}\n`);
  return lines.join('\n');
}

/**
 * Parsing makes an object or an item for each bracket and comma, and too many would end the app.
 * @param {string} text
 */
function parseWithinLimit(text) {
  const separator = /[,[{]/g;
  for (let count = 0; separator.test(text); count += 1) {
    if (count > LIMITS.values) throw new BackupProblem('tooLarge');
  }
  return parse(text.trim());
}

/**
 * Lifts the lines that are records out of the text, and parses the rest. In a file that was laid
 * out anew, as an editor may do, the rest is everything.
 * @param {string} text
 */
function takeApart(text) {
  /** @type {Map<string, string[]>} */
  const lifted = new Map();
  const rest = [];
  let [start, records] = [0, 0];
  for (const { 0: heading, 1: list, index } of text.matchAll(LIST_START)) {
    /** @type {string[]} */
    const lines = [];
    lifted.set(list, lines);
    rest.push(text.slice(start, index + heading.length));
    for (start = index + heading.length; text.startsWith('{"', start);) {
      const end = text.indexOf('\n', start) + 1 || text.length;
      lines.push(text.slice(start, text[end - 2] === ',' ? end - 2 : end));
      start = end;
      if ((records += 1) > LIMITS.records) throw new BackupProblem('tooLarge');
    }
    if (rest.length > LIMITS.records) throw new BackupProblem('tooLarge');
  }
  return { lifted, file: parseWithinLimit(rest.join('') + text.slice(start)) };
}

/**
 * @param {string} text
 * @param {Kind} kind
 * @param {number} format
 * @returns {any} Undefined if it is damaged.
 */
function readRecord(text, kind, format) {
  const record = text.length > LONGEST_RECORD ? undefined : upgrade(parse(text), kind, format);
  const photo = record && kind.photoOf?.(record);
  if (!photo || isPhotoName(photo)) return record;
  // No file can have that name, so the record is kept without it.
  const cleared = JSON.parse(text, (key, value) => (key === 'photoName' ? null : value));
  return upgrade(cleared, kind, format);
}

/**
 * @param {string} text
 * @param {JobOptions} [job]
 * @returns {Promise<Contents>}
 */
export async function readJournalText(text, job = {}) {
  const { lifted, file } = takeApart(text);
  if (file === undefined) throw new BackupProblem(text.includes(APP) ? 'unreadable' : 'otherZip');
  const { format } = file ?? {};
  if (file?.app !== APP) throw new BackupProblem('otherZip');
  if (!Number.isInteger(format) || format < 1) throw new BackupProblem('unreadable');
  if (format > FORMAT) throw new BackupProblem('newer');

  const texts = SHARED_KINDS.map(({ list }) => {
    const parsed = file[list] ?? [];
    if (!Array.isArray(parsed)) throw new BackupProblem('unreadable');
    if (parsed.length > LIMITS.records) throw new BackupProblem('tooLarge');
    return (lifted.get(list) ?? []).concat(parsed.map((record) => JSON.stringify(record)));
  });
  const steps = splitProgress(
    job,
    texts.map(({ length }) => length),
  );
  const lists = emptyJournal();
  let damaged = keysLeftOut(typeof file.damaged === 'object' ? { ...file.damaged } : {}).length;
  for (const [at, kind] of SHARED_KINDS.entries()) {
    /** @param {string} line */
    function take(line) {
      const record = readRecord(line, kind, format);
      if (record) lists[kind.list].push(record);
      else damaged += 1;
    }
    await inSlices(texts[at], take, steps[at]);
  }

  const madeAt = Date.parse(file.createdAt);
  const { settings: _defaults, ...upgraded } = applyPatch(lists, {
    put: upgradeLists(lists, format),
  });
  return {
    lists: upgraded,
    settings: upgrade(file.settings, SETTINGS, format),
    madeAt: Number.isNaN(madeAt) ? null : new Date(madeAt),
    damaged,
  };
}
