import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { listWords } from '../../common/text.js';
import { guessChanged } from '../../records/kinds/guesses.js';
import { guestGuessChanged } from '../../records/kinds/scores.js';
import { answersIn, isBegun, NO_ANSWERS } from '../../records/round/questions.js';
import { marksFor, scoreOf } from '../../records/round/score.js';
import { selectGuestGuessesOfFlight, selectGuests } from '../../records/selectors/people.js';
import { lettersOf } from '../../whisky/flights.js';
import { withPlaces } from '../flights/done.js';
import { accuracyOf } from './progress.js';
import { selectShownResults } from './reveal.js';
import { selectAnswers, selectPastRounds } from './selectors.js';

// A round for several players. A guest's guesses are records of their own kind, and their points are
// worked out from the truth that the reveal fixed.

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { GuestGuess } from '../../records/kinds/scores.js' */
/** @import { Person } from '../../records/kinds/people.js' */
/** @import { Answers } from '../../records/round/questions.js' */
/** @import { BlindFlight, Round } from '../../records/round/round.js' */
/** @import { Result } from '../../records/round/score.js' */
/** @import { State } from '../../store.js' */

/** @typedef {{personId: string | null, name: string, answers: Answers[]}} Player The owner has no `personId`. */

/** @typedef {Player & ReturnType<typeof scoreOf> & {results: Result[], place: number, isTie: boolean}} Standing */

const LATEST = { memoize: lruMemoize };

/**
 * The owner, unless they pour, and then the guests.
 * @type {(round: Round, own: Answers[], guests: Person[], guesses: GuestGuess[]) => Player[]}
 */
function playersOf(round, own, guests, guesses) {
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
  LATEST,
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

/**
 * Everyone who made a guess, best first. Equal points share a place.
 * @param {Player[]} players
 * @param {Result[]} shown The owner's, for the glasses that have been named.
 * @returns {Standing[]}
 */
function leaderboardOf(players, shown) {
  if (shown.length === 0) return [];
  const scored = players
    .filter(({ answers }) => answers.some(isBegun))
    .map((player) => {
      const results = player.personId
        ? shown.map(({ truth }, glass) => {
            const answers = player.answers[glass];
            return { ...answers, guessBottleName: null, truth, marks: marksFor(answers, truth) };
          })
        : shown;
      return { ...player, results, ...scoreOf(results) };
    });
  return withPlaces(scored, ({ points }) => points);
}

export const selectLeaderboard = createSelector(
  [selectPlayers, selectShownResults],
  leaderboardOf,
  LATEST,
);

/** @type {(board: Standing[]) => boolean} Whether any guest played. */
export const isContest = (board) => board.some(({ personId }) => personId);

/** @type {(board: Standing[]) => Standing[]} Nobody wins without a point, or without a rival. */
export const winnersOf = (board) =>
  board.filter(({ place, points }) => place === 1 && points > 0 && board.length > 1);

/** @param {Standing[]} winners */
export function verdictOf(winners) {
  const who = listPlayers(winners);
  if (winners.length > 1) return `${who} share first place`;
  return winners[0].personId ? `${who} wins` : 'You win';
}

/**
 * How a guest has done in the revealed rounds, latest first. Null if they have played in none.
 * @param {State} state
 * @param {string} personId
 */
function blindRecordOf(state, personId) {
  const rounds = selectPastRounds(state).flatMap((flight) => {
    const guesses = selectGuestGuessesOfFlight(state, flight.id);
    if (!guesses.some((guess) => guess.personId === personId)) return [];
    const { round } = flight;
    const players = playersOf(round, round.results, selectGuests(state, flight), guesses);
    const board = leaderboardOf(players, round.results);
    const standing = board.find((player) => player.personId === personId);
    if (!standing) return [];
    return { ...standing, flight, players: board.length, won: winnersOf(board).includes(standing) };
  });
  if (rounds.length === 0) return null;
  const results = rounds.flatMap((round) => round.results);
  return {
    rounds,
    score: scoreOf(results),
    accuracy: accuracyOf(results),
    wins: rounds.filter(({ won }) => won).length,
  };
}

export const selectBlindRecord = lruMemoize(blindRecordOf);
