import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { listWords } from '../../common/text.js';
import { guessChanged } from '../../records/kinds/guesses.js';
import { guestGuessChanged } from '../../records/kinds/scores.js';
import { answersIn, isBegun, NO_ANSWERS } from '../../records/round/questions.js';
import { selectGuestGuessesOfFlight, selectGuests } from '../../records/selectors/people.js';
import { lettersOf } from '../../whisky/flights.js';
import { selectAnswers } from './selectors.js';

// Who guesses in a round. A guest's guesses are records of their own kind, never the owner's.

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Person } from '../../records/kinds/people.js' */
/** @import { GuestGuess } from '../../records/kinds/scores.js' */
/** @import { Answers } from '../../records/round/questions.js' */
/** @import { BlindFlight, Round } from '../../records/round/round.js' */
/** @import { State } from '../../store.js' */

/** @typedef {{personId: string | null, name: string, answers: Answers[]}} Player The owner has no `personId`. */

/**
 * The owner, unless they pour, and then the guests.
 * @type {(round: Round, own: Answers[], guests: Person[], guesses: GuestGuess[]) => Player[]}
 */
export function playersOf(round, own, guests, guesses) {
  const letters = lettersOf(round.lineup.length);
  const players = guests.map(({ id, name }) => {
    const theirs = guesses.filter(({ personId }) => personId === id);
    const answers = letters.map((letter) =>
      answersIn(theirs.find(({ pour }) => pour === letter) ?? NO_ANSWERS),
    );
    return { personId: id, name, answers };
  });
  const owner = { personId: null, name: 'Host', answers: own.slice(0, letters.length) };
  return round.way === 'host' ? players : [owner, ...players];
}

export const selectPlayers = createSelector(
  [
    (/** @type {State} */ _, /** @type {BlindFlight} */ flight) => flight.round,
    (state, { id }) => selectAnswers(state, id),
    selectGuests,
    (state, { id }) => selectGuestGuessesOfFlight(state, id),
  ],
  playersOf,
  { memoize: lruMemoize },
);

/** @type {(state: State, flight: BlindFlight, personId?: string | null) => Player | undefined} */
export const selectPlayer = (state, flight, personId = null) =>
  selectPlayers(state, flight).find((player) => player.personId === personId);

/** @param {Player} player As the owner reads it. A phone that is passed round says "Host". */
export const nameOfPlayer = ({ personId, name }) => (personId ? name : 'You');

/**
 * "Anna, Ben and you".
 * @param {Player[]} players
 * @param {string} [ownerAlone] Within a sentence, "you".
 */
export function listPlayers(players, ownerAlone = 'You') {
  const guests = players.filter(({ personId }) => personId).map(({ name }) => name);
  if (guests.length === 0) return ownerAlone;
  return listWords(guests.length < players.length ? [...guests, 'you'] : guests);
}

/** @type {(state: State, flight: BlindFlight) => boolean} Whether anyone but the owner is to guess. */
export const selectIsForTable = (state, flight) =>
  flight.round.way === 'host' || selectGuests(state, flight).length > 0;

/** @param {Player} player */
export const glassesBegun = ({ answers }) => answers.filter(isBegun).length;

/**
 * Who has the most glasses still to begin, so that the phone can go round once for each glass.
 * @type {(players: Player[]) => Player | undefined}
 */
export const furthestBehind = (players) =>
  players
    .filter(({ answers }) => !answers.every(isBegun))
    .sort((a, b) => glassesBegun(a) - glassesBegun(b))[0];

/**
 * Who gets the phone next: the first further down the table with a glass still to begin.
 * @type {(players: Player[], personId: string | null) => Player | undefined}
 */
export const nextPlayer = (players, personId) =>
  players
    .slice(players.findIndex((player) => player.personId === personId) + 1)
    .find(({ answers }) => !answers.every(isBegun));

/** @type {(flightId: string, personId: string | null, letter: string, answers: Partial<Answers>) => UnknownAction} */
export const playerGuessed = (flightId, personId, letter, answers) =>
  personId
    ? guestGuessChanged({ flightId, personId, pour: letter }, answers)
    : guessChanged(flightId, letter, answers);
