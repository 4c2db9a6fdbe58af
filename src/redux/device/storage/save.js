import { undoChange } from '../../records/journal/undo.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Thunk } from '../../store.js' */

/**
 * Makes a change and saves it at once. Resolves to whether it is on disk; if not, a notice says why.
 * @param {UnknownAction} action
 * @returns {Thunk<Promise<boolean>>}
 */
export const saveChange =
  (action) =>
  async (dispatch, getState, { saveNow }) => {
    const { refused } = getState().storage;
    dispatch(action);
    if (getState().storage.refused !== refused) return false;
    await saveNow();
    return getState().storage.saveError === null;
  };

/**
 * {@link saveChange} for a change that can be taken back. Resolves to its Undo, or to null if it is
 * not on disk.
 * @type {(action: UnknownAction) => Thunk<Promise<Thunk<void> | null>>}
 */
export const saveWithUndo = (action) => async (dispatch, getState) => {
  const before = getState().journal;
  const saving = dispatch(saveChange(action));
  const after = getState().journal;
  const undo = () => void dispatch(undoChange(before, after, getState().journal));
  return (await saving) ? undo : null;
};
