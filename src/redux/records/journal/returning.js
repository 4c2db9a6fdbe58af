import { now } from '../../common/dates.js';
import { withEdit } from '../base/stamps.js';
import { isBareDram } from '../kinds/bottles.js';
import { nextStamp } from './clock.js';
import { marksLifted } from './deleting.js';
import { applyPatch, kindOf, RECORD_KINDS, recordsById, recordsOf } from './journal.js';
import { keyOf, referencedKeys } from './references.js';
import { aliasesOf, deletionsOf, liveJournal } from './visible.js';

// How deleted records come back. No link was cut when they went, so their marks are lifted.

/** @import { Stored } from '../base/defineKind.js' */
/** @import { Deletion } from '../kinds/deletions.js' */
/** @import { Journal, Kind, Patch } from './journal.js' */

/**
 * Lifts the marks of drams that went unasked, and that turn out to be owned, written about or linked
 * to. A lifted mark wins a tie, so each keeps its stamp, and all devices come to the same one.
 * @type {(journal: Journal) => Deletion[]}
 */
export function dramsStillNeeded(journal) {
  const kind = kindOf('bottles');
  const marks = deletionsOf(journal, kind);
  const gone = journal.bottles.flatMap((dram) => {
    const mark = marks.get(keyOf(kind, dram));
    return mark?.unasked && !dram.labelOnly ? { dram, mark } : [];
  });
  if (gone.length === 0) return [];
  const linked = referencedKeys(liveJournal(journal), new Set());
  const shownId = (/** @type {Stored} */ { id }) => aliasesOf(journal, kind).get(id) ?? id;
  const needed = new Set(
    gone
      .filter(({ dram, mark }) => !isBareDram(dram) || linked.has(mark.id))
      .map(({ dram }) => shownId(dram)),
  );
  return gone
    .filter(({ dram }) => needed.has(shownId(dram)))
    .flatMap(({ mark }) => marksLifted([mark.id], mark.updatedAt).deletions);
}

/**
 * Joins each record that has come back to the namesake that was added in its absence.
 * @type {(journal: Journal, kind: Kind, back: Set<string>, stamp: string) => Stored[]}
 */
function joinedToNamesakes(journal, kind, back, stamp) {
  const { identity, words } = kind;
  // A join could hide one of two texts, so that is left to the user.
  if (!identity || words) return [];
  const live = recordsOf(liveJournal(journal), kind);
  const isBack = (/** @type {Stored} */ record) => back.has(keyOf(kind, record));
  const present = new Map(live.filter((one) => !isBack(one)).map((one) => [identity(one), one.id]));
  return live.filter(isBack).flatMap((record) => {
    const joinedTo = present.get(identity(record));
    const stored = recordsById(journal, kind).get(record.id);
    return joinedTo && stored ? withEdit(kind, stored, { joinedTo }, stamp) : [];
  });
}

/** @type {(journal: Journal, keys: string[]) => Patch} */
export function broughtBack(journal, keys) {
  if (keys.length === 0) return {};
  const stamp = nextStamp(journal, now());
  const { deletions } = marksLifted(keys, stamp);
  const after = applyPatch(journal, { put: { deletions } });
  const back = new Set(keys);
  const joins = RECORD_KINDS.map((kind) => [
    kind.list,
    joinedToNamesakes(after, kind, back, stamp),
  ]);
  return {
    put: { ...Object.fromEntries(joins), deletions: [...deletions, ...dramsStillNeeded(after)] },
  };
}
