import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { countRecords, kindOf, SHARED_KINDS } from '../../records/journal/journal.js';
import { keyOf } from '../../records/journal/references.js';
import { liveJournal } from '../../records/journal/visible.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { State } from '../../store.js' */

const DUE_AFTER_CHANGES = 50;
const DUE_AFTER_MS = 30 * 24 * 3600 * 1000;

/**
 * How many records were added, edited, deleted or brought back. Each counts once.
 * @type {(journal: Journal, backedUpTo: string) => number}
 */
function countChanges(journal, backedUpTo) {
  const keys = new Set();
  for (const kind of SHARED_KINDS) {
    for (const record of journal[kind.list]) {
      if (record.updatedAt < backedUpTo && record.arrivedAfter !== backedUpTo) continue;
      keys.add(kind === kindOf('deletions') ? record.id : keyOf(kind, record));
    }
  }
  return keys.size;
}

/** @param {Journal} journal */
function oldestStampIn(journal) {
  let oldest = '';
  for (const { list } of SHARED_KINDS) {
    for (const { updatedAt } of journal[list])
      if (!oldest || updatedAt < oldest) oldest = updatedAt;
  }
  return oldest;
}

/** How many records were changed since the last backup, and since when something is in none. */
export const selectBackupStatus = createSelector(
  [(/** @type {State} */ state) => state.journal],
  (journal) => {
    const { lastBackupAt, backedUpTo } = journal.settings;
    const changes = backedUpTo
      ? countChanges(journal, backedUpTo)
      : countRecords(liveJournal(journal));
    return { lastBackupAt, changes, since: lastBackupAt ?? oldestStampIn(journal) };
  },
  { memoize: lruMemoize },
);

/** @typedef {ReturnType<typeof selectBackupStatus>} BackupStatus */

/** @param {BackupStatus} status */
export const isBackupDue = ({ changes, since }) =>
  changes >= DUE_AFTER_CHANGES || (changes > 0 && Date.now() - Date.parse(since) >= DUE_AFTER_MS);
