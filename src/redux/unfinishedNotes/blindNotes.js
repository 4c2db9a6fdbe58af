import { linkTo, NO_BOTTLE } from '../bottles/link.js';
import { newId } from '../common/records.js';
import { formToTasting, isComplete, linksOf } from '../tastings/form.js';
import { tastingAdded } from '../tastings/kind.js';
import { unfinishedNotes } from './kind.js';

/** @import { State } from '../store.js' */
/** @import { NoteLinks } from '../tastings/form.js' */
/** @import { UnfinishedNote } from './kind.js' */

/**
 * The note on one glass of a blind round, if it has been begun.
 * @type {(state: State, flightId: string, letter: string) => UnfinishedNote | undefined}
 */
export const selectBlindNote = (state, flightId, letter) =>
  state.journal.unfinishedNotes.find((note) => note.flightId === flightId && note.glass === letter);

/**
 * What the tasting form needs to open that note, or to begin it.
 * @type {(state: State, flightId: string, letter: string) => NoteLinks}
 */
export const blindNoteLinks = (state, flightId, letter) =>
  linksOf(
    selectBlindNote(state, flightId, letter) ?? {
      id: newId(),
      ...NO_BOTTLE,
      flightId,
      glass: letter,
    },
  );

/**
 * The action that gives a blind note its bottle. A rated note becomes a tasting marked blind, and
 * any other an ordinary unfinished note.
 * @param {UnfinishedNote} note
 * @param {{id: string, name: string, deleted?: boolean}} bottle
 */
export function finishedNote({ id, flightId, form }, bottle) {
  const link = { ...linkTo(bottle), ...(bottle.deleted && { bottleId: null }) };
  return isComplete(form)
    ? tastingAdded({ id, ...link, flightId, ...formToTasting(form), blind: true })
    : unfinishedNotes.edited(id, { ...link, glass: null });
}
