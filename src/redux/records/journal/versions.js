import { findRecord, isSame, newId } from '../../common/collections.js';
import { now } from '../../common/dates.js';
import { fold } from '../../common/text.js';
import { fieldsOf, groupOf, isUnset, pathsIn, withEdit } from '../base/stamps.js';
import { versions } from '../kinds/deletions.js';
import { nextStamp } from './clock.js';
import { marksLifted } from './deleting.js';
import { kindOf, RECORD_KINDS, recordsById, recordsOf } from './journal.js';
import { keyOf } from './references.js';
import { aliasesOf, deletionsOf, liveJournal, visibleJournal } from './visible.js';

// What is replaced without the user typing over it waits in Recently deleted, as an earlier version.

/** @import { Stored } from '../base/defineKind.js' */
/** @import { Fields } from '../base/stamps.js' */
/** @import { Version } from '../kinds/deletions.js' */
/** @import { Journal, Kind, Patch } from './journal.js' */

/**
 * The earlier version of a record, if these fields hold anything that its successor does not.
 * @type {(kind: Kind, record: Stored, successor: Fields, among: string[], keptSince?: string) => Version[]}
 */
export function versionOf(kind, record, successor, among, keptSince = now()) {
  const fields = fieldsOf(kind, record);
  const isKept = (/** @type {string} */ path) =>
    isSame(fields[path], successor[path]) ||
    (kind.words?.includes(path) && fold(successor[path]).includes(fold(fields[path])));
  const paths = [...new Set(among)].filter((path) => !isUnset(fields[path]) && !isKept(path));
  if (paths.length === 0) return [];
  const photoName = kind.photoOf?.(record) ?? null;
  const version = { id: newId(), list: kind.list, record, paths, photoName, keptSince };
  return [{ ...versions.create(version), updatedAt: record.updatedAt }];
}

/**
 * The scores and guesses that don't show, because a join has given their seat a later one.
 * @type {(journal: Journal) => Version[]}
 */
const hiddenIn = (journal) =>
  RECORD_KINDS.flatMap((kind) => {
    const { sharedId, defaults } = kind;
    const [live, shown] = [liveJournal, visibleJournal].map((of) => recordsOf(of(journal), kind));
    if (!sharedId || live.length === shown.length) return [];
    const seats = new Map(shown.map((record) => [sharedId(record), fieldsOf(kind, record)]));
    return live.flatMap((record) =>
      versionOf(kind, record, seats.get(sharedId(record)) ?? {}, Object.keys(defaults)),
    );
  });

/** @type {(version: Version) => string} Alike for two versions that hold the same. */
export function contentOf({ list, record, paths }) {
  const fields = fieldsOf(kindOf(list), record);
  return JSON.stringify([list, record.id, paths, paths.map((path) => fields[path])]);
}

/** @type {(before: Journal, after: Journal) => Version[]} */
export function hiddenBetween(before, after) {
  const known = new Set(hiddenIn(before).map(contentOf));
  return hiddenIn(after).filter((version) => !known.has(contentOf(version)));
}

/**
 * The words, photos and scores that a restore or a join takes away, and any `otherPaths`.
 * @type {(before: Journal, after: Journal,
 *   otherPaths?: (kind: Kind, record: Stored, next: Stored) => string[]) => Version[]}
 */
export const versionsBetween = (before, after, otherPaths = () => []) =>
  RECORD_KINDS.flatMap((kind) => {
    const { list, words = [], draftOf } = kind;
    if (before[list].length === 0 || before[list] === after[list]) return [];
    const [live, stored] = [liveJournal(after), after].map((one) => recordsById(one, kind));
    const [marks, aliases] = [deletionsOf(before, kind), aliasesOf(after, kind)];
    const deleted = recordsOf(before, kind).filter(
      (record) => marks.size > 0 && marks.has(keyOf(kind, record)) && !aliases.has(record.id),
    );
    return [...recordsOf(liveJournal(before), kind), ...deleted].flatMap((record) => {
      const next = live.get(aliases.get(record.id) ?? record.id) ?? stored.get(record.id);
      if (next === record) return [];
      // The words of an outdated draft belong to the record that it was saved as.
      const form = !next && draftOf && recordsById(after, kindOf(draftOf)).get(record.id);
      const paths = next ? [...words, ...otherPaths(kind, record, next)] : words;
      return versionOf(kind, record, fieldsOf(kind, next ?? { form }), paths);
    });
  }).concat(hiddenBetween(before, after));

/**
 * Puts an earlier version's values back. Those that they replace take its place in Recently deleted.
 * @type {(journal: Journal, version: Version) => Patch}
 */
export function versionRestored(journal, version) {
  const kind = kindOf(version.list);
  const id = aliasesOf(journal, kind).get(version.record.id) ?? version.record.id;
  const [live, stored] = [liveJournal(journal), journal].map((one) =>
    findRecord(recordsOf(one, kind), id),
  );
  const current = stored?.labelOnly ? undefined : stored;
  const old = fieldsOf(kind, version.record);
  const stamp = nextStamp(journal, now());
  const paths = version.paths.flatMap((path) => pathsIn(kind, groupOf(kind, path)));
  const changes = Object.fromEntries(paths.map((path) => [path, old[path]]));
  const record = withEdit(kind, current ?? version.record, changes, stamp);
  const key = keyOf(kind, record);
  return {
    put: {
      [kind.list]: [record],
      versions: current ? versionOf(kind, live ?? current, changes, version.paths) : [],
      ...(deletionsOf(journal, kind).has(key) && marksLifted([key], stamp)),
    },
    remove: { versions: [version.id] },
  };
}
