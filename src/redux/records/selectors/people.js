import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo } from '../../common/collections.js';
import { memoizeList, perRecord } from '../../common/memo.js';
import { selectJournal } from '../journal/visible.js';

/** @import { State } from '../../store.js' */
/** @import { Flight } from '../kinds/flights.js' */
/** @import { Person } from '../kinds/people.js' */
/** @import { GuestGuess, Score } from '../kinds/scores.js' */

/** @typedef {Score & {rating: number}} GivenScore */

/** @param {State} state */
export const selectPeople = (state) => selectJournal(state).people;

/** Without those that were cleared. */
export const selectScores = createSelector(
  [(/** @type {State} */ state) => selectJournal(state).scores],
  (scores) => scores.filter(/** @returns {score is GivenScore} */ (score) => score.rating !== null),
  { memoize: lruMemoize },
);

const byFlight = perRecord((/** @type {{flightId: string}[]} */ records) => {
  /** @type {Map<string, any[]>} */
  const groups = new Map();
  for (const record of records) addTo(groups, record.flightId, record);
  return groups;
});

/** @type {never[]} */
const NONE = [];

/** @type {(state: State, flightId: string) => GivenScore[]} */
export const selectScoresOfFlight = (state, flightId) =>
  byFlight(selectScores(state)).get(flightId) ?? NONE;

/** @type {(state: State, flightId: string) => GuestGuess[]} */
export const selectGuestGuessesOfFlight = (state, flightId) =>
  byFlight(selectJournal(state).guestGuesses).get(flightId) ?? NONE;

/** @type {(...said: {personId: string}[][]) => string[]} */
const idsOfThoseWho = (...said) => [...new Set(said.flat().map(({ personId }) => personId))];

/** @type {(state: State, flightId: string) => string[]} Those who have scored or guessed. */
export const selectSeatedIds = createSelector(
  [selectScoresOfFlight, selectGuestGuessesOfFlight],
  idsOfThoseWho,
);

const guestFinderOf = perRecord((/** @type {Flight} */ { guestIds }) =>
  memoizeList((/** @type {Person[]} */ people, /** @type {string[]} */ seatedIds) => {
    const ids = new Set([...guestIds, ...seatedIds]);
    return people.filter(({ id }) => ids.has(id));
  }),
);

/**
 * Who sits at a flight's table, by name. Whoever has scored or guessed does, also where another
 * device's list of names won a merge.
 * @type {(state: State, flight: Flight) => Person[]}
 */
export const selectGuests = (state, flight) =>
  guestFinderOf(flight)(selectPeople(state), selectSeatedIds(state, flight.id));
