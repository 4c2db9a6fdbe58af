import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo, findRecord } from '../../common/collections.js';
import { compareText } from '../../common/text.js';
import { selectJournal } from '../../records/journal/visible.js';
import { selectBottlesById, selectCellarWithAbv } from '../../records/selectors/bottles.js';
import { selectLastTasted, selectTastings } from '../../records/selectors/tastings.js';
import { THEME_IDS } from '../../whisky/flights.js';
import { isOnOfferFor, longestLineup } from '../planner/pool.js';
import { planOf, poursToday, withPoured } from './flight.js';

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */

const LATEST_ONLY = { memoize: lruMemoize };

/** @param {State} state */
const selectFlights = (state) => selectJournal(state).flights;

/** @type {(state: State, id: string | null | undefined) => Flight | undefined} */
export const selectFlight = (state, id) => findRecord(selectFlights(state), id);

const selectTastingsByFlight = createSelector(
  [selectTastings],
  (tastings) => {
    /** @type {Map<string, Tasting[]>} */
    const byFlight = new Map();
    for (const tasting of tastings) {
      if (tasting.flightId) addTo(byFlight, tasting.flightId, tasting);
    }
    return byFlight;
  },
  LATEST_ONLY,
);

/** @type {Tasting[]} */
const NONE = [];

/**
 * Newest first. One pass over the tastings serves every row of a list.
 * @type {(state: State, id: string) => Tasting[]}
 */
export const selectFlightTastings = (state, id) => selectTastingsByFlight(state).get(id) ?? NONE;

/** What the planner proposes from. */
export const selectPlannerCellar = createSelector(
  [selectCellarWithAbv, selectLastTasted],
  (bottles, lastTasted) => ({ bottles, lastTasted }),
  LATEST_ONLY,
);

/** How many pours the cellar can give each theme. */
export const selectThemeReach = createSelector(
  [selectCellarWithAbv],
  (bottles) =>
    THEME_IDS.map((theme) => ({ theme, pours: longestLineup(bottles, theme, isOnOfferFor({})) })),
  LATEST_ONLY,
);

/** @type {(a: Flight, b: Flight) => number} */
const lastChangedFirst = (a, b) => compareText(b.updatedAt, a.updatedAt);

/**
 * The flights of one kind: those still to be poured, last worked on first, and those that are done,
 * by their day.
 * @param {Flight['kind']} kind
 */
const selectOfKind = (kind) =>
  createSelector(
    [selectFlights],
    (flights) => {
      const having = (/** @type {Flight['status']} */ status) =>
        flights.filter((flight) => flight.kind === kind && flight.status === status);
      const dayOf = (/** @type {Flight} */ flight) => flight.date ?? flight.createdAt;
      const open = having('draft').sort(lastChangedFirst);
      const done = having('done').sort((a, b) => compareText(dayOf(b), dayOf(a)));
      /** @type {Flight | undefined} */
      const lastDone = done.reduce((a, b) => (lastChangedFirst(b, a) < 0 ? b : a), done[0]);
      return { all: [...open, ...done], lastDone };
    },
    LATEST_ONLY,
  );

export const selectPlanned = selectOfKind('planned');
export const selectComparative = selectOfKind('comparative');

/**
 * A saved flight's plan. Its pours follow the cellar until it is done, and from then on stay as they
 * were poured.
 */
export const selectPlanOfFlight = createSelector(
  [
    (/** @type {State} */ _, /** @type {Flight} */ flight) => flight,
    selectBottlesById,
    (state, flight) => selectFlightTastings(state, flight.id),
  ],
  (flight, bottlesById, tastings) => {
    const plan = planOf(flight);
    const pours =
      flight.status === 'done'
        ? plan.pours.map((pour) => ({ ...pour, deleted: !bottlesById.has(pour.id) }))
        : withPoured(poursToday(plan.pours, bottlesById), tastings, flight.lowered);
    return { ...plan, pours };
  },
);
