import { newId } from '../../common/collections.js';
import { parse, SET_ASIDE_PREFIX, textOf, TOMBSTONE } from './format.js';

/** @import { Changes, Database, OnProgress } from './format.js' */

/**
 * The part of AsyncStorage that the journal uses.
 * @typedef {object} KeyValueStore
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany One transaction.
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/** @typedef {[key: string, text: string]} Entry */

/** SQLite takes 999 variables in a query up to Android 11, and even `setMany` needs one a key. */
const MOST_KEYS = 500;

/** In code units, which take up to three bytes each. Android can't read a row over 2 MiB. */
const PART_LENGTH = 300000;

/** Lists the parts of a large change. Writing it commits the change. */
const STAGED_KEY = 'staged';
const PART_PREFIX = 'staged:';

/**
 * @template T
 * @param {T[]} items
 */
const chunksOf = (items) =>
  Array.from({ length: Math.ceil(items.length / MOST_KEYS) }, (_, index) =>
    items.slice(index * MOST_KEYS, (index + 1) * MOST_KEYS),
  );

/** @type {(change: [string, object | string | null]) => Entry} */
const entryOf = ([key, value]) => [key, value === null ? TOMBSTONE : textOf(value)];

/**
 * The journal's database on AsyncStorage. A change too large for one transaction is first stored as
 * a few large values, then committed with one small one, and only then applied in chunks. Until that
 * is done, reads see it on top of the records, and no other change is written.
 * @param {KeyValueStore} store
 * @returns {Database}
 */
export function phoneDatabase(store) {
  /** @type {{entries: Map<string, string>, parts: string[]} | null | undefined} Unknown until read. */
  let staged;
  /** @type {Set<string>} Tombstones, and parts that no change needs any more. */
  const litter = new Set();

  async function readStaged() {
    if (staged !== undefined) return staged;
    const list = (await store.getMany([STAGED_KEY]))[STAGED_KEY];
    if (typeof list !== 'string') return (staged = null);
    /** @type {string[]} */
    const parts = parse(list) ?? [];
    const entries = new Map();
    for (const key of parts) {
      const text = (await store.getMany([key]))[key] ?? '';
      /** @type {Entry[]} */
      const part = parse(text) ?? [[SET_ASIDE_PREFIX + key, text]];
      for (const entry of part) entries.set(...entry);
    }
    return (staged = { entries, parts });
  }

  /** @param {Entry[]} entries */
  async function put(entries) {
    // Before the write, since one that reports a failure may still have happened.
    for (const [key] of entries) litter.delete(key);
    await store.setMany(Object.fromEntries(entries));
    for (const [key, text] of entries) if (text === TOMBSTONE) litter.add(key);
  }

  /** @type {(changes: Changes, onProgress: OnProgress) => Promise<void>} */
  async function stage(changes, onProgress) {
    const batch = newId();
    const entries = new Map();
    /** @type {string[]} */
    const parts = [];
    /** @type {string[]} */
    let texts = [];
    let length = 0;
    const flush = async () => {
      const key = `${PART_PREFIX}${batch}:${parts.length}`;
      parts.push(key);
      await store.setMany({ [key]: `[${texts.join()}]` });
      onProgress(entries.size / changes.size);
      texts = [];
      length = 0;
    };
    try {
      for (const change of changes) {
        const entry = entryOf(change);
        const text = JSON.stringify(entry);
        if (length > 0 && length + text.length > PART_LENGTH) await flush();
        entries.set(...entry);
        texts.push(text);
        length += text.length;
      }
      await flush();
    } catch (error) {
      // On a full disk, these would take the room that the next try needs.
      for (const key of parts) litter.add(key);
      await sweep();
      throw error;
    }
    await store.setMany({ [STAGED_KEY]: JSON.stringify(parts) });
    staged = { entries, parts };
  }

  /** @param {OnProgress} [onProgress] */
  async function applyStaged(onProgress) {
    if (!staged) return;
    const chunks = chunksOf([...staged.entries]);
    for (const [at, chunk] of chunks.entries()) {
      await put(chunk);
      onProgress?.((at + 1) / chunks.length);
    }
    await store.removeMany([STAGED_KEY]);
    for (const key of staged.parts) litter.add(key);
    staged = null;
  }

  async function sweep() {
    const keys = [...litter];
    litter.clear();
    try {
      for (const chunk of chunksOf(keys)) await store.removeMany(chunk);
    } catch {
      // Leftover parts do no harm, and the next launch tries to remove them again.
    }
  }

  return {
    read: async (key) =>
      (await readStaged())?.entries.get(key) ?? (await store.getMany([key]))[key] ?? null,

    async readAll(visit) {
      const { entries, parts } = (await readStaged()) ?? {};
      const keys = (await store.getAllKeys()).filter((key) => {
        if (!key.startsWith(STAGED_KEY)) return !entries?.has(key);
        if (key !== STAGED_KEY && !parts?.includes(key)) litter.add(key);
        return false;
      });
      for (const chunk of chunksOf(keys)) {
        const values = await store.getMany(chunk);
        for (const key in values) {
          const text = values[key];
          if (text === TOMBSTONE) litter.add(key);
          if (typeof text === 'string') visit(key, text);
        }
      }
      entries?.forEach((text, key) => visit(key, text));
    },

    async write(changes, onProgress) {
      if (changes.size > 0) {
        await applyStaged();
        if (changes.size > MOST_KEYS) await stage(changes, (share) => onProgress?.(share / 2));
        else await put([...changes].map(entryOf));
      }
      // A staged change is safe already. If it can't be applied now, the next write says why.
      await applyStaged((share) => onProgress?.((1 + share) / 2)).then(sweep, () => {});
    },
  };
}
