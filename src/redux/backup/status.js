import { createSelector } from '@reduxjs/toolkit';
import { KINDS } from '../journal.js';
import { countRecords } from './records.js';

/** @import { State } from '../store.js' */

const DUE_AFTER_CHANGES = 50;
const DUE_AFTER_MS = 30 * 24 * 3600 * 1000;

/**
 * How many records were changed since the last backup, and since when something is in none.
 * Deletions, and records that arrive with old stamps, show only in the number of older records, so
 * the count may fall short where they offset each other or new records.
 */
export const selectBackupStatus = createSelector(
  [(/** @type {State} */ state) => state.journal],
  (journal) => {
    const { lastBackupAt, backedUpRecords } = journal.settings;
    let stamped = 0;
    let oldest = '';
    for (const { list } of KINDS) {
      for (const { updatedAt } of journal[list]) {
        if (lastBackupAt !== null && updatedAt <= lastBackupAt) continue;
        stamped += 1;
        if (!oldest || updatedAt < oldest) oldest = updatedAt;
      }
    }
    const older = countRecords(journal) - stamped;
    const changes =
      older > backedUpRecords
        ? stamped + older - backedUpRecords
        : Math.max(stamped, backedUpRecords - older);
    return { lastBackupAt, changes, since: lastBackupAt ?? oldest };
  },
);

/** @typedef {ReturnType<typeof selectBackupStatus>} BackupStatus */

/** @param {BackupStatus} status */
export const isBackupDue = ({ changes, since }) =>
  changes >= DUE_AFTER_CHANGES || (changes > 0 && Date.now() - Date.parse(since) >= DUE_AFTER_MS);
