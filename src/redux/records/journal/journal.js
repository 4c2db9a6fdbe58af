import { createAction } from '@reduxjs/toolkit';
import { byId, patchRecords } from '../../common/collections.js';
import { perRecord } from '../../common/memo.js';
import * as kinds from '../kinds/index.js';
import { DEFAULT_SETTINGS } from './settings.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Stored, defineKind } from '../base/defineKind.js' */
/** @import { Settings } from './settings.js' */

/** @typedef {keyof typeof kinds} ListName */
/** @typedef {{[Name in ListName]: ReturnType<(typeof kinds)[Name]['create']>[]}} Lists */
/** @typedef {Lists & {settings: Settings}} Journal Everything that is stored. */
/** @typedef {ReturnType<typeof defineKind<any>> & {list: ListName}} Kind */

export const KINDS = /** @type {Kind[]} */ (
  Object.entries(kinds).map(([list, kind]) => ({ ...kind, list }))
);

/** The kinds that a backup holds. */
export const SHARED_KINDS = KINDS.filter(({ local }) => !local);

/** The kinds that users make, without the marks of their deletion. */
export const RECORD_KINDS = SHARED_KINDS.filter(({ list }) => list !== 'deletions');

const BY_LIST = Object.fromEntries(KINDS.map((kind) => [kind.list, kind]));

/** @type {(list: string) => Kind} */
export const kindOf = (list) => BY_LIST[list];

/** @type {(journal: Lists, kind: Kind) => Stored[]} */
export const recordsOf = (journal, { list }) => journal[list];

/** @type {(records: Stored[]) => Map<string, Stored>} */
const indexed = perRecord(byId);

/** @type {(journal: Lists, kind: Kind) => ReadonlyMap<string, Stored>} */
export const recordsById = (journal, kind) => indexed(recordsOf(journal, kind));

/** @returns {Journal} */
export const emptyJournal = () => ({
  .../** @type {Lists} */ (
    /** @type {unknown} */ (Object.fromEntries(KINDS.map(({ list }) => [list, []])))
  ),
  settings: DEFAULT_SETTINGS,
});

/**
 * Whole records to add or replace, stamps and all, and ids to remove.
 * @typedef {object} Patch
 * @property {Partial<Lists>} [put]
 * @property {Partial<Record<ListName, string[]>>} [remove]
 * @property {Settings} [settings]
 */

/**
 * For a restore, an import and an Undo. An edit uses its kind's actions.
 * @type {ActionCreatorWithPayload<Patch>}
 */
export const journalPatched = createAction('journal/patched');

/** One change made of several actions. It is accepted and stored whole, or not at all. */
export const batchActions = createAction(
  'journal/batched',
  (/** @type {UnknownAction[]} */ ...actions) => ({ payload: actions }),
);

/**
 * @param {Journal} journal
 * @param {Patch} patch
 * @returns {Journal} The same object if nothing changed.
 */
export function applyPatch(journal, { put, remove, settings = journal.settings }) {
  let next = settings === journal.settings ? journal : { ...journal, settings };
  for (const { list, order } of KINDS) {
    const records = patchRecords(
      /** @type {any[]} */ (journal[list]),
      put?.[list],
      remove?.[list],
      order,
    );
    if (records !== journal[list]) next = { ...next, [list]: records };
  }
  return next;
}

/** @param {Lists} lists */
export const countRecords = (lists) =>
  RECORD_KINDS.reduce((sum, { list }) => sum + lists[list].length, 0);

/**
 * The names of the photos that the records refer to.
 * @param {Partial<Lists>} lists
 */
export function photosIn(lists) {
  /** @type {Set<string>} */
  const names = new Set();
  for (const { list, photoOf } of KINDS) {
    for (const record of (photoOf && lists[list]) ?? []) {
      const name = photoOf?.(record);
      if (name) names.add(name);
    }
  }
  return names;
}

/**
 * Shows two records of one thing as one, under the id of the one that is kept, with all that links
 * to either. The kind needs an `identity`. `gains` is what the kept one takes from the other.
 */
export const recordsJoined = createAction(
  'journal/joined',
  /** @type {(kind: {edited: (id: string, fields: any) => UnknownAction},
   *   ids: [duplicate: string, kept: string], gains?: object) => {payload: UnknownAction}} */
  (kind, [duplicate, kept], gains = {}) => ({
    payload: batchActions(kind.edited(kept, gains), kind.edited(duplicate, { joinedTo: kept })),
  }),
);
