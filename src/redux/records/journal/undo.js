import { byId } from '../../common/collections.js';
import { now } from '../../common/dates.js';
import { fieldsOf, pathsIn, stampOf, withEdit } from '../base/stamps.js';
import { asArrival, nextStamp } from './clock.js';
import { marksLifted, marksPlaced } from './deleting.js';
import { differencesBetween } from './differences.js';
import { applyPatch, journalPatched, kindOf, KINDS, recordsById, SHARED_KINDS } from './journal.js';
import { keyOf, referencedKeys } from './references.js';
import { liveJournal } from './visible.js';

// Both functions take the journal before a change, after it, and as it is now. Whatever the user
// has done since the change stands.

/** @import { Stored } from '../base/defineKind.js' */
/** @import { Journal, Kind, Patch } from './journal.js' */

/**
 * Of the records that a change added, those that can go: nothing that stays points at them.
 * @param {Journal} journal
 * @param {Set<string>} added Their keys.
 */
function removable(journal, added) {
  const going = new Set(added);
  for (let size = -1; going.size !== size && going.size > 0;) {
    size = going.size;
    for (const key of referencedKeys(journal, going)) going.delete(key);
  }
  /** @type {NonNullable<Patch['remove']>} */
  const remove = {};
  for (const { list, prefix } of KINDS) {
    remove[list] = [...going].flatMap((key) =>
      key.startsWith(prefix) ? key.slice(prefix.length) : [],
    );
  }
  return { remove, keys: [...going] };
}

/**
 * The changes of each kind. A record is `untouched` if it is still as the change left it.
 * @type {(before: Journal, after: Journal, current: Journal) => {kind: Kind, written: Stored[],
 *   replaced: Stored[], today: Map<string, Stored>, isUntouched: (record: Stored) => boolean,
 *   added: string[]}[]}
 */
const changesOf = (before, after, current) =>
  differencesBetween(before, after).map(({ kind, written, replaced }) => {
    const [today, left, existed] = [current[kind.list], written, replaced].map(byId);
    const isUntouched = (/** @type {Stored} */ { id }) => today.get(id) === left.get(id);
    const added = written.filter((record) => !existed.has(record.id) && isUntouched(record));
    const keys = added.map((record) => keyOf(kind, record));
    return { kind, written, replaced, today, isUntouched, added: keys };
  });

/**
 * Takes back an import or a restore without a trace. Deletion marks would take the same records
 * from the device that they came from.
 * @type {(before: Journal, after: Journal, current: Journal) => ReturnType<typeof journalPatched>}
 */
export function rollBack(before, after, current) {
  const changes = changesOf(before, after, current);
  const isBackedUp = current.settings.backedUpTo !== after.settings.backedUpTo;
  const returning = (/** @type {Stored} */ old) =>
    isBackedUp ? asArrival(old, current.settings) : old;
  const put = Object.fromEntries(
    changes.map(({ kind, replaced, isUntouched }) => [
      kind.list,
      replaced.filter(isUntouched).map(returning),
    ]),
  );
  const added = new Set(changes.flatMap((change) => change.added));
  const { remove } = removable(applyPatch(current, { put }), added);
  const settings = current.settings === after.settings ? before.settings : current.settings;
  return journalPatched({ put, remove, settings });
}

/**
 * The groups that an edit stamped, and that have not been edited again.
 * @type {(old: Stored, edited: Stored, today: Stored) => string[]}
 */
const groupsToUndo = (old, edited, today) =>
  Object.keys(edited.stamps ?? {}).filter(
    (group) =>
      stampOf(edited, group) !== stampOf(old, group) &&
      stampOf(today, group) === stampOf(edited, group),
  );

/** @param {string} key */
const isShared = (key) => SHARED_KINDS.some(({ prefix }) => key.startsWith(prefix));

/**
 * Takes back an edit, an addition or a deletion. That is a new change, so it reaches other devices.
 * @type {(before: Journal, after: Journal, current: Journal) => ReturnType<typeof journalPatched>}
 */
export function undoChange(before, after, current) {
  const at = now();
  const stamp = nextStamp(current, at);
  const changes = changesOf(before, after, current);
  const ofRecords = changes.filter(({ kind }) => kind !== kindOf('deletions'));

  /** @type {Record<string, Stored[]>} */
  const put = {};
  for (const { kind, written, today } of ofRecords) {
    const [stored, live] = [before, liveJournal(before)].map((one) => recordsById(one, kind));
    put[kind.list] = written.flatMap((edited) => {
      const [old, seen, latest] = [stored, live, today].map((records) => records.get(edited.id));
      if (!old || !seen || !latest || latest.labelOnly) return [];
      const fields = fieldsOf(kind, seen);
      const paths = groupsToUndo(old, edited, latest).flatMap((group) => pathsIn(kind, group));
      const changes = Object.fromEntries(paths.map((path) => [path, fields[path]]));
      return paths.length > 0 ? withEdit(kind, latest, changes, stamp) : [];
    });
  }

  const added = new Set(ofRecords.flatMap((change) => change.added));
  const { remove, keys } = removable(applyPatch(current, { put }), added);
  const marks = changes.find(({ kind }) => kind === kindOf('deletions'));
  const toLift = marks?.written.filter(marks.isUntouched).map(({ id }) => id) ?? [];
  const deletions = [
    ...marksLifted(toLift, stamp).deletions,
    ...marksPlaced(keys.filter(isShared), stamp, at).deletions,
  ];
  return journalPatched({ put: { ...put, deletions }, remove });
}
