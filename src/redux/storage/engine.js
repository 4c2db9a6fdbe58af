import { causeOf } from '../common/text.js';
import { loadJournal, NewerFormatError } from './load.js';
import { loadFailed, loadStarted, saveFailed, saveSucceeded, unreadableCounted } from './status.js';
import { createWriter } from './writer.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Journal } from '../journal.js' */
/** @import { Database, Migration } from './format.js' */

/**
 * The storage engine behind redux-persist.
 * @param {Database} database
 * @param {Migration[]} migrations
 * @param {(action: UnknownAction) => void} report
 */
export function createEngine(database, migrations, report) {
  /** @type {((journal: Journal) => Promise<void>) | undefined} Missing until a load succeeds. */
  let write;
  /** @type {Journal} */
  let latest;
  let queue = Promise.resolve();
  let wake = () => {};

  /** Saves whatever is not stored yet, after any save that is under way. Never rejects. */
  function save() {
    queue = queue
      .then(() => write?.(latest))
      .then(
        () => report(saveSucceeded()),
        (error) => report(saveFailed(causeOf(error))),
      );
    return queue;
  }

  return {
    /**
     * Settles only with the whole journal. redux-persist would take a rejection for an empty one,
     * so a failure is reported instead and waits for `retryLoad`.
     */
    async getItem() {
      for (;;) {
        try {
          const loaded = await loadJournal(database, migrations);
          latest = loaded.journal;
          write = createWriter(database, loaded, migrations.length + 1);
          report(unreadableCounted(loaded.unreadable.size));
          return { journal: latest };
        } catch (error) {
          await new Promise((resolve) => {
            wake = () => resolve(undefined);
            report(loadFailed({ cause: causeOf(error), newer: error instanceof NewerFormatError }));
          });
          report(loadStarted());
        }
      }
    },

    /**
     * @param {string} _key
     * @param {{journal: Journal}} state
     */
    setItem(_key, { journal }) {
      latest = journal;
      return save();
    },

    /** Only redux-persist's `purge` calls this. */
    removeItem: () => Promise.reject(new Error('The journal is never purged.')),

    retryLoad: () => wake(),
    save,
  };
}
