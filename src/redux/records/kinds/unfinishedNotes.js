import { changeRecords, findRecord } from '../../common/collections.js';
import { today } from '../../common/dates.js';
import { isFlag, isLineOrNull, isNote } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { MEASURES } from '../../common/volume.js';
import { defineKind } from '../base/defineKind.js';
import { resultOfGlass } from '../round/round.js';
import {
  BOTTLE_LINK_FIELDS,
  hasBottleLink,
  linkTo,
  NO_BOTTLE,
  withLastNames,
} from './bottleLink.js';
import { hasImpressions, TASTING_WORDS, WHEEL_AXES } from './tastings.js';

/** @import { NoteLinks, TastingForm } from '../../features/tastings/form.js' */
/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

/** @returns {TastingForm} */
export const blankTastingForm = () => ({
  date: today(),
  color: '',
  nose: '',
  palate: '',
  finish: '',
  comment: '',
  place: '',
  wheel: WHEEL_AXES.map(() => 0),
  glassware: null,
  water: '',
  waterMeasure: 'drops',
  rating: '',
  photoName: null,
});

/**
 * A tasting form as typed, kept until it is saved or discarded. It has the id of its tasting, so it
 * is an edit if that tasting exists. It is `blind` if it had a rating when its glass was revealed.
 * @typedef {Stored & NoteLinks & {form: TastingForm, step: number, blind: boolean}} UnfinishedNote
 */

/** @param {any} form */
const isForm = (form) =>
  hasImpressions(form) &&
  [form.date, form.color, form.place, form.water, form.rating].every(isNote) &&
  MEASURES.includes(form.waterMeasure);

/**
 * Gives the note on a glass its bottle once the round is revealed, here or on another device. That
 * is no edit by the user, so nothing is stamped.
 * @type {(notes: UnfinishedNote[], journal: {flights: import('./flights.js').Flight[]}) => UnfinishedNote[]}
 */
function withRevealedBottles(notes, { flights }) {
  /** @param {UnfinishedNote} note */
  const truthOf = ({ glass, flightId }) =>
    glass ? resultOfGlass(findRecord(flights, flightId), glass)?.truth : undefined;
  return changeRecords(
    notes,
    (note) => truthOf(note) !== undefined,
    (note) => ({
      ...note,
      ...linkTo(truthOf(note) ?? { id: '', name: '' }),
      glass: null,
      blind: note.form.rating.trim() !== '',
    }),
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
      blind: false,
      step: 0,
      form: blankTastingForm(),
    },
    hasShape: (note) =>
      hasBottleLink(note) &&
      isLineOrNull(note.flightId) &&
      isLineOrNull(note.glass) &&
      isFlag(note.newDram) &&
      isFlag(note.blind) &&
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
      bottle: [...BOTTLE_LINK_FIELDS, 'glass', 'newDram', 'blind'],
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
