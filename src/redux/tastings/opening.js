import { today } from '../common/dates.js';
import { findRecord } from '../common/records.js';
import { selectFlight } from '../flights/selectors.js';
import { selectUnit } from '../settings/slice.js';
import { nameKey } from './drams.js';
import { blankTastingForm, linksOf, tastingToForm } from './form.js';
import { selectTasting, selectUnfinishedNotes } from './selectors.js';

/** @import { State } from '../store.js' */
/** @import { UnfinishedNote } from '../unfinishedNotes/kind.js' */
/** @import { NoteLinks } from './form.js' */

/**
 * What a form starts from. `pristine` is the form with nothing to lose: a blank one, the stored
 * tasting or, for a blind glass, the note as it was last kept.
 * @param {State} state
 * @param {NoteLinks} links
 */
export function startingPoint(state, links) {
  const original = selectTasting(state, links.id);
  const unfinished = findRecord(state.journal.unfinishedNotes, links.id);
  const kept = links.glass ? unfinished : undefined;
  const flightDay = selectFlight(state, links.flightId)?.date;
  const pristine = original
    ? tastingToForm(original, selectUnit(state))
    : (kept?.form ?? {
        ...blankTastingForm(),
        ...(flightDay && flightDay < today() && { date: flightDay }),
      });
  return { original, unfinished, kept, pristine };
}

/** @type {(note: UnfinishedNote, links: NoteLinks) => boolean} */
const isOfSameDram = (note, links) =>
  note.newDram
    ? nameKey(note.bottleNameSnapshot) === nameKey(links.bottleNameSnapshot)
    : note.pourId !== null && note.pourId === links.pourId;

/**
 * Which note a form opens. A pour has one note, so that is taken up without a question; any other
 * unfinished note of the same dram is `earlier`, for the user to choose.
 * @param {State} state
 * @param {NoteLinks} links
 * @returns {{links: NoteLinks, earlier?: UnfinishedNote}}
 */
export function opening(state, links) {
  const unfinished = selectUnfinishedNotes(state);
  if (links.glass || findRecord(unfinished, links.id) || selectTasting(state, links.id)) {
    return { links };
  }
  const notes = unfinished.filter(
    (note) => isOfSameDram(note, links) && !selectTasting(state, note.id),
  );
  if (!links.flightId) return { links, earlier: notes[0] };
  const ofPour = notes.find(({ flightId }) => flightId === links.flightId);
  return ofPour
    ? { links: linksOf(ofPour) }
    : { links, earlier: notes.find(({ flightId }) => !flightId) };
}
