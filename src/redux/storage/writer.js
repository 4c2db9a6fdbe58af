import { changesBetween } from './changes.js';
import { chunksOf, FORMAT_KEY, SET_ASIDE_PREFIX, TOMBSTONE } from './format.js';

/** @import { Journal } from '../journal.js' */
/** @import { Database, Entries } from './format.js' */
/** @import { Loaded } from './load.js' */

/**
 * Saves journals. It can only be made from one that has loaded, which is what keeps a failed
 * launch from overwriting anything.
 * @param {Database} database
 * @param {Loaded} loaded
 * @param {number} format
 * @param {(batch: Entries) => void} [onStored]
 */
export function createWriter(database, loaded, format, onStored) {
  const { unreadable } = loaded;
  let { journal: attempted, stamped } = loaded;
  const tombstones = new Set(loaded.tombstones);
  /** @type {Entries} The batch of a failed save, which the next one carries along. */
  let unconfirmed = {};

  async function sweep() {
    const keys = [...tombstones];
    tombstones.clear();
    try {
      for (const chunk of chunksOf(keys)) await database.removeMany(chunk);
    } catch {
      // A tombstone reads as deleted, and the next launch finds it again.
    }
  }

  /**
   * Calls must not overlap.
   * @param {Journal} journal
   */
  async function write(journal) {
    const batch = { ...unconfirmed, ...changesBetween(attempted, journal) };
    attempted = journal;
    if (Object.keys(batch).length === 0) return;
    if (!stamped) batch[FORMAT_KEY] = String(format);
    for (const [key, text] of unreadable) {
      if (key in batch) batch[SET_ASIDE_PREFIX + key] = text;
    }

    unconfirmed = batch;
    await database.setMany(batch);
    unconfirmed = {};
    stamped = true;
    onStored?.(batch);

    for (const [key, text] of Object.entries(batch)) {
      unreadable.delete(key);
      if (text === TOMBSTONE) tombstones.add(key);
      else tombstones.delete(key);
    }
    await sweep();
  }

  return {
    write,
    /** @param {(journal: Journal) => Journal} merge A change that is stored already. */
    absorb(merge) {
      attempted = merge(attempted);
    },
  };
}
