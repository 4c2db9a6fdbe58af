import { createAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { FORMAT_KEY, SET_ASIDE_PREFIX } from './format.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { State } from '../../store.js' */

/**
 * How loading and saving are going.
 * @typedef {object} StorageStatus
 * @property {'loading' | 'elsewhere' | 'ready' | 'failed' | 'newer'} phase `elsewhere`: another
 *   window holds the journal.
 * @property {string} loadError Why the journal did not load, or was not handed over.
 * @property {Journal | null} stored The journal as last confirmed on disk.
 * @property {Record<string, string>} damaged Unreadable values by key, those set aside included.
 * @property {number} unreadable How many records were left out, until the user has read the notice.
 * @property {boolean} startedEmpty Whether the database had no entry at all at launch.
 * @property {number} saveShare How far a large save has come, from 0 to 1.
 * @property {string | null} saveError
 * @property {boolean} cleared Whether the store was emptied under the open journal.
 * @property {{noun: string} | null} refused The last change that would not have been readable.
 */

/** @type {StorageStatus} */
const LOADING = {
  phase: 'loading',
  loadError: '',
  stored: null,
  damaged: {},
  unreadable: 0,
  startedEmpty: false,
  saveShare: 0,
  saveError: null,
  cleared: false,
  refused: null,
};

/** @typedef {Pick<StorageStatus, 'stored' | 'damaged'>} OnDisk */

export const loadStarted = createAction('storage/loadStarted');
/** @type {ActionCreatorWithPayload<string>} With why it was not handed over, if it was asked. */
export const heldElsewhere = createAction('storage/heldElsewhere');
/** @type {ActionCreatorWithPayload<{cause: string, newer: boolean}>} */
export const loadFailed = createAction('storage/loadFailed');
/** @type {ActionCreatorWithPayload<OnDisk & {empty: boolean}>} */
export const loadSucceeded = createAction('storage/loadSucceeded');
/** @type {ActionCreatorWithPayload<number>} */
export const saveAdvanced = createAction('storage/saveAdvanced');
/** @type {ActionCreatorWithPayload<{cause: string, cleared: boolean}>} */
export const saveFailed = createAction('storage/saveFailed');
/** @type {ActionCreatorWithPayload<OnDisk>} */
export const saveSucceeded = createAction('storage/saveSucceeded');
export const unreadableNoticeRead = createAction('storage/unreadableNoticeRead');
export const refusalRead = createAction('storage/refusalRead');

/**
 * The keys of the records that are missing from the journal because they are damaged.
 * @param {StorageStatus['damaged']} damaged
 */
export const keysLeftOut = (damaged) =>
  Object.keys(damaged).filter((key) => key !== FORMAT_KEY && !key.startsWith(SET_ASIDE_PREFIX));

/**
 * Plain, since Immer would walk the whole stored journal.
 * @param {StorageStatus | undefined} status
 * @param {UnknownAction} action
 * @returns {StorageStatus}
 */
export function storageReducer(status = LOADING, action) {
  if (loadStarted.match(action)) return LOADING;
  if (heldElsewhere.match(action)) {
    return { ...status, phase: 'elsewhere', loadError: action.payload };
  }
  if (loadFailed.match(action)) {
    const { newer, cause } = action.payload;
    return { ...status, phase: newer ? 'newer' : 'failed', loadError: cause };
  }
  if (loadSucceeded.match(action)) {
    const { stored, damaged, empty } = action.payload;
    const unreadable = keysLeftOut(damaged).length;
    return { ...status, stored, damaged, unreadable, startedEmpty: empty };
  }
  if (action.type === REHYDRATE) return { ...status, phase: 'ready' };
  if (saveAdvanced.match(action)) return { ...status, saveShare: action.payload };
  if (saveFailed.match(action)) {
    const { cause, cleared } = action.payload;
    return { ...status, saveShare: 0, saveError: cause, cleared };
  }
  if (saveSucceeded.match(action)) {
    return { ...status, ...action.payload, saveShare: 0, saveError: null, cleared: false };
  }
  if (unreadableNoticeRead.match(action)) return { ...status, unreadable: 0 };
  if (refusalRead.match(action)) return { ...status, refused: null };
  return status;
}

/** @param {State} state */
export const selectStorage = (state) => state.storage;

/**
 * Whether all that the user sees is on disk.
 * @param {State} state
 */
export const selectIsSaved = ({ journal, storage }) =>
  storage.stored === journal && storage.saveError === null;
