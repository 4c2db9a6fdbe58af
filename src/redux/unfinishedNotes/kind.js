import { afterBottleDeleted, hasBottleLink, NO_BOTTLE } from '../bottles/link.js';
import { defineKind } from '../common/defineKind.js';
import { findRecord, removeRecords } from '../common/records.js';
import { isFlag, isLineOrNull, isNote } from '../common/shapes.js';
import { compareText } from '../common/text.js';
import { MEASURES } from '../common/volume.js';
import { afterFlightDeleted, flightDeleted } from '../flights/kind.js';
import { blankTastingForm } from '../tastings/form.js';
import { hasImpressions, tastingAdded, tastingDeleted, tastingEdited } from '../tastings/kind.js';

/** @import { KindDefinition, Stored } from '../common/defineKind.js' */
/** @import { NoteLinks, TastingForm } from '../tastings/form.js' */

/**
 * A tasting form as typed, kept until it is saved or discarded. It has the id of its tasting, so it
 * is an edit if that tasting exists.
 * @typedef {Stored & NoteLinks & {form: TastingForm, step: number}} UnfinishedNote
 */

/** @param {any} form */
const isForm = (form) =>
  hasImpressions(form) &&
  [form.date, form.color, form.place, form.water, form.rating].every(isNote) &&
  MEASURES.includes(form.waterMeasure);

export const unfinishedNotes = defineKind(
  /** @type {KindDefinition<UnfinishedNote>} */ ({
    prefix: 'draft:',
    noun: 'unfinished note',
    defaults: {
      ...NO_BOTTLE,
      flightId: null,
      glass: null,
      newDram: false,
      step: 0,
      form: blankTastingForm(),
    },
    hasShape: (note) =>
      hasBottleLink(note) &&
      isLineOrNull(note.flightId) &&
      isLineOrNull(note.glass) &&
      isFlag(note.newDram) &&
      Number.isInteger(note.step) &&
      note.step >= 0 &&
      isForm(note.form),
    order: (a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(b.id, a.id),
    photoOf: (note) => note.form.photoName,
    answer(notes, action, journal) {
      if (tastingAdded.match(action) || tastingEdited.match(action)) {
        return removeRecords(notes, ({ id }) => id === action.payload.id);
      }
      if (tastingDeleted.match(action)) {
        return removeRecords(notes, ({ id }) => id === action.payload);
      }
      if (flightDeleted.match(action)) {
        // Without its round, nothing can tell what was in a blind glass.
        const rest = removeRecords(
          notes,
          (note) => !!note.glass && note.flightId === action.payload,
        );
        return afterFlightDeleted(rest, action);
      }
      // An edit goes with its tasting, which it would otherwise bring back.
      return afterBottleDeleted(notes, action, ({ id }) => !!findRecord(journal.tastings, id));
    },
  }),
);

export const { added: unfinishedNoteKept, deleted: unfinishedNoteDiscarded } = unfinishedNotes;
