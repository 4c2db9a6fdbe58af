import { resultOfGlass } from '../blind/round.js';
import {
  BOTTLE_LINK_FIELDS,
  hasBottleLink,
  linkTo,
  NO_BOTTLE,
  withLastNames,
} from '../bottles/link.js';
import { changeRecords, findRecord } from '../common/records.js';
import { isFlag, isLineOrNull, isNote } from '../common/shapes.js';
import { compareText } from '../common/text.js';
import { MEASURES } from '../common/volume.js';
import { defineKind } from '../records/defineKind.js';
import { blankTastingForm } from '../tastings/form.js';
import { hasImpressions, TASTING_WORDS } from '../tastings/kind.js';

/** @import { KindDefinition, Stored } from '../records/defineKind.js' */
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

/**
 * Gives the note on a glass its bottle once the round is revealed, here or on another device. That
 * is no edit by the user, so nothing is stamped.
 * @type {(notes: UnfinishedNote[], journal: {flights: import('../flights/kind.js').Flight[]}) => UnfinishedNote[]}
 */
function withRevealedBottles(notes, { flights }) {
  /** @param {UnfinishedNote} note */
  const truthOf = ({ glass, flightId }) =>
    glass ? resultOfGlass(findRecord(flights, flightId), glass)?.truth : undefined;
  return changeRecords(
    notes,
    (note) => truthOf(note) !== undefined,
    (note) => ({ ...note, ...linkTo(truthOf(note) ?? { id: '', name: '' }), glass: null }),
  );
}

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
    draftOf: 'tastings',
    links: {
      bottleId: { to: 'bottles' },
      // Without its round, nothing can tell what was in a blind glass.
      flightId: { to: 'flights', isPart: ({ glass }) => glass !== null },
    },
    groups: {
      bottle: [...BOTTLE_LINK_FIELDS, 'glass', 'newDram'],
      'form.water': ['form.water', 'form.waterMeasure'],
    },
    words: TASTING_WORDS.map((field) => `form.${field}`),
    derive: withLastNames(),
    reconcile: withRevealedBottles,
  }),
);

/**
 * Only what differs from `pristine` counts as typed, so a merge can tell it from what was left alone.
 * @param {Partial<UnfinishedNote> & {id: string}} note
 * @param {TastingForm} [pristine]
 */
export const unfinishedNoteKept = (note, pristine = blankTastingForm()) =>
  unfinishedNotes.added(note, { base: { ...note, form: pristine } });

export const unfinishedNoteDiscarded = unfinishedNotes.deleted;
