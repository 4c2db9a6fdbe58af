import { combineReducers } from '@reduxjs/toolkit';
import { bottlesReducer } from './bottles/slice.js';
import { flightsReducer } from './flights/slice.js';
import { settingsReducer } from './settings/slice.js';
import { draftsReducer } from './tastings/drafts.js';
import { tastingsReducer } from './tastings/slice.js';

/** Everything that is stored. */
export const journalReducer = combineReducers({
  bottles: bottlesReducer,
  tastings: tastingsReducer,
  flights: flightsReducer,
  drafts: draftsReducer,
  settings: settingsReducer,
});

/** @typedef {ReturnType<typeof journalReducer>} Journal */
