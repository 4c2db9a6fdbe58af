import { selectJournal } from '../../records/journal/visible.js';
import { linkTo, NO_BOTTLE } from '../../records/kinds/bottleLink.js';
import { tastingAdded } from '../../records/kinds/tastings.js';
import { formToTasting, isComplete, linksOf } from './form.js';

/** @import { UnfinishedNote } from '../../records/kinds/unfinishedNotes.js' */
/** @import { State } from '../../store.js' */
/** @import { NoteLinks } from './form.js' */

/**
 * The note on one glass of a blind round, if it has been begun.
 * @type {(state: State, flightId: string, letter: string) => UnfinishedNote | undefined}
 */
export const selectBlindNote = (state, flightId, letter) =>
  selectJournal(state).unfinishedNotes.find(
    (note) => note.flightId === flightId && note.glass === letter,
  );

/** @type {(state: State, flightId: string | null) => boolean} */
export const selectHasBlindNotes = (state, flightId) =>
  selectJournal(state).unfinishedNotes.some((note) => note.glass && note.flightId === flightId);

/**
 * What the tasting form needs to open that note, or to begin it.
 * @type {(state: State, flightId: string, letter: string) => NoteLinks}
 */
export const blindNoteLinks = (state, flightId, letter) =>
  linksOf(
    selectBlindNote(state, flightId, letter) ?? {
      // The same on every device, so that a glass has one note.
      id: `${flightId}-${letter}`,
      ...NO_BOTTLE,
      flightId,
      glass: letter,
    },
  );

/**
 * At the reveal, a rated note becomes a tasting marked blind. Any other stays unfinished.
 * @param {UnfinishedNote} note
 * @param {{id: string, name: string}} bottle
 */
export const blindNoteSaved = ({ id, flightId, form }, bottle) =>
  isComplete(form)
    ? [
        tastingAdded(
          { id, ...linkTo(bottle), flightId, ...formToTasting(form), blind: true },
          { isResumed: true },
        ),
      ]
    : [];
