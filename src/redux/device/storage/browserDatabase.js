import { openDB, unwrap } from 'idb';
import { browserName } from './browserName.js';
import { FORMAT_KEY, StoreClearedError, textOf } from './format.js';

/** @import { IDBPDatabase } from 'idb' */
/** @import { Database } from './format.js' */

// The names that AsyncStorage gave them, under which format 1 journals are stored.
const NAME = 'journal';
const STORE = 'entries';

/** Records are read in ranges, since one request for each key is slow in IndexedDB. */
const RANGE_SIZE = 4000;
/** After this many writes, the page gets a turn. */
const WRITES_AT_ONCE = 250;
/** While the browser clears a store, it closes new connections too. */
const CLEARING_MS = 500;

/**
 * @param {import('idb').IDBPObjectStore<unknown, ['entries'], 'entries'>} store
 * @param {IDBKeyRange | null} query
 */
const readRange = (store, query) =>
  Promise.all([store.getAllKeys(query, RANGE_SIZE), store.getAll(query, RANGE_SIZE)]);

/**
 * Never settles for a request that fails. That aborts its transaction, which tells the cause.
 * @type {<T>(request: IDBRequest<T>) => Promise<T>}
 */
const answerTo = (request) =>
  new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

/**
 * The journal's database on IndexedDB, where any change is one transaction.
 * @param {() => void} onLost Called if the browser closes the connection, as when data is cleared.
 * @returns {Database}
 */
export function browserDatabase(onLost) {
  /** @type {Promise<IDBPDatabase> | undefined} */
  let connection;
  /** Whether the store has held a journal. If its format number is gone then, it was cleared. */
  let inUse = false;

  function disconnect() {
    connection?.then(
      (database) => database.close(),
      () => {},
    );
    connection = undefined;
  }

  // Safari keeps a page that was left for its Back button. With its connection open, the next page
  // would wait for ever.
  addEventListener('pagehide', disconnect);

  function lose() {
    disconnect();
    setTimeout(onLost, CLEARING_MS);
  }

  /**
   * Any failure drops the connection, so that a retry starts on a new one.
   * @template T
   * @param {(database: IDBPDatabase) => Promise<T>} task
   */
  async function connected(task) {
    connection ??= openDB(browserName(NAME), 1, {
      upgrade: (database) => void database.createObjectStore(STORE),
      blocking: lose,
      terminated: lose,
    });
    try {
      return await task(await connection);
    } catch (error) {
      disconnect();
      throw error;
    }
  }

  // Opened while the launch still waits for its lock. If that fails, the first read tries again.
  connected(async () => {}).catch(() => {});

  return {
    read: (key) => connected(async (database) => (await database.get(STORE, key)) ?? null),

    readAll: (visit) =>
      connected(async (database) => {
        const { store } = database.transaction(STORE);
        for (let next = readRange(store, null); ;) {
          const [keys, values] = await next;
          const more = keys.length === RANGE_SIZE;
          // The browser reads the next range while this one is parsed.
          if (more) next = readRange(store, IDBKeyRange.lowerBound(keys[RANGE_SIZE - 1], true));
          inUse ||= keys.includes(FORMAT_KEY);
          keys.forEach((key, at) => visit(String(key), String(values[at])));
          if (!more) return;
        }
      }),

    write: (changes, onProgress) =>
      connected(async (database) => {
        // "Saved" must hold through a power cut too. idb's promise for each write would slow a
        // large change by a third, so this uses the browser's own calls.
        const transaction = unwrap(database).transaction(STORE, 'readwrite', {
          durability: 'strict',
        });
        const store = transaction.objectStore(STORE);
        const done = new Promise((resolve, reject) => {
          transaction.oncomplete = resolve;
          transaction.onabort = () =>
            reject(transaction.error ?? new Error('The save was stopped.'));
        });
        async function send() {
          if (inUse && !changes.has(FORMAT_KEY) && !(await answerTo(store.count(FORMAT_KEY)))) {
            throw new StoreClearedError('This site’s data was cleared.');
          }
          let sent = 0;
          for (const [key, value] of changes) {
            const request = value === null ? store.delete(key) : store.put(textOf(value), key);
            sent += 1;
            if (sent % WRITES_AT_ONCE > 0) continue;
            await answerTo(/** @type {IDBRequest} */ (request));
            onProgress?.(sent / changes.size);
          }
        }
        await Promise.all([done, send().catch(abort)]);
        inUse ||= changes.has(FORMAT_KEY);

        /** @param {unknown} error A put that throws would otherwise leave the earlier ones to commit. */
        function abort(error) {
          try {
            transaction.abort();
          } catch {
            // The browser has aborted it already.
          }
          throw error;
        }
      }),
  };
}
