import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

/** @import { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit' */
/** @import { TypedUseSelectorHook } from 'react-redux' */
/** @import { Saver, State } from './store.js' */

/** @type {TypedUseSelectorHook<State>} */
export const useAppSelector = useSelector;

/** @type {() => ThunkDispatch<State, Saver, UnknownAction>} */
export const useAppDispatch = useDispatch;

/**
 * What a selector gives when the component mounts, for a form that must not follow the store.
 * @type {<T>(select: (state: State) => T) => T}
 */
export function useInitialSelector(select) {
  const store = useStore();
  return useState(() => select(/** @type {State} */ (store.getState())))[0];
}
