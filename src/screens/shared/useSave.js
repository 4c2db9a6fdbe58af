import { useCallback } from 'react';
import { useToast } from '../../components/overlays/Toast';
import { saveWithUndo } from '../../redux/device/storage/save';
import { useAppDispatch } from '../../redux/hooks';

/** @import { UnknownAction } from '@reduxjs/toolkit' */

/**
 * Makes a change at once, and confirms it only when it is on disk. If it is not, the notice above
 * every screen says why. Resolves to whether it was stored.
 */
export function useSave() {
  const dispatch = useAppDispatch();
  const show = useToast();
  return useCallback(
    /** @type {(action: UnknownAction, text: string, options?: {undo?: boolean}) => Promise<boolean>} */
    async (action, text, options = {}) => {
      const undo = await dispatch(saveWithUndo(action));
      if (!undo) return false;
      show({
        text,
        action: options.undo ? { label: 'Undo', onPress: () => dispatch(undo) } : undefined,
      });
      return true;
    },
    [dispatch, show],
  );
}
