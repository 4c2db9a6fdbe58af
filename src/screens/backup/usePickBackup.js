import { useState } from 'react';
import { useToast } from '../../components/overlays/Toast';
import { newId } from '../../redux/common/collections';
import { ZIP_TYPES } from '../../redux/device/files/fileTypes';
import { pickFile } from '../../redux/device/files/pickFile';
import { explain } from '../../redux/features/backup/problems';
import { useAppNavigation } from '../shared/useAppNavigation';

/** @import { PickedFile } from '../../redux/device/files/pickFile' */

/** @type {Map<string, PickedFile>} A route's parameters must be plain data, so files wait here. */
const waiting = new Map();

/**
 * @param {PickedFile} picked
 * @returns {string} Its id, for the Restore screen.
 */
export function keepPicked(picked) {
  const pickId = newId();
  waiting.set(pickId, picked);
  return pickId;
}

/**
 * The caller disposes of it.
 * @param {string} pickId
 */
export function takePicked(pickId) {
  const picked = waiting.get(pickId);
  waiting.delete(pickId);
  return picked;
}

/**
 * Asks for a file, and opens it in the Restore screen. A phone first copies it, which takes time.
 * @param {'Restore' | 'OpenedBackup'} [screen]
 */
export function usePickBackup(screen = 'Restore') {
  const navigation = useAppNavigation();
  const show = useToast();
  const [busy, setBusy] = useState(false);

  async function pick() {
    if (busy) return;
    setBusy(true);
    try {
      const picked = await pickFile({ types: ZIP_TYPES });
      if (picked) navigation.navigate(screen, { pickId: keepPicked(picked) });
    } catch (error) {
      show({ text: `The file could not be opened. ${explain(error)}` });
    } finally {
      setBusy(false);
    }
  }
  return { pick, busy };
}
