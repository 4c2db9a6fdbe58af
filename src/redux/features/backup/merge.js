import { addTo, byId, isSame } from '../../common/collections.js';
import { now } from '../../common/dates.js';
import { inSlices } from '../../common/jobs.js';
import {
  fieldsOf,
  groupOf,
  lastEditOf,
  laterOf,
  mergeRecords,
  stampOf,
} from '../../records/base/stamps.js';
import { asArrival } from '../../records/journal/clock.js';
import { erasureOf } from '../../records/journal/deleting.js';
import { changedPaths } from '../../records/journal/describe.js';
import { differencesBetween } from '../../records/journal/differences.js';
import {
  applyPatch,
  countRecords,
  kindOf,
  RECORD_KINDS,
  recordsById,
  recordsOf,
  SHARED_KINDS,
} from '../../records/journal/journal.js';
import { reconciled } from '../../records/journal/reducer.js';
import { keyOf } from '../../records/journal/references.js';
import { broughtBack, dramsStillNeeded } from '../../records/journal/returning.js';
import { contentOf, versionOf, versionsBetween } from '../../records/journal/versions.js';
import { deletionsOf, liveJournal } from '../../records/journal/visible.js';
import { deletedItems } from '../recentlyDeleted/recentlyDeleted.js';

/** @import { JobOptions } from '../../common/jobs.js' */
/** @import { Stored } from '../../records/base/defineKind.js' */
/** @import { Journal, Kind, Patch } from '../../records/journal/journal.js' */
/** @import { DeletedItem } from '../recentlyDeleted/recentlyDeleted.js' */
/** @import { Contents } from './journalFile.js' */

/**
 * @typedef {object} Merge
 * @property {Journal} onto The journal that it was worked out for.
 * @property {Journal} merged
 * @property {Required<Pick<Patch, 'put' | 'remove'>> & Patch} patch
 * @property {DeletedItem[]} deletedSince What the backup has, and stays deleted unless it is asked for.
 * @property {number} newerHere How many of the backup's records have been edited here since.
 */

/**
 * Both sides' records, each with the latest of every field.
 * @type {(journal: Journal, backup: Journal, job: JobOptions) => Promise<{union: Journal, newerHere: number}>}
 */
async function unite(journal, backup, job) {
  /** @type {Record<string, Stored[]>} */
  const put = {};
  let newerHere = 0;
  for (const kind of SHARED_KINDS) {
    const here = new Map(recordsById(journal, kind));
    const records = (put[kind.list] = /** @type {Stored[]} */ ([]));
    /** @param {Stored} theirs */
    function take(theirs) {
      const own = here.get(theirs.id);
      const record = own ? mergeRecords(kind, own, theirs) : theirs;
      if (own?.stamps && own.updatedAt > theirs.updatedAt) newerHere += 1;
      if (record === own) return;
      // A file may hold one id twice.
      here.set(record.id, record);
      records.push(record);
    }
    await inSlices(recordsOf(backup, kind), take, job);
  }
  // Recently deleted counts its days from when this device learns of a deletion.
  const keptSince = now();
  put.deletions = put.deletions.map((mark) => ({ ...mark, keptSince }));
  const both = applyPatch(journal, { put });
  return { union: applyPatch(both, { put: { deletions: dramsStillNeeded(both) } }), newerHere };
}

/**
 * Skip what both sides have deleted, and what was edited after its deletion.
 * @type {(journal: Journal, backup: Journal, union: Journal) => DeletedItem[]}
 */
function deletedSince(journal, backup, union) {
  const items = deletedItems(union);
  if (items.length === 0) return [];
  const here = new Set(SHARED_KINDS.flatMap((kind) => [...deletionsOf(journal, kind).keys()]));
  const there = new Set(
    SHARED_KINDS.flatMap((kind) =>
      recordsOf(liveJournal(backup), kind).map((record) => keyOf(kind, record)),
    ),
  );
  return items.filter(({ keys }) => keys.some((key) => here.has(key) && there.has(key)));
}

/**
 * The keys of records that were erased here, and that no other device has edited since.
 * @type {(journal: Journal, merged: Journal) => string[]}
 */
const stillErased = (journal, merged) =>
  SHARED_KINDS.flatMap((kind) => {
    const marks = [...deletionsOf(journal, kind).values()];
    if (marks.length === 0) return [];
    const [here, now] = [journal, merged].map((one) => recordsById(one, kind));
    return marks
      .filter(({ id: key, updatedAt }) => {
        const id = key.slice(kind.prefix.length);
        const [own, record] = [here.get(id), now.get(id)];
        const isErased = !own || own.labelOnly;
        const hasLived = record && !record.labelOnly && lastEditOf(record) >= updatedAt;
        return isErased && !hasLived && deletionsOf(merged, kind).has(key);
      })
      .map(({ id }) => id);
  });

/** @type {(kind: Kind, draft: Stored) => string} Moving to another step is not typing. */
const lastTypedIn = (kind, draft) =>
  Object.keys(fieldsOf(kind, draft))
    .filter((path) => path.startsWith('form.'))
    .map((path) => stampOf(draft, groupOf(kind, path)))
    .reduce(laterOf) || draft.updatedAt;

/**
 * A draft is out of date if its record has been saved or deleted since anything was typed in it.
 * @type {(journal: Journal) => Patch}
 */
function endedDrafts(journal) {
  /** @type {Record<string, string[]>} */
  const remove = {};
  for (const kind of SHARED_KINDS) {
    const drafts = recordsOf(liveJournal(journal), kind);
    if (!kind.draftOf || drafts.length === 0) continue;
    const target = kindOf(kind.draftOf);
    const saved = recordsById(journal, target);
    /** @param {Stored} draft */
    const isOver = (draft) =>
      [saved.get(draft.id), deletionsOf(journal, target).get(keyOf(target, draft))].some(
        (later) => later && later.updatedAt > lastTypedIn(kind, draft),
      );
    remove[kind.list] = drafts.filter(isOver).map(({ id }) => id);
  }
  return { remove };
}

/**
 * Joins a record that arrives to the one that only this device has of the same thing. Both devices
 * point the higher id at the lower, so they agree without a stamp.
 * @type {(journal: Journal, backup: Journal, merged: Journal) => Patch}
 */
function joins(journal, backup, merged) {
  /** @type {Record<string, Stored[]>} */
  const put = {};
  for (const kind of SHARED_KINDS) {
    const { list, identity, agree = () => true } = kind;
    if (!identity || journal[list].length === 0) continue;
    const [here, there, stored] = [journal, backup, merged].map((one) => recordsById(one, kind));
    const live = recordsOf(liveJournal(merged), kind).filter(
      (record) => identity(record) !== null && !record.joinedTo,
    );
    /** @type {Map<string | null, Stored[]>} */
    const onlyHere = new Map();
    for (const own of live) if (!there.has(own.id)) addTo(onlyHere, identity(own), own);
    put[list] = live.flatMap((record) => {
      const namesakes = here.has(record.id) ? [] : (onlyHere.get(identity(record)) ?? []);
      const at = namesakes.findIndex((own) => agree(own, record));
      if (at < 0) return [];
      const [lower, higher] = [record.id, namesakes.splice(at, 1)[0].id].sort();
      return withJoin(/** @type {Stored} */ (stored.get(higher)), lower);
    });
  }
  return { put };
}

/** @type {(record: Stored, joinedTo: string) => Stored} */
const withJoin = (record, joinedTo) => ({
  ...record,
  joinedTo,
  ...(record.stamps?.rest && { stamps: { ...record.stamps, joinedTo: '' } }),
});

/**
 * The edits in a record that gave way to a copy from format 2. That has one stamp for all its
 * fields, and may have changed none of these.
 * @type {(kind: Kind, record: Stored, next: Stored, journal: Journal) => string[]}
 */
function overruledIn(kind, record, next, journal) {
  const rest = next.stamps?.rest;
  if (!rest || !record.stamps || record.stamps.rest === rest) return [];
  return changedPaths(kind, record, next, journal).filter((path) => {
    const group = groupOf(kind, path);
    const isSettled = kind.outranks?.(group, next, record);
    return stampOf(record, group) && stampOf(next, group) === rest && !isSettled;
  });
}

/**
 * What this device loses, and what the backup loses only for want of stamps.
 * @type {(journal: Journal, backup: Journal, merged: Journal) => Journal['versions']}
 */
function earlierVersions(journal, backup, merged) {
  const own = versionsBetween(journal, merged, (...pair) => overruledIn(...pair, merged));
  const known = new Set([...journal.versions, ...own].map(contentOf));
  const theirs = RECORD_KINDS.flatMap((kind) =>
    recordsOf(backup, kind).flatMap((record) => {
      const next = record.stamps && recordsById(liveJournal(merged), kind).get(record.id);
      const paths = next ? overruledIn(kind, record, next, merged) : [];
      return paths.length > 0 ? versionOf(kind, record, fieldsOf(kind, next), paths) : [];
    }),
  );
  return [...own, ...theirs.filter((version) => !known.has(contentOf(version)))];
}

/**
 * A fresh install takes the settings. So does a journal that has lost its own.
 * @param {Journal} journal
 * @param {Contents['settings']} theirs
 */
function settingsFor(journal, theirs) {
  const own = journal.settings;
  if (!theirs || (own.ageConfirmed && countRecords(liveJournal(journal)) > 0)) return undefined;
  const settings = { ...own, ...theirs, ageConfirmed: own.ageConfirmed || theirs.ageConfirmed };
  return isSame(settings, own) ? undefined : settings;
}

/** @type {(journal: Journal, merged: Journal, settings: Patch['settings']) => Merge['patch']} */
function patchBetween(journal, merged, settings) {
  /** @type {{put: Record<string, any[]>, remove: Record<string, string[]>}} */
  const { put, remove } = { put: {}, remove: {} };
  for (const { kind, written, replaced } of differencesBetween(journal, merged)) {
    const [old, kept] = [byId(replaced), byId(written)];
    // A label that was filled in and erased again is as it was.
    const changed = written.filter((record) => !isSame(record, old.get(record.id)));
    const gone = replaced.filter(({ id }) => !kept.has(id)).map(({ id }) => id);
    // The backup's settings also say which changes it holds.
    if (changed.length > 0) {
      put[kind.list] = settings
        ? changed
        : changed.map((record) => asArrival(record, journal.settings));
    }
    if (gone.length > 0) remove[kind.list] = gone;
  }
  return { put, remove, settings };
}

/**
 * Works out what restoring would change. Two journals that restore each other end up alike.
 * @param {Journal} journal
 * @param {Pick<Contents, 'lists' | 'settings'>} contents
 * @param {JobOptions & {bringBack?: string[]}} [options] `bringBack` names items of `deletedSince`.
 * @returns {Promise<Merge>}
 */
export async function merge(journal, { lists, settings }, { signal, bringBack = [] } = {}) {
  const backup = { ...lists, settings: journal.settings };
  const { union, newerHere } = await unite(journal, backup, { signal });
  const items = deletedSince(journal, backup, union);
  const wanted = new Set(bringBack);
  const keys = items.flatMap((item) => (wanted.has(item.id) ? item.keys : []));

  /** @type {((merged: Journal) => Patch)[]} */
  const steps = [
    (merged) => broughtBack(merged, keys),
    endedDrafts,
    (merged) => erasureOf(merged, stillErased(journal, merged)),
    (merged) => joins(journal, backup, merged),
    (merged) => ({ put: { versions: earlierVersions(journal, backup, merged) } }),
  ];
  let merged = reconciled(union);
  await inSlices(steps, (step) => (merged = applyPatch(merged, step(merged))), { signal });
  return {
    onto: journal,
    merged,
    patch: patchBetween(journal, merged, settingsFor(journal, settings)),
    deletedSince: items.filter(({ id }) => !wanted.has(id)),
    newerHere,
  };
}
