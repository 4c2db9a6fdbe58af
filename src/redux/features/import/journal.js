import { changedFields } from '../../common/collections.js';
import { now } from '../../common/dates.js';
import { mergeRecords } from '../../records/base/stamps.js';
import { asArrival, nextStamp } from '../../records/journal/clock.js';
import { marksLifted } from '../../records/journal/deleting.js';
import { kindOf, recordsById } from '../../records/journal/journal.js';
import { editOf } from '../../records/journal/reducer.js';
import { keyOf } from '../../records/journal/references.js';
import { aliasesOf, deletionsOf, visibleJournal } from '../../records/journal/visible.js';

// Turns the records made from a file's rows into a change to the stored journal.

/** @import { Journal, Lists } from '../../records/journal/journal.js' */

/** @type {(journal: Journal, list: string) => string[]} */
const deletedIds = (journal, list) =>
  [...deletionsOf(journal, kindOf(list)).keys()].map((key) =>
    key.slice(kindOf(list).prefix.length),
  );

/** @param {Journal} journal */
export const deletedRows = (journal) => ({
  bottles: deletedIds(journal, 'bottles'),
  tastings: deletedIds(journal, 'tastings'),
});

/**
 * The change that stores an import. A new record has no stamps, so any edit from another device
 * outranks it. What a bottle of the journal gains is an edit, and a deleted record is brought back.
 * @type {(journal: Journal, rows: Pick<Lists, 'bottles' | 'tastings'>) => Partial<Lists>}
 */
export function putFor(journal, rows) {
  const at = now();
  /** @type {string[]} */
  const returning = [];
  /** @type {(list: 'bottles' | 'tastings') => any[]} */
  function putOf(list) {
    const kind = kindOf(list);
    if (rows[list].length === 0) return [];
    const [stored, shown] = [journal, visibleJournal(journal)].map((one) => recordsById(one, kind));
    const [marks, aliases] = [deletionsOf(journal, kind), aliasesOf(journal, kind)];
    /** @type {[any, object][]} */
    const edits = [];
    const added = [];
    for (const record of rows[list]) {
      const old = shown.get(record.id);
      if (old) edits.push([old, changedFields(old, record)]);
      else if (!aliases.has(record.id)) {
        if (marks.size > 0 && marks.has(keyOf(kind, record))) returning.push(keyOf(kind, record));
        const kept = stored.get(record.id);
        added.push(asArrival(kept ? mergeRecords(kind, kept, record) : record, journal.settings));
      }
    }
    return added.concat(editOf(journal, kind, edits, at).put?.[list] ?? []);
  }
  const put = { bottles: putOf('bottles'), tastings: putOf('tastings') };
  return returning.length > 0 ? { ...put, ...marksLifted(returning, nextStamp(journal, at)) } : put;
}
