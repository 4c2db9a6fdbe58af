import { findRecord, isSame } from '../../common/collections.js';
import { today } from '../../common/dates.js';
import { groupOf, stampOf, UNEDITED } from '../../records/base/stamps.js';
import { kindOf } from '../../records/journal/journal.js';
import { selectUnit } from '../../records/journal/settings.js';
import { selectJournal } from '../../records/journal/visible.js';
import { blankTastingForm } from '../../records/kinds/unfinishedNotes.js';
import { selectTasting, selectUnfinishedNotes } from '../../records/selectors/tastings.js';
import { areTwins } from '../../whisky/twins.js';
import { selectFlight } from '../flights/selectors.js';
import { linksOf, tastingToForm } from './form.js';

/** @import { UnfinishedNote } from '../../records/kinds/unfinishedNotes.js' */
/** @import { State } from '../../store.js' */
/** @import { NoteLinks, TastingForm } from './form.js' */

/**
 * An unfinished edit on top of its tasting as that is now. Another device may have saved it since
 * the edit began, and Save must not take that back.
 * @type {(note: UnfinishedNote, tasting: import('../../records/kinds/tastings.js').Tasting, saved: TastingForm) => UnfinishedNote}
 */
function rebased(note, tasting, saved) {
  const blank = blankTastingForm();
  const fields = /** @type {(keyof TastingForm)[]} */ (Object.keys(saved));
  const typedAt = (/** @type {string} */ field) =>
    stampOf(note, groupOf(kindOf('unfinishedNotes'), `form.${field}`));
  // An edit that was brought back, or is from format 2, may have no later stamp to go by.
  const since = fields.some((field) => typedAt(field) > tasting.updatedAt)
    ? tasting.updatedAt
    : UNEDITED;
  const typed = fields.filter(
    (field) => typedAt(field) > (isSame(saved[field], blank[field]) ? UNEDITED : since),
  );
  return {
    ...note,
    form: { ...saved, ...Object.fromEntries(typed.map((field) => [field, note.form[field]])) },
  };
}

/**
 * What a form starts from. `pristine` is the form with nothing to lose: a blank one, the stored
 * tasting or, for a blind glass, the note as it was last kept.
 * @param {State} state
 * @param {NoteLinks} links
 */
export function selectNoteStart(state, links) {
  const original = selectTasting(state, links.id);
  const note = findRecord(selectJournal(state).unfinishedNotes, links.id);
  const kept = links.glass ? note : undefined;
  const flightDay = selectFlight(state, links.flightId)?.date;
  const pristine = original
    ? tastingToForm(original, selectUnit(state))
    : (kept?.form ?? {
        ...blankTastingForm(),
        ...(flightDay && flightDay < today() && { date: flightDay }),
      });
  let unfinished = note;
  if (note && original) unfinished = rebased(note, original, pristine);
  // A note that is taken into a flight is of that evening, whenever it was begun.
  else if (note && links.flightId && links.flightId !== note.flightId) {
    unfinished = { ...note, form: { ...note.form, date: pristine.date } };
  }
  return { original, unfinished, kept, pristine };
}

/** @type {(note: UnfinishedNote, links: NoteLinks) => boolean} */
const isOfSameDram = (note, links) =>
  note.newDram
    ? areTwins({ name: note.bottleNameSnapshot }, { name: links.bottleNameSnapshot })
    : note.bottleId !== null && note.bottleId === links.bottleId;

/**
 * Which note a form opens. A pour has one note, so that is taken up without a question; any other
 * unfinished note of the same dram is `earlier`, for the user to choose.
 * @param {State} state
 * @param {NoteLinks} given
 * @returns {{links: NoteLinks, earlier?: UnfinishedNote}}
 */
export function selectNoteToOpen(state, given) {
  // A note whose flight has been deleted is an ordinary one.
  const links = selectFlight(state, given.flightId) ? given : { ...given, flightId: null };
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
    : { links, earlier: notes.find(({ flightId }) => !selectFlight(state, flightId)) };
}
