import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectCellar, selectBottlesById } from '../bottles/selectors.js';
import { findRecord } from '../common/records.js';
import { selectLastTasted } from '../tastings/selectors.js';
import { planOf, poursToday } from './flight.js';
import { assessLineup, proposeLineup } from './planner.js';
import { MOST_POURS } from '../planner/pour.js';
import { longestLineup, poolFor, THEME_IDS } from '../planner/themes.js';

/** @import { State } from '../store.js' */
/** @import { ThemeId } from '../planner/themes.js' */

/** @param {State} state */
const selectFlights = (state) => state.journal.flights;

/** @type {(state: State, id: string | null | undefined) => ReturnType<typeof selectFlights>[number] | undefined} */
export const selectFlight = (state, id) => findRecord(selectFlights(state), id);

/**
 * @param {State} state
 * @param {ThemeId} theme
 * @param {number} size
 */
export const selectProposal = (state, theme, size) =>
  proposeLineup(selectCellar(state), theme, size, selectLastTasted(state));

/** How many pours the cellar can give each theme. */
export const selectThemeReach = createSelector(
  [selectCellar],
  (bottles) =>
    THEME_IDS.map((theme) => ({
      theme,
      pours: Math.min(MOST_POURS, longestLineup(poolFor(bottles, theme), theme)),
    })),
  { memoize: lruMemoize },
);

/** @typedef {ReturnType<typeof selectSavedPlans>[number]} SavedPlan */

/** The saved flights with today's pours and score, those still to be poured first. */
export const selectSavedPlans = createSelector(
  [selectFlights, selectBottlesById],
  (flights, bottlesById) =>
    flights
      .map((flight) => {
        const { pours, theme } = planOf(flight);
        if (flight.status === 'done')
          return { id: flight.id, flight, pours, status: flight.status, readiness: null };
        const current = poursToday(pours, bottlesById);
        const { status, readiness } = assessLineup(current, theme);
        return { id: flight.id, flight, pours: current, status, readiness };
      })
      .sort((a, b) => Number(a.status === 'done') - Number(b.status === 'done')),
  { memoize: lruMemoize },
);
