import { newId } from '../../common/collections.js';
import { lineProblem } from '../../common/input/fields.js';
import { readNumber } from '../../common/input/numbers.js';
import { compareText } from '../../common/text.js';
import { selectJournal } from '../../records/journal/visible.js';
import { FLIGHT_LIMITS, flightEdited } from '../../records/kinds/flights.js';
import { findPerson, people } from '../../records/kinds/people.js';
import { selectGuests } from '../../records/selectors/people.js';

// Who comes to an evening. The owner is one of its people, and has no name.

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Person } from '../../records/kinds/people.js' */
/** @import { State } from '../../store.js' */

const MOST_GUESTS = FLIGHT_LIMITS.people.max - 1;

/**
 * The guests with those whose names were typed, as in "Anna, Ben and Cara". A name that is known
 * makes no second person, and a new one is not stored yet.
 * @param {Person[]} guests
 * @param {string} typed
 * @param {Person[]} known
 */
export function withNames(guests, typed, known) {
  const next = guests.slice();
  const parts = findPerson(known, typed) ? [typed] : typed.split(/[,;\n]|\s(?:and|&)\s/);
  for (const name of parts.map((part) => part.trim().replace(/\s+/g, ' '))) {
    if (!name || findPerson(next, name)) continue;
    next.push(findPerson(known, name) ?? people.create({ id: newId(), name }));
  }
  return next;
}

/** @type {(guests: Person[]) => string | undefined} */
export const guestsProblem = (guests) =>
  guests.length > MOST_GUESTS
    ? `An evening takes up to ${MOST_GUESTS} guests.`
    : guests.map(({ name }) => lineProblem(name, 'A name')).find(Boolean);

/** @type {(guests: Person[], known: Person[]) => ReturnType<typeof people.added>[]} */
export const newPeopleAdded = (guests, known) =>
  guests
    .filter((guest) => !known.some(({ id }) => id === guest.id))
    .map(({ id, name }) => people.added({ id, name }));

/**
 * The people of an evening are never fewer than its guests and the owner.
 * @type {(heads: number, guests: unknown[]) => number}
 */
export const headCount = (heads, guests) =>
  Math.min(FLIGHT_LIMITS.people.max, Math.max(heads, guests.length + 1));

/** @type {(text: string, guests: unknown[]) => import('../../common/input/numbers.js').Reading} */
export const readHeads = (text, guests) =>
  readNumber(text, {
    name: 'People',
    example: '8',
    unit: /^(people|persons?)$/i,
    min: headCount(1, guests),
    max: FLIGHT_LIMITS.people.max,
    decimals: 0,
    missing: 'Enter how many people there are, with you.',
  });

/** @type {(flight: Flight, guestIds: string[]) => ReturnType<typeof flightEdited>} */
export const guestsNamed = (flight, guestIds) =>
  flightEdited(flight.id, { guestIds, people: headCount(flight.people, guestIds) });

/** @param {Flight} flight */
const dayOf = ({ date, createdAt }) => date ?? createdAt;

/** @type {(a: Flight, b: Flight) => number} */
export const latestEveningFirst = (a, b) => compareText(dayOf(b), dayOf(a));

/**
 * The latest evening at which guests were named.
 * @type {(state: State, exceptId?: string) => Flight | undefined}
 */
export const selectLastEvening = (state, exceptId) =>
  selectJournal(state)
    .flights.filter(({ id, guestIds }) => id !== exceptId && guestIds.length > 0)
    .sort(latestEveningFirst)
    .find((flight) => selectGuests(state, flight).length > 0);
