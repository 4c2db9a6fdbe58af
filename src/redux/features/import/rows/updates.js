import { isSame } from '../../../common/collections.js';
import { groupOf, stampOf } from '../../../records/base/stamps.js';
import { kindOf, recordsById } from '../../../records/journal/journal.js';
import { liveJournal, visibleJournal } from '../../../records/journal/visible.js';

// A row may change what a file has put into a record. What the user has set in the app stays,
// unless they say otherwise.

/** @import { Journal } from '../../../records/journal/journal.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Change, List } from './outcome.js' */

/** A level means nothing without its status. */
const STATE = ['levelPct', 'status', 'openedAt'];

/** @param {unknown} value */
const isEmpty = (value) => value === null || value === '' || value === false;

/**
 * A spreadsheet cuts long fractions short, and changes line ends.
 * @type {(a: unknown, b: unknown) => boolean}
 */
function isAlike(a, b) {
  if (typeof a === 'number' && typeof b === 'number') return Math.abs(a - b) < 1e-6;
  if (typeof a !== 'string' || typeof b !== 'string') return isSame(a, b);
  return a === b || a.replace(/\r\n?/g, '\n').trim() === b.replace(/\r\n?/g, '\n').trim();
}

/**
 * @typedef {object} Origin
 * @property {boolean} isImported What has no stamp came from a file, and was not typed.
 * @property {string} [seenUpTo] The file was exported after the edits up to this stamp.
 */

/**
 * Tells whether the user has set a record's field in the app.
 * @param {Journal} journal
 * @param {Set<string>} byImports The stamps of what imports have changed.
 * @returns {(list: List, record: any, field: string, origin: Origin) => boolean}
 */
export function editFinder(journal, byImports) {
  /** @type {(id: string) => boolean} */
  function isPoured(id) {
    const [read, shown] = [liveJournal(journal), visibleJournal(journal)].map(
      (lists) => /** @type {any} */ (recordsById(lists, kindOf('bottles')).get(id))?.levelPct,
    );
    return read !== shown;
  }
  return (list, record, field, { isImported, seenUpTo = '' }) => {
    if (seenUpTo === record.updatedAt) return false;
    const isState = list === 'bottles' && STATE.includes(field);
    if (isState && isPoured(record.id)) return true;
    return (isState ? STATE : [field]).some((one) => {
      const group = groupOf(kindOf(list), one);
      if (!isImported && !record.stamps?.[group]) return !isEmpty(record[one]);
      const stamp = stampOf(record, group);
      return stamp > seenUpTo && !byImports.has(stamp);
    });
  };
}

/**
 * Offers what a row says as an update of the record that it matches.
 * @param {Sheet} sheet
 * @param {Omit<Change, 'record'>} match
 * @param {Record<string, unknown>} said
 * @param {(field: string) => boolean} isUsers
 * @returns {any} The record as it will be.
 */
export function offerUpdate({ outcome, ask }, { row, list, old }, said, isUsers) {
  const differing = Object.keys(said).filter((field) => !isAlike(old[field], said[field]));
  let record = old;
  /** @type {(fields: string[], changes: Change[], isWanted: () => boolean) => void} */
  function offer(fields, changes, isWanted) {
    if (fields.length === 0) return;
    const values = Object.fromEntries(fields.map((field) => [field, said[field]]));
    changes.push({ row, list, old, record: { ...old, ...values } });
    if (isWanted()) record = { ...record, ...values };
  }
  const kept = differing.filter((field) => isUsers(field));
  const free = differing.filter((field) => !kept.includes(field));
  offer(free, outcome.updates, () => ask('changes') === 'update');
  offer(kept, outcome.conflicts, () => ask('conflicts') === 'file');
  if (record !== old) outcome.changed[list].set(old.id, record);
  return record;
}
