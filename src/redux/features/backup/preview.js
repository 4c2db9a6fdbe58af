import { changedPaths } from '../../records/journal/describe.js';
import { kindOf, RECORD_KINDS, recordsById, recordsOf } from '../../records/journal/journal.js';
import { isPartOf, keyOf } from '../../records/journal/references.js';
import { aliasesOf, visibleJournal } from '../../records/journal/visible.js';

/** @import { Journal, Kind } from '../../records/journal/journal.js' */

/**
 * A record that a restore adds, changes or deletes.
 * @typedef {{id: string, kind: Kind, record: any, old?: any}} Entry `old` is there if it changes.
 */

/** Bottles and tastings are what people look for first. */
const KINDS_IN_ORDER = [...new Set([kindOf('bottles'), kindOf('tastings'), ...RECORD_KINDS])];

/**
 * What a user would see change between two journals. A part that comes or goes with its whole is
 * not listed, and two records that are joined are one that changes.
 * @type {(before: Journal, after: Journal) => Record<'added' | 'changed' | 'deleted', Entry[]>}
 */
export function previewOf(before, after) {
  const [then, now] = [visibleJournal(before), visibleJournal(after)];
  /** @type {Record<'added' | 'changed' | 'deleted', Entry[]>} */
  const { added, changed, deleted } = { added: [], changed: [], deleted: [] };
  for (const kind of KINDS_IN_ORDER) {
    if (then[kind.list] === now[kind.list]) continue;
    const shown = recordsById(now, kind);
    const aliases = aliasesOf(after, kind);
    const known = new Set();
    for (const old of recordsOf(then, kind)) {
      const record = shown.get(aliases.get(old.id) ?? old.id);
      const id = keyOf(kind, old);
      known.add(record);
      if (!record) deleted.push({ id, kind, record: old });
      else if (record !== old && changedPaths(kind, old, record, after).length > 0) {
        changed.push({ id, kind, record, old });
      }
    }
    for (const record of shown.values()) {
      if (!known.has(record)) added.push({ id: keyOf(kind, record), kind, record });
    }
  }
  return { added: withoutParts(added), changed, deleted: withoutParts(deleted) };
}

/** @param {Entry[]} entries */
function withoutParts(entries) {
  const keys = new Set(entries.map(({ id }) => id));
  return entries.filter(({ kind, record }) => !isPartOf(kind, record, (key) => keys.has(key)));
}
