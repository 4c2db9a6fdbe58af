import { findRecord, newId } from '../../common/collections.js';
import { now } from '../../common/dates.js';
import { fold } from '../../common/text.js';
import { fieldsOf, withEdit } from '../../records/base/stamps.js';
import { nextStamp } from '../../records/journal/clock.js';
import { marksLifted } from '../../records/journal/deleting.js';
import { titleOf } from '../../records/journal/describe.js';
import { kindOf, RECORD_KINDS, recordsById, recordsOf } from '../../records/journal/journal.js';
import { keyOf } from '../../records/journal/references.js';
import { aliasesOf, deletionsOf, liveJournal } from '../../records/journal/visible.js';
import { versions } from '../../records/kinds/deletions.js';

// Words and photos that a restore replaces wait in Recently deleted, as an earlier version.

/** @import { Stored } from '../../records/base/defineKind.js' */
/** @import { Fields } from '../../records/base/stamps.js' */
/** @import { Journal, Kind, Patch } from '../../records/journal/journal.js' */
/** @import { Version } from '../../records/kinds/deletions.js' */

/**
 * The earlier version of a record, if it has words or a photo that its successor does not contain.
 * @type {(kind: Kind, record: Stored, successor: Fields, journal: Journal) => Version[]}
 */
function versionOf(kind, record, successor, journal) {
  const fields = fieldsOf(kind, record);
  const paths = (kind.words ?? []).filter(
    (path) =>
      fields[path] !== successor[path] && !fold(successor[path]).includes(fold(fields[path])),
  );
  if (paths.length === 0) return [];
  const version = {
    id: newId(),
    list: kind.list,
    title: titleOf(kind, record, journal),
    record,
    paths,
    photoName: kind.photoOf?.(record) ?? null,
    keptSince: now(),
  };
  return [{ ...versions.create(version), updatedAt: record.updatedAt }];
}

/** @type {(before: Journal, after: Journal) => Version[]} */
export const versionsBetween = (before, after) =>
  RECORD_KINDS.flatMap((kind) => {
    const { list, words, draftOf } = kind;
    const records = recordsOf(liveJournal(before), kind);
    if (!words || records.length === 0 || before[list] === after[list]) return [];
    const [live, stored] = [liveJournal(after), after].map((one) => recordsById(one, kind));
    const aliases = aliasesOf(after, kind);
    return records.flatMap((record) => {
      const next = live.get(aliases.get(record.id) ?? record.id) ?? stored.get(record.id);
      if (next === record) return [];
      // The words of an outdated draft belong to the record that it was saved as.
      const form = !next && draftOf && recordsById(after, kindOf(draftOf)).get(record.id);
      return versionOf(kind, record, fieldsOf(kind, next ?? { form }), before);
    });
  });

/**
 * Puts an earlier version's words back. Those that they replace take its place in Recently deleted.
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
  const changes = Object.fromEntries(version.paths.map((path) => [path, old[path]]));
  const record = withEdit(kind, current ?? version.record, changes, stamp);
  const successor = { ...(live && fieldsOf(kind, live)), ...changes };
  const key = keyOf(kind, record);
  return {
    put: {
      [kind.list]: [record],
      versions: current
        ? versionOf(kind, live ?? current, live ? successor : fieldsOf(kind, record), journal)
        : [],
      ...(deletionsOf(journal, kind).has(key) && marksLifted([key], stamp)),
    },
    remove: { versions: [version.id] },
  };
}
