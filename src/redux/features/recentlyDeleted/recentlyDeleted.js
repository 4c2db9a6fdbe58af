import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareText } from '../../common/text.js';
import { labelOf, nounOf, tally, titleOf, valueInWords } from '../../records/journal/describe.js';
import { keptIds } from '../../records/journal/joins.js';
import { applyPatch, kindOf, RECORD_KINDS, recordsOf } from '../../records/journal/journal.js';
import { keyOf, referencesOf } from '../../records/journal/references.js';
import { broughtBack } from '../../records/journal/returning.js';
import { hiddenBetween, versionRestored } from '../../records/journal/versions.js';
import { deletionsOf } from '../../records/journal/visible.js';
import { KEPT_DAYS } from '../../records/kinds/deletions.js';

/** @import { Stored } from '../../records/base/defineKind.js' */
/** @import { Journal, Kind, Patch } from '../../records/journal/journal.js' */
/** @import { Deletion, Version } from '../../records/kinds/deletions.js' */
/** @import { State } from '../../store.js' */

const DAY_MS = 24 * 3600 * 1000;

/** @type {(item: {keptSince: string}) => number} 0 once it is due to be erased. */
export const daysLeft = ({ keptSince }) =>
  Math.max(0, Math.ceil(KEPT_DAYS - Math.max(0, Date.now() - Date.parse(keptSince)) / DAY_MS));

/**
 * One row of Recently deleted: a record with all that was deleted along with it, or an earlier version.
 * @typedef {object} DeletedItem
 * @property {string} id
 * @property {string} title
 * @property {string} noun
 * @property {string} detail What went along, or the values that were replaced.
 * @property {string | null} photoName
 * @property {string} keptSince
 * @property {string[]} keys Of its records.
 * @property {Version} [version]
 */

/** @typedef {{key: string, kind: Kind, record: Stored, mark: Deletion, isDuplicate: boolean}} Marked */

/** @type {(others: Marked[]) => string} */
function alongWith(others) {
  const counted = others.filter(({ isDuplicate }) => !isDuplicate);
  return counted.length > 0 ? `With ${tally(counted)}` : '';
}

/**
 * The deleted records that can be brought back, latest first.
 * @param {Journal} journal
 * @returns {DeletedItem[]}
 */
export function deletedItems(journal) {
  /** @type {Map<string, Marked>} */
  const marked = new Map();
  for (const kind of RECORD_KINDS) {
    const marks = deletionsOf(journal, kind);
    const records = marks.size > 0 ? recordsOf(journal, kind) : [];
    const kept = keptIds(records);
    for (const record of records) {
      const key = keyOf(kind, record);
      const mark = marks.get(key);
      if (!mark || record.labelOnly) continue;
      const isDuplicate = (kept.get(record.id) ?? record.id) !== record.id;
      marked.set(key, { key, kind, record, mark, isDuplicate });
    }
  }

  /** @type {(one: Marked) => Marked} What went along with a record has the same stamp. */
  function rootOf(one) {
    const parent = referencesOf(one.kind, one.record)
      .map((key) => marked.get(key))
      .find(
        (other) =>
          other?.mark.updatedAt === one.mark.updatedAt &&
          (other.kind !== one.kind || one.isDuplicate),
      );
    return parent ? rootOf(parent) : one;
  }

  /** @type {Map<Marked, Marked[]>} */
  const groups = new Map();
  for (const one of marked.values()) {
    const root = rootOf(one);
    if (!groups.has(root)) groups.set(root, []);
    if (root !== one) groups.get(root)?.push(one);
  }
  return [...groups]
    .sort(([a], [b]) => compareText(b.mark.updatedAt, a.mark.updatedAt))
    .map(([{ key, kind, record, mark }, others]) => ({
      id: key,
      title: titleOf(kind, record, journal),
      noun: nounOf(kind, record),
      detail: alongWith(others),
      photoName: kind.photoOf?.(record) ?? null,
      keptSince: mark.keptSince,
      keys: [key, ...others.map((other) => other.key)],
    }));
}

/** @type {(version: Version, journal: Journal) => DeletedItem} */
function itemOf(version, journal) {
  const { id, list, record, paths, photoName, keptSince } = version;
  const kind = kindOf(list);
  const title = titleOf(kind, record, journal);
  const noun = `${nounOf(kind, record)}, earlier version`;
  const detail = paths
    .map((path) => `${labelOf(path)}: ${valueInWords(kind, record, path, journal)}`)
    .join('\n');
  return { id, title, noun, detail, photoName, keptSince, keys: [], version };
}

export const selectRecentlyDeleted = createSelector(
  [(/** @type {Pick<State, 'journal'>} */ state) => state.journal],
  (journal) =>
    [...journal.versions.map((version) => itemOf(version, journal)), ...deletedItems(journal)].sort(
      (a, b) => compareText(b.keptSince, a.keptSince),
    ),
  { memoize: lruMemoize },
);

/** @type {(journal: Journal, item: DeletedItem) => Patch} */
export function returnOf(journal, { version, keys }) {
  const patch = version ? versionRestored(journal, version) : broughtBack(journal, keys);
  const hidden = hiddenBetween(journal, applyPatch(journal, patch));
  return { ...patch, put: { ...patch.put, versions: [...(patch.put?.versions ?? []), ...hidden] } };
}
