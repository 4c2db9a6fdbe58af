import { findRecord, newId } from '../../common/collections.js';
import { listWords, plural } from '../../common/text.js';
import { saveChange } from '../../device/storage/save.js';
import { batchActions } from '../../records/journal/journal.js';
import { selectJournal } from '../../records/journal/visible.js';
import { linkTo } from '../../records/kinds/bottleLink.js';
import { tastingAdded, tastingEdited } from '../../records/kinds/tastings.js';
import { selectBottle, selectBottles } from '../../records/selectors/bottles.js';
import { selectUnfinishedNotes } from '../../records/selectors/tastings.js';
import { findTwin } from '../../whisky/twins.js';
import { selectHasLoosePour } from '../cellar/pouring.js';
import { dramAdded } from './drams.js';
import { formToTasting, isComplete, linksOf, tastingChanges } from './form.js';
import { selectGlasses } from './glasses.js';
import { couldHavePoured } from './level.js';
import { selectNoteStart } from './opening.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { UnfinishedNote } from '../../records/kinds/unfinishedNotes.js' */
/** @import { State, Thunk } from '../../store.js' */
/** @import { NoteLinks, TastingForm } from './form.js' */

/** @typedef {{links: NoteLinks, form: TastingForm, start: ReturnType<typeof selectNoteStart>}} FilledForm */

/** @type {(state: State, filled: FilledForm) => UnknownAction} */
function noteSaved(state, { links: { glass, newDram, ...links }, form, start }) {
  if (start.original) return tastingEdited(links.id, tastingChanges(start.pristine, form));
  const fields = { ...links, ...formToTasting(form), blind: Boolean(start.unfinished?.blind) };
  const shared = { isResumed: Boolean(start.unfinished) };
  if (!newDram) return tastingAdded(fields, shared);

  // While the note lay unfinished, its dram may have been added.
  const name = links.bottleNameSnapshot;
  const known = selectBottle(state, links.bottleId) ?? findTwin(selectBottles(state), { name });
  if (known) return tastingAdded({ ...fields, ...linkTo(known) }, shared);
  const dram = { id: links.bottleId ?? newId(), name };
  return batchActions(dramAdded(dram), tastingAdded({ ...fields, ...linkTo(dram) }, shared));
}

/**
 * An unfinished note as its form would hand it over, if it can be saved as it stands.
 * @type {(state: State, note: UnfinishedNote) => FilledForm | undefined}
 */
function completeForm(state, note) {
  const start = selectNoteStart(state, note);
  const { form } = start.unfinished ?? note;
  return isComplete(form, start.original) ? { links: linksOf(note), form, start } : undefined;
}

/**
 * Saves each of a flight's new notes that was rated and kept for later.
 * @type {(state: State, flightId: string) => UnknownAction[]}
 */
export const keptNotesSaved = (state, flightId) =>
  selectUnfinishedNotes(state).flatMap((note) => {
    const filled = note.flightId === flightId && completeForm(state, note);
    return filled && !filled.start.original ? noteSaved(state, filled) : [];
  });

/**
 * What Save does: one change that stores the open note if it is rated, and every other rated glass
 * of its flight. Null if nothing has a rating.
 * @param {State} state
 * @param {FilledForm} open One without an error, though its rating may be missing.
 */
export function planSave(state, open) {
  const isRated = open.form.rating.trim() !== '';
  const ready = isRated ? [open] : [];
  const left = [];
  for (const { label, links, isOpen, isSaved } of selectGlasses(state, open.links)) {
    if (isOpen ? isRated : isSaved) continue;
    const note = isOpen ? undefined : findRecord(selectJournal(state).unfinishedNotes, links.id);
    const filled = note && completeForm(state, note);
    if (filled) ready.push(filled);
    else left.push(label);
  }
  if (ready.length === 0) return null;

  const done = `${ready.length === 1 ? 'Tasting' : plural(ready.length, 'tasting')} saved`;
  const rest = `Still to finish: ${left.length === 1 ? 'glass' : 'glasses'} ${listWords(left)}.`;
  return {
    action: batchActions(...ready.map((filled) => noteSaved(state, filled))),
    confirmation: left.length ? `${done}. ${rest}` : done,
  };
}

/**
 * The outcome of a tap on Save.
 * @typedef {object} SavedNotes
 * @property {string} confirmation
 * @property {Promise<boolean>} stored
 * @property {boolean} offersLevel A new note lowers its bottle's level, unless a flight does that
 *   for all its bottles when it is done, or its dram was poured beforehand.
 */

/** @type {(open: FilledForm) => Thunk<SavedNotes | null>} Null, with nothing stored, if nothing has a rating. */
export const saveNotes = (open) => (dispatch, getState) => {
  const change = planSave(getState(), open);
  if (!change) return null;
  const bottle = selectBottle(getState(), open.links.bottleId);
  const { date } = open.form;
  const isPourable =
    bottle !== undefined &&
    couldHavePoured(bottle, date) &&
    !selectHasLoosePour(getState(), bottle.id, date);
  const offersLevel = isPourable && !open.start.original && !open.links.flightId;
  return {
    confirmation: change.confirmation,
    offersLevel,
    stored: dispatch(saveChange(change.action)),
  };
};
