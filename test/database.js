import { phoneDatabase } from '../src/redux/device/storage/phoneDatabase.js';
import { openJournal } from '../src/redux/store.js';
import { entriesOf } from './records.js';

/** SQLite's, up to Android 11. */
const MOST_VARIABLES = 999;
const ROW_BYTES = 2 * 2 ** 20;

function checkVariables(keys) {
  if (keys.length > MOST_VARIABLES) throw new Error('too many SQL variables');
}

function checkRow(text) {
  if (text?.length > ROW_BYTES / 3 && Buffer.byteLength(text) > ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return text;
}

/**
 * A stand-in for AsyncStorage with a phone's limits: a map whose batches are all or nothing, and
 * which can be made to fail.
 */
export function memoryDatabase(entries = {}) {
  const database = {
    data: new Map(Object.entries(entries)),
    batches: [],
    /** Called before each operation. It may throw, or return a promise to hold the operation up. */
    before: () => {},

    async getAllKeys() {
      await database.before('getAllKeys');
      return [...database.data.keys()].sort();
    },
    async getMany(keys) {
      await database.before('getMany', keys);
      checkVariables(keys);
      return Object.fromEntries(keys.map((key) => [key, checkRow(database.data.get(key)) ?? null]));
    },
    async setMany(batch) {
      await database.before('setMany', batch);
      // The library reads a batch back before it commits.
      checkVariables(Object.keys(batch));
      Object.values(batch).forEach(checkRow);
      database.batches.push(batch);
      for (const [key, value] of Object.entries(batch)) database.data.set(key, value);
    },
    async removeMany(keys) {
      await database.before('removeMany', keys);
      checkVariables(keys);
      for (const key of keys) database.data.delete(key);
    },

    failOn(operation, message = 'disk is full') {
      database.before = (name) => {
        if (name === operation) throw new Error(message);
      };
    },
    heal() {
      database.before = () => {};
    },
    entries: () => Object.fromEntries(database.data),
  };
  return database;
}

/** Resolves once the store is no longer loading. */
export const settled = (store) =>
  new Promise((resolve) => {
    const stop = store.subscribe(() => {
      if (store.getState().storage.phase === 'loading') return;
      stop();
      resolve(store.getState());
    });
  });

function freeze(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return;
  Object.values(Object.freeze(value)).forEach(freeze);
}

/** Saving compares references, so a record that is changed in place would never be stored. */
export const freezeRecords = (store) => store.subscribe(() => freeze(store.getState().journal));

/** Opens a journal without its screens, and waits for the launch to store what it has to. */
export async function openOn(database, options) {
  const app = openJournal(phoneDatabase(database), options);
  freezeRecords(app.store);
  await settled(app.store);
  await app.saveNow();
  return {
    ...app,
    state: app.store.getState,
    journal: () => app.store.getState().journal,
    async save(action) {
      app.store.dispatch(action);
      await app.saveNow();
    },
  };
}

/** The store alone, opened on a database that holds these records. */
export async function openWith(records) {
  const database = memoryDatabase(entriesOf(records));
  return { ...(await openOn(database)), database };
}
