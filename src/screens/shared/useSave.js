import { useCallback } from 'react';
import { useToast } from '../../components/overlays/Toast';
import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { undoChange } from '../../redux/records/undo';
import { saved } from '../../redux/store';

/** @import { UnknownAction } from '@reduxjs/toolkit' */

/**
 * Makes a change at once, and confirms it only when it is on disk. If it is not, the notice above
 * every screen says why. Resolves to whether it was stored.
 */
export function useSave() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const show = useToast();
  return useCallback(
    /** @type {(action: UnknownAction, text: string, options?: {undo?: boolean}) => Promise<boolean>} */
    async (action, text, { undo = false } = {}) => {
      const journal = () => store.getState().journal;
      const before = journal();
      const saving = dispatch(saved(action));
      const after = journal();
      const stored = await saving;
      const onPress = () => void dispatch(undoChange(before, after, journal()));
      if (stored) show({ text, action: undo ? { label: 'Undo', onPress } : undefined });
      return stored;
    },
    [dispatch, show, store],
  );
}
