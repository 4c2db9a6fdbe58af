import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { State } from '../store.js' */

const initialState = {
  phase: /** @type {'loading' | 'ready' | 'failed' | 'newer'} */ ('loading'),
  loadError: '',
  /** How many stored records were left out, until the user has read the notice. */
  unreadable: 0,
  saveError: /** @type {string | null} */ (null),
};

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadStarted: () => initialState,
    loadFailed(status, /** @type {PayloadAction<{cause: string, newer: boolean}>} */ { payload }) {
      status.phase = payload.newer ? 'newer' : 'failed';
      status.loadError = payload.cause;
    },
    unreadableCounted(status, /** @type {PayloadAction<number>} */ { payload }) {
      status.unreadable = payload;
    },
    unreadableNoticeRead(status) {
      status.unreadable = 0;
    },
    saveFailed(status, /** @type {PayloadAction<string>} */ { payload }) {
      status.saveError = payload;
    },
    saveSucceeded(status) {
      status.saveError = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (status) => {
      status.phase = 'ready';
    }),
});

export const storageReducer = slice.reducer;
export const {
  loadStarted,
  loadFailed,
  unreadableCounted,
  unreadableNoticeRead,
  saveFailed,
  saveSucceeded,
} = slice.actions;

/** @param {State} state */
export const selectStorage = (state) => state.storage;
