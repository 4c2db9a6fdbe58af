import { createAction } from '@reduxjs/toolkit';
import { bottleDeleted } from '../bottles/kind.js';
import { changeRecords, putRecord, removeRecords } from '../common/records.js';
import { latestPlanFirst } from './flight.js';

/** @import { ActionCreatorWithPayload, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Flight } from './flight.js' */

/** @type {ActionCreatorWithPayload<Flight>} */
export const flightSaved = createAction('flights/saved');

/** @type {ActionCreatorWithPayload<string>} */
export const flightDeleted = createAction('flights/deleted');

/**
 * @param {Flight[] | undefined} flights Latest first.
 * @param {UnknownAction} action
 */
export function flightsReducer(flights = [], action) {
  if (flightSaved.match(action)) return putRecord(flights, action.payload, latestPlanFirst);
  if (flightDeleted.match(action)) return removeRecords(flights, ({ id }) => id === action.payload);
  if (bottleDeleted.match(action)) {
    // A flight keeps the bottle's last name, as its tastings do.
    const { id, name } = action.payload.bottle;
    return changeRecords(
      flights,
      (flight) => flight.bottleIds.includes(id),
      (flight) => ({
        ...flight,
        bottleSnapshots: flight.bottleSnapshots.map((pour) =>
          pour.id === id ? { ...pour, name } : pour,
        ),
      }),
    );
  }
  return flights;
}
