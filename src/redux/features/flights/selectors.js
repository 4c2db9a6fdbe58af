import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo, findRecord } from '../../common/collections.js';
import { compareText } from '../../common/text.js';
import { selectStrengthUnit } from '../../records/journal/settings.js';
import { selectJournal } from '../../records/journal/visible.js';
import {
  selectBottlesById,
  selectCellar,
  selectCellarWithAbv,
} from '../../records/selectors/bottles.js';
import { selectScoresOfFlight } from '../../records/selectors/people.js';
import { selectLastTasted, selectTastings } from '../../records/selectors/tastings.js';
import { FEWEST_POURS, THEME_IDS } from '../../whisky/flights.js';
import { without } from '../planner/lineup.js';
import { isOnOfferFor, longestLineup } from '../planner/pool.js';
import { snapshotOf } from '../planner/pour.js';
import { latestEveningFirst } from './company.js';
import { fitsAPlan, isSecret, planOf, poursToday, withPoured } from './flight.js';
import { withShownNames } from './shownNames.js';

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */
/** @import { Pour } from '../planner/pour.js' */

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
  [selectCellarWithAbv, selectLastTasted, selectCellar],
  (bottles, lastTasted, all) => ({
    bottles,
    lastTasted,
    withoutAbv: all
      .filter(({ abv, status, keepSealed }) => abv === null && status !== 'empty' && !keepSealed)
      .map(({ id }) => id),
  }),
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
 * Those still to be poured, last worked on first, and then those that are done, by their day.
 * @param {Flight[]} flights
 */
function inListOrder(flights) {
  const having = (/** @type {Flight['status']} */ status) =>
    flights.filter((flight) => flight.status === status);
  return [...having('draft').sort(lastChangedFirst), ...having('done').sort(latestEveningFirst)];
}

export const selectPlanned = createSelector(
  [selectFlights],
  (flights) => {
    const all = inListOrder(flights.filter(({ kind }) => kind === 'planned'));
    const done = all.filter(({ status }) => status === 'done');
    /** @type {Flight | undefined} */
    const lastDone = done.reduce((a, b) => (lastChangedFirst(b, a) < 0 ? b : a), done[0]);
    return { all, lastDone };
  },
  LATEST_ONLY,
);

/** The comparisons, and every other flight that has notes to set side by side. */
export const selectCompared = createSelector(
  [selectFlights, selectTastingsByFlight],
  (flights, tastings) =>
    inListOrder(
      flights.filter(
        (flight) =>
          flight.kind === 'comparative' ||
          ((tastings.get(flight.id) ?? NONE).length >= FEWEST_POURS &&
            fitsAPlan(flight) &&
            !isSecret(flight)),
      ),
    ),
  LATEST_ONLY,
);

/** @type {(state: State, flight: Flight) => Flight} */
const givenFlight = (_, flight) => flight;

/** @type {(state: State, flight: Flight) => Tasting[]} */
const selectItsTastings = (state, { id }) => selectFlightTastings(state, id);

/** @type {(state: State, flight: Flight) => {pour: string}[]} */
const selectItsScores = (state, { id }) => selectScoresOfFlight(state, id);

/**
 * A saved flight's plan. Its pours follow the cellar until it is done, and from then on stay as they
 * were poured.
 */
export const selectPlanOfFlight = createSelector(
  [givenFlight, selectBottlesById, selectItsTastings, selectItsScores, selectStrengthUnit],
  (flight, bottlesById, tastings, scores, unit) => {
    const plan = planOf(flight);
    const pours =
      flight.status === 'done'
        ? plan.pours.map((pour) => ({ ...pour, deleted: !bottlesById.has(pour.id) }))
        : withPoured(poursToday(plan.pours, bottlesById), tastings, scores, flight.lowered);
    return { ...plan, pours: withShownNames(pours, bottlesById, unit) };
  },
);

/**
 * The bottles that the owner or a guest has rated in a flight, whether or not they are still in its
 * lineup. A round's lineup never changes.
 */
export const selectTasted = createSelector(
  [
    givenFlight,
    selectItsTastings,
    selectItsScores,
    selectBottlesById,
    (/** @type {State} */ state) => selectJournal(state).deletedBottles,
  ],
  (flight, tastings, scores, bottlesById, deleted) => {
    const ids = [...tastings.map(({ bottleId }) => bottleId), ...scores.map(({ pour }) => pour)];
    return [...new Set(flight.kind === 'blind' ? [] : ids)].flatMap((id) => {
      const live = id ? bottlesById.get(id) : undefined;
      const bottle = /** @type {Pour | undefined} */ (live ?? findRecord(deleted, id));
      return bottle ? [{ ...snapshotOf(bottle), deleted: !live }] : [];
    });
  },
);

/** All that a flight poured: its lineup, and then the pours that were tasted before they left it. */
export const selectPoured = createSelector(
  [selectPlanOfFlight, selectTasted, selectBottlesById, selectStrengthUnit],
  ({ pours }, tasted, bottlesById, unit) => {
    const swappedOut = without(tasted, pours);
    return swappedOut.length ? withShownNames([...pours, ...swappedOut], bottlesById, unit) : pours;
  },
);
