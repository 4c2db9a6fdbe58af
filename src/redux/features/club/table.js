import { createSelector } from '@reduxjs/toolkit';
import { readNumber } from '../../common/input/numbers.js';
import { seatId } from '../../records/kinds/scores.js';
import { TASTING_LIMITS } from '../../records/kinds/tastings.js';
import { glassLabel } from '../../records/round/round.js';
import { selectGuests, selectScoresOfFlight } from '../../records/selectors/people.js';
import { isSecret, tastingOfPour } from '../flights/flight.js';
import { selectFlightTastings, selectPoured } from '../flights/selectors.js';
import { nameOf } from '../planner/pour.js';

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Person } from '../../records/kinds/people.js' */
/** @import { State } from '../../store.js' */

/**
 * A glass as the table knows it. While a round is secret, that is by its letter alone.
 * @typedef {object} Glass
 * @property {string} id What a score calls it: the bottle's id, or in a blind round the letter.
 * @property {string} label
 * @property {string} name
 * @property {string | null} bottleId Null while it is a secret, and once the bottle is deleted.
 * @property {number | null} own The owner's rating.
 */

/**
 * An evening's guests and glasses, and what each guest gave each glass.
 * @typedef {object} Table
 * @property {Person[]} guests
 * @property {Glass[]} glasses
 * @property {(guest: Person, glass: Glass) => number | null} scoreOf
 */

/** @type {(state: State, flight: Flight) => Flight} */
const givenFlight = (_, flight) => flight;

const selectGlasses = createSelector(
  [givenFlight, selectPoured, (state, { id }) => selectFlightTastings(state, id)],
  (flight, pours, tastings) =>
    pours.map(
      /** @returns {Glass} */ (pour, at) => {
        const label = glassLabel(flight, at);
        if (isSecret(flight)) {
          return { id: label, label, name: `Glass ${label}`, bottleId: null, own: null };
        }
        return {
          id: flight.round ? label : pour.id,
          label,
          name: nameOf(pour),
          bottleId: pour.deleted ? null : pour.id,
          own: tastingOfPour(tastings, pour)?.rating ?? null,
        };
      },
    ),
);

/** @type {(state: State, flight: Flight) => Table} */
export const selectTable = createSelector(
  [givenFlight, selectGuests, selectGlasses, (state, { id }) => selectScoresOfFlight(state, id)],
  ({ id: flightId }, guests, glasses, scores) => {
    const ratings = new Map(scores.map((score) => [seatId(score), score.rating]));
    /** @type {Table['scoreOf']} */
    const scoreOf = (guest, glass) =>
      ratings.get(seatId({ flightId, personId: guest.id, pour: glass.id })) ?? null;
    return { guests, glasses, scoreOf };
  },
);

/**
 * Clubs give half points. An empty field is a gap.
 * @param {string} text
 */
export const readScore = (text) =>
  readNumber(text, {
    name: 'A score',
    example: '86 or 86.5',
    unit: /^(points?|pts?|\/ ?100)$/i,
    ...TASTING_LIMITS.rating,
    decimals: 2,
  });
