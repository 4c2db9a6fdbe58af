import { useDispatch, useSelector, useStore } from 'react-redux';

/** @import { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit' */
/** @import { TypedUseSelectorHook } from 'react-redux' */
/** @import { Saver, State } from './store.js' */

/** @type {TypedUseSelectorHook<State>} */
export const useAppSelector = useSelector;

/** @type {() => ThunkDispatch<State, Saver, UnknownAction>} */
export const useAppDispatch = useDispatch;

/** @type {() => Store<State>} For reading the state once, without following it. */
export const useAppStore = useStore;
