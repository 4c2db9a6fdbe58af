import { createSlice } from '@reduxjs/toolkit';
import { LEVEL_LIMITS, readNumber } from '../input/numbers.js';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { VolumeUnit } from '../common/volume.js' */
/** @import { State } from '../store.js' */

/** @typedef {{ageConfirmed: boolean, volumeUnit: VolumeUnit, lowLevelPct: number}} Settings */

/** @type {Settings} */
export const DEFAULT_SETTINGS = { ageConfirmed: false, volumeUnit: 'ml', lowLevelPct: 20 };

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, /** @type {PayloadAction<Partial<Settings>>} */ { payload }) {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = slice.actions;
export const settingsReducer = slice.reducer;

/** @param {State} state */
export const selectSettings = (state) => state.journal.settings;

/** @param {State} state */
export const selectUnit = (state) => selectSettings(state).volumeUnit;

/** @param {string} text */
export const readLowLevel = (text) =>
  readNumber(text, {
    name: 'Low level',
    example: '20',
    ...LEVEL_LIMITS,
    missing: 'Enter a level from 0 to 100.',
  });
