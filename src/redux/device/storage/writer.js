import { emptyJournal } from '../../records/journal/journal.js';
import { FORMAT_KEY, SET_ASIDE_PREFIX } from './format.js';
import { changesBetween } from './writes.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Changes, Database, OnProgress } from './format.js' */
/** @import { Loaded } from './load.js' */

/** @param {any} error */
export const isQuotaError = (error) => error?.name === 'QuotaExceededError';

/** @param {Changes} changes */
const onlyDeletes = (changes) =>
  changes.size > 0 && [...changes.values()].every((value) => value === null);

/**
 * Saves journals. It can only be made from one that has loaded, which is what keeps a failed
 * launch from overwriting anything.
 * @param {Database} database
 * @param {Loaded} loaded
 * @param {number} format
 */
export function createWriter(database, loaded, format) {
  let { journal: attempted, damaged, stamped } = loaded;
  /** What is not stored yet: at first a migration's result, later the batch of a failed save. */
  let pending = loaded.migrated;

  /** Keeps each damaged value whose key is about to be written, under a key that is free. */
  function setAside() {
    for (const [key, text] of Object.entries(damaged)) {
      if (!pending.has(key) || pending.get(key) === text) continue;
      let free = SET_ASIDE_PREFIX + key;
      while (free in damaged) free = SET_ASIDE_PREFIX + free;
      const { [key]: _moved, ...rest } = damaged;
      damaged = { ...rest, [free]: text };
      pending.set(free, text);
    }
  }

  return {
    /**
     * Calls must not overlap. Resolves to the damaged values as they now stand.
     * @param {Journal} journal
     * @param {OnProgress} [onProgress]
     */
    async write(journal, onProgress) {
      const changes = changesBetween(attempted, journal);
      attempted = journal;
      changes.forEach((value, key) => pending.set(key, value));
      if (pending.size > 0 && !stamped) pending.set(FORMAT_KEY, String(format));
      setAside();
      try {
        await database.write(pending, onProgress);
      } catch (error) {
        // On a full disk, removals are written even while another save fails, since they free
        // space.
        if (!isQuotaError(error) || !onlyDeletes(changes)) throw error;
        await database.write(changes);
        await database.write(pending);
      }
      stamped ||= pending.size > 0;
      pending = new Map();
      return damaged;
    },

    /** Makes the next save write everything, for a store that has been cleared. */
    startOver() {
      attempted = emptyJournal();
      // The damaged values go back as they were.
      pending = new Map(Object.entries(damaged));
      stamped = false;
    },
  };
}
