import { DEFAULT_SETTINGS } from '../settings/slice.js';
import { chunksOf, FORMAT_KEY, SETTINGS_KEY, TABLES, TOMBSTONE } from './format.js';
import { isSettings } from './shapes.js';

/** @import { Journal } from '../journal.js' */
/** @import { Database, Entries, Migration } from './format.js' */

/**
 * @typedef {object} Loaded
 * @property {Journal} journal
 * @property {Map<string, string>} unreadable The values that were left out, by key.
 * @property {string[]} tombstones
 * @property {boolean} stamped Whether the format's number is stored.
 */

export class NewerFormatError extends Error {}

/** @param {string} key */
const tableOf = (key) => TABLES.find(({ prefix }) => key.startsWith(prefix));

/** @param {string} text */
function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * @param {Database} database
 * @param {(key: string, text: string) => void} visit
 */
async function readEach(database, visit) {
  for (const chunk of chunksOf(await database.getAllKeys())) {
    const values = await database.getMany(chunk);
    for (const key in values) {
      const text = values[key];
      if (typeof text === 'string') visit(key, text);
    }
  }
}

/**
 * Runs the migrations in memory, then stores their result and its number in one batch.
 * @param {Database} database
 * @param {Migration[]} steps
 * @param {number} format
 */
async function migrate(database, steps, format) {
  /** @type {Entries} */
  const stored = {};
  await readEach(database, (key, text) => (stored[key] = text));
  /** @type {Entries} */
  const changes = {};
  for (const step of steps) Object.assign(changes, step({ ...stored, ...changes }));
  await database.setMany({ ...changes, [FORMAT_KEY]: String(format) });
}

/**
 * Reads the whole journal. Rejects if it can't, rather than return a part of it.
 * @param {Database} database
 * @param {Migration[]} migrations
 * @returns {Promise<Loaded>}
 */
export async function loadJournal(database, migrations) {
  const format = migrations.length + 1;
  const stamp = (await database.getMany([FORMAT_KEY]))[FORMAT_KEY];
  const stamped = /^[1-9]\d*$/.test(stamp ?? '');
  const found = stamped ? Number(stamp) : format;
  if (found > format) throw new NewerFormatError(`The journal is in format ${found}.`);
  if (found < format) await migrate(database, migrations.slice(found - 1), format);

  /** @type {Journal} */
  const journal = {
    bottles: [],
    tastings: [],
    flights: [],
    unfinishedNotes: [],
    settings: DEFAULT_SETTINGS,
  };
  /** @type {Loaded} */
  const loaded = { journal, unreadable: new Map(), tombstones: [], stamped };

  /** @type {typeof TABLES[number] | undefined} */
  let table;
  await readEach(database, (key, text) => {
    // Keys come in runs of one kind.
    if (!table || !key.startsWith(table.prefix)) table = tableOf(key);
    if (table) {
      const record = parse(text);
      if (record?.id === key.slice(table.prefix.length) && table.isValid(record)) {
        journal[table.slice].push(record);
      } else if (text === TOMBSTONE) loaded.tombstones.push(key);
      else loaded.unreadable.set(key, text);
    } else if (key === SETTINGS_KEY) {
      const settings = parse(text);
      const readable = isSettings(settings);
      // Settings are first stored by the age gate, so even damaged ones show that it was passed.
      journal.settings = readable ? settings : { ...DEFAULT_SETTINGS, ageConfirmed: true };
      if (!readable) loaded.unreadable.set(key, text);
    } else if (key === FORMAT_KEY && !stamped) loaded.unreadable.set(key, text);
  });

  for (const { slice, order } of TABLES) journal[slice].sort(order);
  return loaded;
}
