import { changedFields } from '../../common/collections.js';
import { mergeRecords } from '../../records/base/stamps.js';
import { asArrival, nextStamp } from '../../records/journal/clock.js';
import { marksLifted } from '../../records/journal/deleting.js';
import { kindOf, recordsById } from '../../records/journal/journal.js';
import { editOf } from '../../records/journal/reducer.js';
import { keyOf } from '../../records/journal/references.js';
import { aliasesOf, deletionsOf, visibleJournal } from '../../records/journal/visible.js';
import { LISTS } from './rows/outcome.js';

/** @import { Journal, Lists } from '../../records/journal/journal.js' */
/** @import { ImportedFile } from '../../records/kinds/importedFiles.js' */
/** @import { List } from './rows/outcome.js' */

/** Gathers the records made from the files' rows, and turns them into one change to the journal. */
export class PendingImport {
  /** @type {Record<string, Map<string, any>>} New and changed records, by list and id. */
  records = Object.fromEntries(LISTS.map((list) => [list, new Map()]));
  /** @type {ImportedFile[]} */
  files = [];

  /**
   * @param {Journal} journal
   * @param {string} at
   */
  constructor(journal, at) {
    this.journal = journal;
    this.at = at;
    /** What its changes to the journal's records are stamped with. */
    this.stamp = nextStamp(journal, at);
  }

  /**
   * A list as screens would show it after the files so far.
   * @template {List} L
   * @param {L} list
   * @returns {Lists[L]}
   */
  shown(list) {
    const records = this.records[list];
    const shown = /** @type {any[]} */ (visibleJournal(this.journal)[list]);
    return shown.filter(({ id }) => !records.has(id)).concat([...records.values()]);
  }

  /** @param {List} list */
  deletedIds(list) {
    const kind = kindOf(list);
    return [...deletionsOf(this.journal, kind).keys()].map((key) => key.slice(kind.prefix.length));
  }

  /**
   * A new record has no stamps, so any edit from another device outranks it. What a record of the
   * journal gains is an edit, and a deleted record is brought back.
   * @returns {Partial<Lists>}
   */
  put() {
    const { journal, at, stamp, files } = this;
    /** @type {string[]} */
    const returning = [];
    /** @type {(list: List) => any[]} */
    const putOf = (list) => {
      const kind = kindOf(list);
      if (this.records[list].size === 0) return [];
      const [stored, shown] = [journal, visibleJournal(journal)].map((one) =>
        recordsById(one, kind),
      );
      const [marks, aliases] = [deletionsOf(journal, kind), aliasesOf(journal, kind)];
      /** @type {[any, object][]} */
      const edits = [];
      const added = [];
      for (const record of this.records[list].values()) {
        const old = shown.get(record.id);
        if (old) edits.push([old, changedFields(old, record)]);
        else if (!aliases.has(record.id)) {
          const key = marks.size > 0 ? keyOf(kind, record) : '';
          if (marks.has(key)) returning.push(key);
          const kept = stored.get(record.id);
          added.push(asArrival(kept ? mergeRecords(kind, kept, record) : record, journal.settings));
        }
      }
      return added.concat(editOf(journal, kind, edits, at).put?.[list] ?? []);
    };
    const put = Object.fromEntries(LISTS.map((list) => [list, putOf(list)]));
    return { ...put, ...marksLifted(returning, stamp), importedFiles: files };
  }
}
