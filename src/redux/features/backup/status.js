import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { countRecords, kindOf, SHARED_KINDS } from '../../records/journal/journal.js';
import { keyOf } from '../../records/journal/references.js';
import { liveJournal } from '../../records/journal/visible.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { State } from '../../store.js' */

const DUE_AFTER_CHANGES = 50;
const DUE_AFTER_DAYS = { protected: 30, unprotected: 7 };
const DAY_MS = 24 * 3600 * 1000;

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

/**
 * @param {BackupStatus} status
 * @param {boolean} [isProtected] False if the browser may erase the journal by itself.
 */
export function isBackupDue({ changes, since }, isProtected = true) {
  const days = DUE_AFTER_DAYS[isProtected ? 'protected' : 'unprotected'];
  return (
    changes >= DUE_AFTER_CHANGES || (changes > 0 && Date.now() - Date.parse(since) >= days * DAY_MS)
  );
}
