import { createAction } from '@reduxjs/toolkit';
import { putRecord, removeRecords } from '../common/records.js';
import { compareText } from '../common/text.js';
import { NOTE_LIMIT } from '../input/fields.js';
import { withoutDeadLinks } from './links.js';
import { tastingDeleted, tastingSaved } from './slice.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Subject, TastingForm } from './form.js' */

/**
 * An open tasting form, kept in case the app is killed. It has the id of its tasting.
 * @typedef {Subject & {form: TastingForm, step: number}} Draft
 */

/** @type {ActionCreatorWithPayload<Draft>} */
export const draftChanged = createAction('drafts/changed');

/** @type {ActionCreatorWithPayload<string>} */
export const draftDiscarded = createAction('drafts/discarded');

/** @type {(a: Draft, b: Draft) => number} */
export const latestFirst = (a, b) => compareText(b.id, a.id);

/**
 * A huge paste could make a row too large for Android to read back. The form refuses such text,
 * and the draft stays as it was before.
 * @param {Draft} draft
 */
const isStorable = ({ form }) =>
  Object.values(form).every((value) => typeof value !== 'string' || value.length <= 2 * NOTE_LIMIT);

/**
 * @param {Draft[] | undefined} drafts
 * @param {UnknownAction} action
 */
export function draftsReducer(drafts = [], action) {
  if (draftChanged.match(action) && isStorable(action.payload)) {
    return putRecord(drafts, action.payload, latestFirst);
  }
  if (draftDiscarded.match(action) || tastingDeleted.match(action)) {
    return removeRecords(drafts, ({ id }) => id === action.payload);
  }
  if (tastingSaved.match(action)) {
    return removeRecords(drafts, ({ id }) => id === action.payload.id);
  }
  return withoutDeadLinks(drafts, action);
}
