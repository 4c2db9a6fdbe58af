import { createSlice } from '@reduxjs/toolkit';

/** How the app stands in a browser. These first values are a phone app's, which never change. */
const initialState = {
  inBrowser: false,
  isInstalled: true,
  /** A tab on an iPhone or iPad, where only Add to Home Screen keeps the journal. */
  needsHomeScreen: false,
  /** The browser has an install dialog that the app may open. */
  canInstall: false,
  /** The browser won't erase the journal by itself. */
  isProtected: true,
  worksOffline: true,
  hasUpdate: false,
};

const slice = createSlice({
  name: 'install',
  initialState,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Partial<typeof initialState>>} action */
    installChanged: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { installChanged } = slice.actions;
export const installReducer = slice.reducer;

/** @param {{install: typeof initialState}} state */
export const selectInstall = (state) => state.install;
