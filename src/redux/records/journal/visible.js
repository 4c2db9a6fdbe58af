import { lruMemoize } from '@reduxjs/toolkit';
import { removeRecords } from '../../common/collections.js';
import { memoizeList, perRecord } from '../../common/memo.js';
import { lastEditOf } from '../base/stamps.js';
import { aliasesIn, joined, withAliases } from './joins.js';
import { kindOf, KINDS } from './journal.js';
import { isPartOf, keyOf } from './references.js';

// The stored journal keeps deleted records, and both records of a thing that two devices added.
// Screens see neither. Each step here returns the very list that it was given if it has nothing to
// do, so a list keeps its identity until its own records change.

/** @import { State } from '../../store.js' */
/** @import { Stored } from '../base/defineKind.js' */
/** @import { Bottle } from '../kinds/bottles.js' */
/** @import { Deletion } from '../kinds/deletions.js' */
/** @import { Aliases } from './joins.js' */
/** @import { Journal, Kind } from './journal.js' */

/**
 * @typedef {Journal & {deletedBottles: Bottle[]}} VisibleJournal `deletedBottles` are those that
 *   are in Recently deleted, or whose label has been kept.
 */

/**
 * The marks that are in force, by key. An edit that is as late as its record's mark revives it.
 * @type {(kind: Kind, marks: Deletion[], records: Stored[]) => Map<string, Deletion>}
 */
function marksInForce(kind, marks, records) {
  const byKey = new Map(marks.map((mark) => [mark.id, mark]));
  for (const record of marks.length > 0 ? records : []) {
    const mark = record.stamps && !record.labelOnly && byKey.get(keyOf(kind, record));
    if (mark && lastEditOf(record) >= mark.updatedAt) byKey.delete(mark.id);
  }
  return byKey;
}

/** @type {(a: Map<string, unknown>, b: Map<string, unknown>) => boolean} */
const haveSameEntries = (a, b) =>
  a.size === b.size && [...a].every(([key, value]) => b.get(key) === value);

/** @type {Aliases} */
const NO_ALIASES = new Map();

/** One kind's steps, each of which remembers its last result. */
const stepsFor = perRecord((/** @type {Kind} */ kind) => {
  const links = Object.entries(kind.links ?? {});
  const parents = links.flatMap(([, { to, isPart }]) => (isPart ? to : []));
  const joinable = links.filter(([, { to }]) => kindOf(to).identity);

  const marksOf = memoizeList((/** @type {Deletion[]} */ marks) =>
    marks.filter(({ id, deleted }) => deleted && id.startsWith(kind.prefix)),
  );
  const inForce = lruMemoize(marksInForce, { resultEqualityCheck: haveSameEntries });
  const undeleted = memoizeList(
    /** @type {(records: Stored[], marks: Map<string, Deletion>, ...ofParents: Map<string, Deletion>[]) => Stored[]} */
    (records, marks, ...ofParents) =>
      [marks, ...ofParents].every(({ size }) => size === 0) && !kind.label
        ? records
        : removeRecords(
            records,
            (record) =>
              Boolean(record.labelOnly) ||
              marks.has(keyOf(kind, record)) ||
              isPartOf(kind, record, (key) => ofParents.some((deleted) => deleted.has(key))),
          ),
  );
  const aliases = lruMemoize(aliasesIn, { resultEqualityCheck: haveSameEntries });
  const join = lruMemoize(joined);
  const linkSteps = [...new Set(joinable.map(([, { to }]) => to))].map((to) => ({
    to,
    fields: joinable.filter(([, link]) => link.to === to).map(([field]) => field),
    apply: lruMemoize(withAliases),
  }));

  /** @type {(journal: Journal) => Stored[]} */
  const undeletedIn = (journal) =>
    undeleted(
      journal[kind.list],
      deletionsOf(journal, kind),
      ...parents.map((list) => deletionsOf(journal, kindOf(list))),
    );

  return {
    /** @type {(journal: Journal) => Map<string, Deletion>} */
    deletions: (journal) => inForce(kind, marksOf(journal.deletions), journal[kind.list]),
    /** @type {(journal: Journal) => Aliases} */
    aliases: (journal) =>
      kind.identity ? aliases(kind, journal[kind.list], undeletedIn(journal)) : NO_ALIASES,
    /** @type {(journal: Journal) => Stored[]} */
    live: (journal) =>
      linkSteps.reduce(
        (records, { to, fields, apply }) => apply(records, fields, aliasesOf(journal, kindOf(to))),
        join(kind, undeletedIn(journal), aliasesOf(journal, kind)),
      ),
  };
});

/**
 * The marks of one kind's deleted records, by key. A record may have been erased since.
 * @type {(journal: Journal, kind: Kind) => Map<string, Deletion>}
 */
export const deletionsOf = (journal, kind) => stepsFor(kind).deletions(journal);

/** @type {(journal: Journal, kind: Kind) => Aliases} */
export const aliasesOf = (journal, kind) => stepsFor(kind).aliases(journal);

const deletedAmong = memoizeList(
  /** @type {(kind: Kind, records: Bottle[], marks: Map<string, Deletion>, aliases: Aliases) => Bottle[]} */
  (kind, records, marks, aliases) =>
    marks.size > 0
      ? records.filter((record) => marks.has(keyOf(kind, record)) && !aliases.has(record.id))
      : [],
);

/** @type {(journal: Journal, listOf: (kind: Kind) => unknown) => any} */
const mapLists = (journal, listOf) => ({
  ...journal,
  ...Object.fromEntries(KINDS.map((kind) => [kind.list, listOf(kind)])),
});

/**
 * The journal without its deleted records, and with joined ones as one. Nothing is derived yet.
 * @type {(journal: Journal) => VisibleJournal}
 */
export const liveJournal = perRecord((journal) => {
  const bottles = kindOf('bottles');
  return {
    ...mapLists(journal, (kind) => stepsFor(kind).live(journal)),
    deletedBottles: deletedAmong(
      bottles,
      journal.bottles,
      deletionsOf(journal, bottles),
      aliasesOf(journal, bottles),
    ),
  };
});

/**
 * The journal as screens see it.
 * @type {(journal: Journal) => VisibleJournal}
 */
export const visibleJournal = perRecord((journal) => {
  const live = liveJournal(journal);
  return mapLists(live, ({ list, derive }) => derive?.(live[list], live) ?? live[list]);
});

/** @param {Pick<State, 'journal'>} state */
export const selectJournal = (state) => visibleJournal(state.journal);
