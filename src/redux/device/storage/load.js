import { applyPatch, emptyJournal, KINDS } from '../../records/journal/journal.js';
import { FORMAT_KEY, parse, SET_ASIDE_PREFIX, SETTINGS_KEY, TOMBSTONE } from './format.js';
import { SETTINGS, upgrade, upgradeLists } from './upgrade.js';
import { changesBetween } from './writes.js';

/** @import { Journal, Kind } from '../../records/journal/journal.js' */
/** @import { Changes, Database, Migration } from './format.js' */

/**
 * @typedef {object} Loaded
 * @property {Journal} journal
 * @property {Record<string, string>} damaged Values left out, and those set aside earlier, by key.
 * @property {Changes} migrated What a migration has changed, which is still to be stored.
 * @property {boolean} stamped Whether today's format number is stored.
 * @property {boolean} empty Whether the database had no entry at all.
 */

export class NewerFormatError extends Error {}

/**
 * Reads the whole journal, in today's format. Rejects if it can't, rather than return a part of it.
 * @param {Database} database
 * @param {Migration[]} migrations
 * @returns {Promise<Loaded>}
 */
export async function loadJournal(database, migrations) {
  const format = migrations.length + 1;
  const stamp = await database.read(FORMAT_KEY);
  const readable = /^[1-9]\d*$/.test(stamp ?? '');
  const found = readable ? Number(stamp) : format;
  if (found > format) throw new NewerFormatError(`The journal is in format ${found}.`);

  const journal = emptyJournal();
  /** @type {Loaded['damaged']} */
  const damaged = {};
  /** @type {Changes} */
  const migrated = new Map(found < format ? [[FORMAT_KEY, String(format)]] : []);
  let empty = true;

  /** @type {(key: string, text: string, kind: import('./upgrade.js').Upgradable, id?: string) => any} */
  function take(key, text, kind, id) {
    const stored = parse(text);
    const record = stored?.id === id ? upgrade(stored, kind, found, migrations) : undefined;
    if (!record) damaged[key] = text;
    else if (record !== stored) migrated.set(key, record);
    return record;
  }

  /** @type {Kind | undefined} */
  let kind;
  await database.readAll((key, text) => {
    empty = false;
    // Keys are sorted, so the next one is usually of the same kind as the last.
    if (!kind || !key.startsWith(kind.prefix)) {
      kind = KINDS.find(({ prefix }) => key.startsWith(prefix));
    }
    if (kind) {
      const record = text !== TOMBSTONE && take(key, text, kind, key.slice(kind.prefix.length));
      if (record) journal[kind.list].push(record);
    } else if (key === SETTINGS_KEY) {
      // Settings are first stored by the age gate, so even damaged ones show that it was passed.
      journal.settings = take(key, text, SETTINGS) ?? { ...journal.settings, ageConfirmed: true };
    } else if (key.startsWith(SET_ASIDE_PREFIX) || (key === FORMAT_KEY && !readable)) {
      damaged[key] = text;
    }
  });

  for (const { list, order } of KINDS) journal[list].sort(order);
  const whole = applyPatch(journal, { put: upgradeLists(journal, found) });
  changesBetween(journal, whole).forEach((record, key) => migrated.set(key, record));
  return { journal: whole, damaged, migrated, stamped: stamp === String(format), empty };
}
