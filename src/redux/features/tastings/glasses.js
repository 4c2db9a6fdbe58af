import { linkTo } from '../../records/kinds/bottleLink.js';
import { glassLabel } from '../../records/round/round.js';
import { selectUnfinishedNotes } from '../../records/selectors/tastings.js';
import { lettersOf } from '../../whisky/flights.js';
import { tastingOfPour } from '../flights/flight.js';
import { selectFlight, selectFlightTastings, selectPoured } from '../flights/selectors.js';
import { nameOf } from '../planner/pour.js';
import { blindNoteLinks, selectBlindNote } from './blindNotes.js';
import { linksOf, readRating } from './form.js';

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { UnfinishedNote } from '../../records/kinds/unfinishedNotes.js' */
/** @import { State } from '../../store.js' */
/** @import { NoteLinks } from './form.js' */

/**
 * One of the glasses between which the tasting form can move.
 * @typedef {object} Glass
 * @property {string} label Its number, or its letter in a blind round.
 * @property {string | null} name Null in a blind round.
 * @property {number | null} rating
 * @property {boolean} isOpen The form is on this glass.
 * @property {boolean} isSaved
 * @property {Omit<NoteLinks, 'id'> & {id: string | null}} links Without an id until its note is begun.
 */

/** @param {UnfinishedNote | undefined} note */
const ratingIn = (note) => readRating(note?.form.rating ?? '').value ?? null;

/** @type {(state: State, flight: Flight, open: NoteLinks) => Glass[]} */
const letteredGlasses = (state, flight, open) =>
  lettersOf(flight.size).map((label) => {
    const note = selectBlindNote(state, flight.id, label);
    return {
      label,
      name: null,
      rating: ratingIn(note),
      isOpen: label === open.glass,
      isSaved: false,
      links: { ...blindNoteLinks(state, flight.id, label), id: note?.id ?? null },
    };
  });

/** @type {(state: State, flight: Flight, open: NoteLinks) => Glass[]} */
function namedGlasses(state, flight, open) {
  const tastings = selectFlightTastings(state, flight.id);
  const notes = selectUnfinishedNotes(state).filter(({ flightId }) => flightId === flight.id);
  return selectPoured(state, flight).flatMap((pour, at) => {
    const latest = tastingOfPour(tastings, pour);
    const isOpen = pour.id === open.bottleId || latest?.id === open.id;
    const note = notes.find(({ id, bottleId }) =>
      isOpen ? id === open.id : bottleId === pour.id || id === latest?.id,
    );
    const tasting = isOpen ? tastings.find(({ id }) => id === open.id) : latest;
    const begun = note ?? tasting;
    if (pour.deleted && !begun && !isOpen) return [];
    return {
      label: glassLabel(flight, at),
      name: nameOf(pour),
      rating: note ? ratingIn(note) : (tasting?.rating ?? null),
      isOpen,
      isSaved: Boolean(tasting) && !note,
      links: begun
        ? linksOf(begun)
        : { id: null, ...linkTo(pour), flightId: flight.id, glass: null, newDram: false },
    };
  });
}

/**
 * The glasses of a note's flight, in pour order. None if it has no flight, or has left its lineup.
 * @type {(state: State, open: NoteLinks) => Glass[]}
 */
export function selectGlasses(state, open) {
  const flight = selectFlight(state, open.flightId);
  if (!flight) return [];
  const glasses = (open.glass ? letteredGlasses : namedGlasses)(state, flight, open);
  return glasses.some(({ isOpen }) => isOpen) ? glasses : [];
}
