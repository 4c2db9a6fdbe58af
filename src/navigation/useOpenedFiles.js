import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useToast } from '../components/overlays/Toast';
import { onFileOpened, takeOpenedFile } from '../redux/device/files/openedFiles';
import { explain } from '../redux/features/backup/problems';
import { keepPicked } from '../screens/backup/usePickBackup';
import { handOver } from '../screens/import/ImportButton';

/**
 * Shows the preview of a file that is opened from mail or Files, over whatever is on screen. It
 * waits for the navigator, and so for the age gate.
 * @param {import('./Root').NavigationRef} navigation
 * @returns {() => void} To be called when the navigator is ready.
 */
export function useOpenedFiles(navigation) {
  const show = useToast();
  const [{ open, openWaiting }] = useState(() => {
    /** @type {string[]} */
    const waiting = [];

    /** @param {string} uri */
    async function preview(uri) {
      try {
        const { file, isBackup } = await takeOpenedFile(uri);
        if (!isBackup) handOver([file]);
        const push = isBackup
          ? StackActions.push('OpenedBackup', { pickId: keepPicked(file) })
          : StackActions.push('Import');
        navigation.dispatch(push);
      } catch (error) {
        show({ text: `The file could not be opened. ${explain(error)}` });
      }
    }
    return {
      open: (/** @type {string} */ uri) =>
        void (navigation.isReady() ? preview(uri) : waiting.splice(0, 1, uri)),
      openWaiting: () => waiting.splice(0).forEach(preview),
    };
  });
  useEffect(() => onFileOpened(open), [open]);
  return openWaiting;
}
