import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isBegun } from '../../records/round/questions.js';
import { marksFor, scoreOf } from '../../records/round/score.js';
import { selectGuestGuessesOfFlight, selectGuests } from '../../records/selectors/people.js';
import { withPlaces } from '../flights/done.js';
import { listPlayers, playersOf, selectPlayers } from './players.js';
import { accuracyOf } from './progress.js';
import { selectShownResults } from './reveal.js';
import { selectPastRounds } from './selectors.js';

// How a table did. A guest's points are not stored, but follow from the truth that the reveal fixed.

/** @import { Result } from '../../records/round/score.js' */
/** @import { State } from '../../store.js' */
/** @import { Player } from './players.js' */

/** @typedef {Player & ReturnType<typeof scoreOf> & {results: Result[], place: number, isTie: boolean}} Standing */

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
  { memoize: lruMemoize },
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
