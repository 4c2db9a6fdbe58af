import { combineReducers, createAction } from '@reduxjs/toolkit';
import { bottlesReducer } from './bottles/kind.js';
import { flightsReducer } from './flights/kind.js';
import { settingsReducer } from './settings/slice.js';
import { draftsReducer } from './unfinishedNotes/kind.js';
import { tastingsReducer } from './tastings/kind.js';

const slicesReducer = combineReducers({
  bottles: bottlesReducer,
  tastings: tastingsReducer,
  flights: flightsReducer,
  unfinishedNotes: draftsReducer,
  settings: settingsReducer,
});

/** @typedef {ReturnType<typeof slicesReducer>} Journal Everything that is stored. */

/** @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<Journal>} */
export const otherWindowMerged = createAction('journal/otherWindowMerged');

/** @type {import('@reduxjs/toolkit').Reducer<Journal>} */
export const journalReducer = (journal, action) =>
  otherWindowMerged.match(action) ? action.payload : slicesReducer(journal, action);
