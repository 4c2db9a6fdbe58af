import { createAction } from '@reduxjs/toolkit';
import { putRecord, removeRecords } from '../common/records.js';
import { compareText } from '../common/text.js';
import { NOTE_LIMIT } from '../input/fields.js';
import { withoutDeadLinks } from '../tastings/links.js';
import { tastingDeleted, tastingSaved } from '../tastings/kind.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { NoteLinks, TastingForm } from '../tastings/form.js' */

/**
 * An open tasting form, kept in case the app is killed. It has the id of its tasting.
 * @typedef {NoteLinks & {form: TastingForm, step: number}} UnfinishedNote
 */

/** @type {ActionCreatorWithPayload<UnfinishedNote>} */
export const unfinishedNoteKept = createAction('drafts/changed');

/** @type {ActionCreatorWithPayload<string>} */
export const unfinishedNoteDiscarded = createAction('drafts/discarded');

/** @type {(a: UnfinishedNote, b: UnfinishedNote) => number} */
export const latestFirst = (a, b) => compareText(b.id, a.id);

/**
 * A huge paste could make a row too large for Android to read back. The form refuses such text,
 * and the unfinished stays as it was before.
 * @param {UnfinishedNote} unfinished
 */
const isStorable = ({ form }) =>
  Object.values(form).every((value) => typeof value !== 'string' || value.length <= 2 * NOTE_LIMIT);

/**
 * @param {UnfinishedNote[] | undefined} unfinishedNotes
 * @param {UnknownAction} action
 */
export function draftsReducer(unfinishedNotes = [], action) {
  if (unfinishedNoteKept.match(action) && isStorable(action.payload)) {
    return putRecord(unfinishedNotes, action.payload, latestFirst);
  }
  if (unfinishedNoteDiscarded.match(action) || tastingDeleted.match(action)) {
    return removeRecords(unfinishedNotes, ({ id }) => id === action.payload);
  }
  if (tastingSaved.match(action)) {
    return removeRecords(unfinishedNotes, ({ id }) => id === action.payload.id);
  }
  return withoutDeadLinks(unfinishedNotes, action);
}
