import { causeOf } from '../../common/text.js';
import { StoreClearedError } from './format.js';
import { loadJournal, NewerFormatError } from './load.js';
import {
  loadFailed,
  loadStarted,
  loadSucceeded,
  saveAdvanced,
  saveFailed,
  saveSucceeded,
} from './status.js';
import { createWriter, isQuotaError } from './writer.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Database, Migration } from './format.js' */

/** Long enough for unused photos to go, and for a browser to give back what a failed save took. */
const RETRY_AFTER_MS = 6000;

/** @param {unknown} error A browser's quota error has no message. */
const whyNotSaved = (error) =>
  isQuotaError(error)
    ? 'The storage is full. Free some space, or delete something and empty Recently deleted.'
    : causeOf(error);

/**
 * The storage engine behind redux-persist.
 * @param {Database} database
 * @param {Migration[]} migrations
 * @param {(action: UnknownAction) => void} report
 */
export function createEngine(database, migrations, report) {
  /** @type {ReturnType<typeof createWriter> | undefined} Missing until a load succeeds. */
  let writer;
  /** @type {Journal} */
  let latest;
  let queue = Promise.resolve();
  let wake = () => {};
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;

  /** @param {boolean} [isRetry] */
  async function writeLatest(isRetry = false) {
    if (!writer) return;
    clearTimeout(retry);
    const stored = latest;
    try {
      const damaged = await writer.write(stored, (share) => report(saveAdvanced(share)));
      report(saveSucceeded({ stored, damaged }));
    } catch (error) {
      report(
        saveFailed({ cause: whyNotSaved(error), cleared: error instanceof StoreClearedError }),
      );
      if (isQuotaError(error) && !isRetry) {
        retry = setTimeout(() => (queue = queue.then(() => writeLatest(true))), RETRY_AFTER_MS);
      }
    }
  }

  /** Saves whatever is not stored yet, after any save that is under way. Never rejects. */
  const save = () => (queue = queue.then(() => writeLatest()));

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
          writer = createWriter(database, loaded, migrations.length + 1);
          report(loadSucceeded({ stored: latest, damaged: loaded.damaged, empty: loaded.empty }));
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

    /** Writes the whole journal into a store that was cleared under it. */
    writeBack() {
      queue = queue.then(() => writer?.startOver());
      return save();
    },

    retryLoad: () => wake(),
    save,
  };
}
