import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo, byId } from '../../common/collections.js';
import { selectJournal } from '../../records/journal/visible.js';
import { selectEveryBottleById } from '../../records/selectors/bottles.js';
import { selectScores } from '../../records/selectors/people.js';
import { averageRating } from '../../records/selectors/tastings.js';
import { latestEveningFirst } from '../flights/company.js';
import { bottleIdOf } from './guestsOnly.js';

// What guests have said over all evenings. A round's scores count once it has been revealed.

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { GivenScore } from '../../records/selectors/people.js' */
/** @import { State } from '../../store.js' */

const LATEST_ONLY = { memoize: lruMemoize };

/** @param {State} state */
const selectFlights = (state) => selectJournal(state).flights;

const selectFlightsById = createSelector([selectFlights], (flights) => byId(flights), LATEST_ONLY);

/** @type {(state: State, id: string) => string} */
const givenId = (_, id) => id;

/**
 * The evenings at which guests scored a bottle, the latest first, and the mean of all those scores.
 * Null if they never did.
 */
export const selectVerdictOnBottle = createSelector(
  [selectScores, selectFlightsById, givenId],
  (scores, flightsById, bottleId) => {
    const given = scores.filter(
      (score) => bottleIdOf(score, flightsById.get(score.flightId)) === bottleId,
    );
    if (given.length === 0) return null;
    /** @type {Map<Flight, GivenScore[]>} */
    const byFlight = new Map();
    for (const score of given) {
      addTo(byFlight, /** @type {Flight} */ (flightsById.get(score.flightId)), score);
    }
    const evenings = [...byFlight]
      .sort(([a], [b]) => latestEveningFirst(a, b))
      .map(([flight, ofIt]) => ({ flight, mean: averageRating(ofIt), count: ofIt.length }));
    return { mean: averageRating(given), count: given.length, evenings };
  },
  LATEST_ONLY,
);

const selectScoresOfPerson = createSelector(
  [selectScores, givenId],
  (scores, id) => scores.filter(({ personId }) => personId === id),
  LATEST_ONLY,
);

/** The drams that a guest has scored, each by their mean for it, the best first. */
export const selectFavoritesOf = createSelector(
  [selectScoresOfPerson, selectFlightsById, selectEveryBottleById],
  (scores, flightsById, bottlesById) => {
    /** @type {Map<string | undefined, GivenScore[]>} */
    const byBottle = new Map();
    for (const score of scores) {
      addTo(byBottle, bottleIdOf(score, flightsById.get(score.flightId)), score);
    }
    return [...byBottle]
      .flatMap(([id = '', given]) => {
        const bottle = bottlesById.get(id);
        return bottle ? { id, bottle, mean: averageRating(given), count: given.length } : [];
      })
      .sort((a, b) => b.mean - a.mean || b.count - a.count);
  },
  LATEST_ONLY,
);

/** Each person's evenings, the latest first, by the person's id. */
const selectEveningsByPerson = createSelector(
  [selectFlights, selectScores, (/** @type {State} */ state) => selectJournal(state).guestGuesses],
  (flights, scores, guesses) => {
    // A plan that was poured blind is one evening with its round.
    const pouredBlind = new Set(flights.map(({ round }) => round?.planId));
    const seated = new Map(
      flights.map(({ id, guestIds }) => [id, new Set(pouredBlind.has(id) ? [] : guestIds)]),
    );
    for (const { flightId, personId } of [...scores, ...guesses])
      seated.get(flightId)?.add(personId);

    /** @type {Map<string, Flight[]>} */
    const byPerson = new Map();
    for (const flight of flights.slice().sort(latestEveningFirst)) {
      for (const personId of seated.get(flight.id) ?? []) addTo(byPerson, personId, flight);
    }
    return byPerson;
  },
  LATEST_ONLY,
);

/** @type {Flight[]} */
const NONE = [];

/** @type {(state: State, personId: string) => Flight[]} */
export const selectEveningsOf = (state, id) => selectEveningsByPerson(state).get(id) ?? NONE;

/** How many scores a guest has given, and their mean. Null if none. */
export const selectScoringOf = createSelector(
  [selectScoresOfPerson],
  (scores) => (scores.length ? { count: scores.length, mean: averageRating(scores) } : null),
  LATEST_ONLY,
);
