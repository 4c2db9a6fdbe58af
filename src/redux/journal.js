import { createAction } from '@reduxjs/toolkit';
import { patchRecords } from './common/records.js';
import * as kinds from './kinds.js';
import { DEFAULT_SETTINGS, settingsReducer } from './settings/slice.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { defineKind } from './common/defineKind.js' */
/** @import { Settings } from './settings/slice.js' */

/** @typedef {keyof typeof kinds} ListName */
/** @typedef {{[Name in ListName]: ReturnType<(typeof kinds)[Name]['reducer']>}} Lists */
/** @typedef {Lists & {settings: Settings}} Journal Everything that is stored. */
/** @typedef {ReturnType<typeof defineKind<any>> & {list: ListName}} Kind */

export const KINDS = /** @type {Kind[]} */ (
  Object.entries(kinds).map(([list, kind]) => ({ ...kind, list }))
);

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
export const together = createAction(
  'journal/together',
  (/** @type {UnknownAction[]} */ ...actions) => ({ payload: actions }),
);

/**
 * @param {Journal} journal
 * @param {(kind: Kind, records: any[]) => any[]} change
 * @param {Settings} settings
 * @returns {Journal} The same object if nothing changed.
 */
function changeLists(journal, change, settings) {
  let next = settings === journal.settings ? journal : { ...journal, settings };
  for (const kind of KINDS) {
    const records = change(kind, journal[kind.list]);
    if (records !== journal[kind.list]) next = { ...next, [kind.list]: records };
  }
  return next;
}

/** @type {(journal: Journal | undefined, action: UnknownAction) => Journal} */
export function journalReducer(journal = emptyJournal(), action) {
  if (together.match(action)) return action.payload.reduce(journalReducer, journal);
  if (journalPatched.match(action)) {
    const { put, remove, settings = journal.settings } = action.payload;
    return changeLists(
      journal,
      ({ list, order }, records) => patchRecords(records, put?.[list], remove?.[list], order),
      settings,
    );
  }
  return changeLists(
    journal,
    ({ reducer }, records) => reducer(records, action, journal),
    settingsReducer(journal.settings, action),
  );
}
