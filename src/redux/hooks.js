import { useSelector, useStore } from 'react-redux';

/** @import { Store } from '@reduxjs/toolkit' */
/** @import { TypedUseSelectorHook } from 'react-redux' */
/** @import { State } from './store.js' */

/** @type {TypedUseSelectorHook<State>} */
export const useAppSelector = useSelector;

/** @type {() => Store<State>} For reading the state once, without following it. */
export const useAppStore = useStore;
