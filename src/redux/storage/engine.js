import { causeOf } from '../common/text.js';
import { loadJournal, NewerFormatError } from './load.js';
import { loadFailed, loadStarted, saveFailed, saveSucceeded, unreadableCounted } from './status.js';
import { createWriter } from './writer.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Journal } from '../journal.js' */
/** @import { Database, Entries, Migration } from './format.js' */

/**
 * The storage engine behind redux-persist.
 * @param {Database} database
 * @param {Migration[]} migrations
 * @param {(action: UnknownAction) => void} report
 * @param {(batch: Entries) => void} [onStored]
 */
export function createEngine(database, migrations, report, onStored) {
  /** @type {ReturnType<typeof createWriter> | undefined} Missing until a load succeeds. */
  let writer;
  /** @type {Journal} */
  let latest;
  let queue = Promise.resolve();
  let wake = () => {};

  /** Saves whatever is not stored yet, after any save that is under way. Never rejects. */
  function save() {
    queue = queue
      .then(() => writer?.write(latest))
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
          writer = createWriter(database, loaded, migrations.length + 1, onStored);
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

    /** @param {(journal: Journal) => Journal} merge A change that another window has stored. */
    absorb(merge) {
      latest = merge(latest);
      writer?.absorb(merge);
    },

    retryLoad: () => wake(),
    save,
  };
}
